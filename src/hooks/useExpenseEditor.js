import { useState } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { findById } from '../domain/book/lookups';
import { expenseAsTyped, expenseForm } from '../domain/entry/expenseForm';
import { useAttempt } from './useAttempt';
import { useEditor } from './useEditor';

export function useExpenseEditor({ id, date }) {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, write } = useWording();
  const { attempt, confirmRemoval } = useAttempt();
  const [stored] = useState(() => findById(book.expenses, id));
  const { form, submit, finishWith } = useEditor(expenseForm, () =>
    expenseAsTyped(stored ?? { date }, write),
  );

  const remove = () =>
    confirmRemoval(() => actions.removeExpense(stored), {
      title: t('expense.deleteTitle'),
      done: t('expense.deleted'),
    });

  return {
    form,
    isNew: !stored,
    save: () => submit((values) => attempt(() => actions.saveExpense({ id, ...values }))),
    remove: () => finishWith(remove),
  };
}
