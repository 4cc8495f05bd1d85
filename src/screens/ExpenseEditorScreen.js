import { FormProvider } from 'react-hook-form';
import { Card } from '../components/Card';
import { ChoiceField } from '../components/fields/ChoiceFields';
import { DateField } from '../components/fields/DateField';
import { AmountField } from '../components/fields/NumberFields';
import { TextField } from '../components/fields/TextField';
import { categoryOptions } from '../components/options';
import { EditorScreen } from '../components/StackedScreen';
import { useWording } from '../contexts/WordingContext';
import { useExpenseEditor } from '../hooks/useExpenseEditor';

export function ExpenseEditorScreen({ route: { params } }) {
  const { t } = useWording();
  const { form, isNew, save, remove } = useExpenseEditor(params);

  return (
    <EditorScreen
      title={t(isNew ? 'expense.new' : 'expense.edit')}
      onSave={save}
      onDelete={!isNew && remove}
    >
      <FormProvider {...form}>
        <Card>
          <AmountField name="amount" label={t('expense.amount')} isLarge autoFocus={isNew} />
          <ChoiceField name="category" label={t('expense.category')} options={categoryOptions(t)} />
        </Card>
        <Card>
          <DateField name="date" label={t('shift.date')} withRecentDays />
          <TextField name="note" label={t('trip.note')} multiline />
        </Card>
      </FormProvider>
    </EditorScreen>
  );
}
