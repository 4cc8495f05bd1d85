import { FormProvider } from 'react-hook-form';
import { Card } from '../components/Card';
import { TextField } from '../components/fields/TextField';
import { ForgottenNotice } from '../components/running/ForgottenNotice';
import { SafetyReminder } from '../components/Safety';
import { DamagedTripsNotice } from '../components/shift/DamagedTripsNotice';
import { DetailsCard } from '../components/shift/DetailsCard';
import { ExpensesCard } from '../components/shift/ExpensesCard';
import { TakingsCard } from '../components/shift/TakingsCard';
import { TripsCard } from '../components/shift/TripsCard';
import { WhenCard } from '../components/shift/WhenCard';
import { EditorScreen } from '../components/StackedScreen';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { useShiftEditor } from '../hooks/useShiftEditor';

export function ShiftEditorScreen({ route: { params } }) {
  const { settings } = useLogbook().book;
  const { t } = useWording();
  const { form, stored, trips, needsEndTime, save, remove } = useShiftEditor(params);
  const storedTitle = stored?.running ? 'running.end' : 'shift.edit';

  return (
    <EditorScreen
      title={t(stored ? storedTitle : 'shift.new')}
      underTitle={<SafetyReminder />}
      onSave={save}
      onDelete={stored && remove}
    >
      {needsEndTime && <ForgottenNotice shift={stored} />}
      {stored && <DamagedTripsNotice shift={stored} />}
      <FormProvider {...form}>
        <WhenCard />
        <TakingsCard isNew={!stored} trips={trips} settings={settings} onSubmit={save} />
        <TripsCard shiftId={params.id} trips={trips} />
        {settings.tracked.includes('expenses') && <ExpensesCard />}
        <Card>
          <TextField name="notes" label={t('shift.notes')} multiline />
        </Card>
        <DetailsCard />
      </FormProvider>
    </EditorScreen>
  );
}
