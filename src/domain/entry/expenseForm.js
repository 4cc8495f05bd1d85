import * as v from 'valibot';
import { expenseShape } from '../shapes';

export const expenseForm = (rules) =>
  v.object({
    date: rules.date(),
    category: expenseShape.entries.category,
    amount: rules.amount(),
    note: rules.longText(),
  });

export const expenseAsTyped = (expense, write) => ({
  date: expense.date,
  category: expense.category ?? 'fuel',
  amount: write.amount(expense.amount),
  note: expense.note ?? '',
});
