import { FormProvider } from 'react-hook-form';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ChoiceField } from '../components/fields/ChoiceFields';
import { FieldPair } from '../components/fields/FieldFrame';
import { AmountField } from '../components/fields/NumberFields';
import { TextField } from '../components/fields/TextField';
import { TimeField } from '../components/fields/TimeField';
import { fareSourceOptions } from '../components/options';
import { EditorScreen } from '../components/StackedScreen';
import { Hint } from '../components/Text';
import { PassengerStepper } from '../components/trip/PassengerStepper';
import { PlaceFields } from '../components/trip/PlaceFields';
import { useWording } from '../contexts/WordingContext';
import { sumOf } from '../domain/lists';
import { useTripEditor } from '../hooks/useTripEditor';
import { joinFacts } from '../i18n/wording';

export function TripEditorScreen({ route: { params } }) {
  const { t, format } = useWording();
  const { form, isNew, trips, suggestions, save, saveAndAddAnother, remove } =
    useTripEditor(params);
  const soFar = joinFacts(
    `${t('shift.tripSum')} ${format.money(sumOf(trips, 'fare'))}`,
    t('count.trips', { count: trips.length }),
  );

  return (
    <EditorScreen
      title={t(isNew ? 'trip.new' : 'trip.edit')}
      underTitle={<Hint centered>{soFar}</Hint>}
      besideSave={
        isNew && (
          <Button kind="outlined" grows label={t('trip.saveAndAdd')} onPress={saveAndAddAnother} />
        )
      }
      onSave={save}
      onDelete={!isNew && remove}
    >
      <FormProvider {...form}>
        <Card>
          <FieldPair>
            <TimeField
              name="pickupTime"
              label={t('trip.pickupTime')}
              next="fare"
              autoFocus={isNew}
              isPaired
            />
            <AmountField name="fare" label={t('trip.fare')} next="pickupPlace" isPaired />
          </FieldPair>
          <PlaceFields suggestions={suggestions} />
        </Card>
        <Card>
          <ChoiceField
            name="fareSource"
            label={t('trip.fareSource')}
            options={fareSourceOptions(t)}
          />
          <PassengerStepper />
          <TextField name="note" label={t('trip.note')} multiline />
        </Card>
      </FormProvider>
    </EditorScreen>
  );
}
