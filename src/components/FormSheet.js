import { FormProvider } from 'react-hook-form';
import { useWording } from '../contexts/WordingContext';
import { useAttempt } from '../hooks/useAttempt';
import { useEntryForm } from '../hooks/useEntryForm';
import { useOneAtATime } from '../hooks/useOneAtATime';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** A few fields with Save. It closes once `onSave(values)` resolves to true. */
export function FormSheet({ title, schemaOf, values, onSave, onClose, children }) {
  const { t } = useWording();
  const { confirmDiscard } = useAttempt();
  const oneAtATime = useOneAtATime();
  const form = useEntryForm(schemaOf, values);
  const { isDirty } = form.formState;

  const save = form.handleSubmit((entered) =>
    oneAtATime(async () => (await onSave(entered)) && onClose()),
  );
  const leave = async () => (!isDirty || (await confirmDiscard())) && onClose();

  return (
    <Sheet
      title={title}
      onClose={leave}
      footer={<Button kind="filled" label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
