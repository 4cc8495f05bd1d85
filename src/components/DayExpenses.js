import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { recordsOn } from '../domain/book/lookups';
import { Button } from './Button';
import { ExpenseRow } from './RecordRows';

export function DayExpenses({ date, onOpen }) {
  const { book } = useLogbook();
  const { t } = useWording();
  return (
    <>
      {recordsOn(book.expenses, date).map((expense) => (
        <ExpenseRow key={expense.id} expense={expense} onOpen={onOpen} />
      ))}
      <Button
        kind="outlined"
        icon="plus"
        label={t('expense.add')}
        onPress={() => onOpen({ date })}
      />
    </>
  );
}
