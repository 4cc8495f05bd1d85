import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { findById, recordsOn } from '../domain/book/lookups';
import { upsert } from '../domain/lists';
import { Button } from './Button';
import { ExpenseRow } from './RecordRows';

/** An expense added here stays listed when `date` changes, so that it is not entered twice. */
export function DayExpenses({ date, onOpen }) {
  const { book } = useLogbook();
  const { t } = useWording();
  const [addedIds, setAddedIds] = useState([]);
  const addedExpenses = addedIds.map((id) => findById(book.expenses, id)).filter(Boolean);

  function addExpense() {
    const id = newId();
    setAddedIds([...addedIds, id]);
    onOpen({ id, date });
  }

  return (
    <>
      {upsert(recordsOn(book.expenses, date), addedExpenses).map((expense) => (
        <ExpenseRow
          key={expense.id}
          expense={expense}
          isDated={expense.date !== date}
          onOpen={onOpen}
        />
      ))}
      <Button kind="outlined" icon="plus" label={t('expense.add')} onPress={addExpense} />
    </>
  );
}
