import { useWatch } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Card } from '../Card';
import { DayExpenses } from '../DayExpenses';

export function ExpensesCard() {
  const { t } = useWording();
  const open = useOpenEditor();
  const date = useWatch({ name: 'date' });
  return (
    <Card title={t('figure.expenses')}>
      <DayExpenses date={date} onOpen={open.expense} />
    </Card>
  );
}
