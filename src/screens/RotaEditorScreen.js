import { FormProvider } from 'react-hook-form';
import { Card } from '../components/Card';
import { ChoiceField, WeekdaysField } from '../components/fields/ChoiceFields';
import { DateField } from '../components/fields/DateField';
import { FieldError } from '../components/fields/FieldFrame';
import { optionsOf } from '../components/options';
import { CycleField } from '../components/rota/CycleField';
import { RotaPreview } from '../components/rota/RotaPreview';
import { EditorScreen } from '../components/StackedScreen';
import { useWording } from '../contexts/WordingContext';
import { ROTA_SPANS } from '../domain/rota';
import { useToday } from '../hooks/useClock';
import { useRotaEditor } from '../hooks/useRotaEditor';

export function RotaEditorScreen() {
  const today = useToday();
  const { form, pattern, patterns, hasWorkday, preview, fill } = useRotaEditor(today);
  const { t } = useWording();

  return (
    <EditorScreen title={t('rota.title')} saveLabel={t('rota.fill')} onSave={fill}>
      <FormProvider {...form}>
        <Card>
          <ChoiceField
            name="pattern"
            label={t('rota.pattern')}
            options={optionsOf(t, 'rota.patterns', patterns)}
          />
          {pattern === 'weekdays' && <WeekdaysField label={t('rota.workdays')} />}
          {pattern === 'custom' && <CycleField />}
          {!hasWorkday && <FieldError message={form.formState.errors.pattern?.message} />}
        </Card>
        <Card>
          <DateField name="start" label={t('rota.start')} />
          <ChoiceField
            name="span"
            label={t('rota.span')}
            options={optionsOf(t, 'rota.spans', ROTA_SPANS)}
          />
        </Card>
      </FormProvider>
      {preview && <RotaPreview preview={preview} today={today} />}
    </EditorScreen>
  );
}
