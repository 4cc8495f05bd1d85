import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useWording } from '../../contexts/WordingContext';
import { valueSoFar } from '../../domain/entry/fieldRules';
import { sumOf } from '../../domain/lists';
import { orderTrips } from '../../domain/tripOrder';
import { useFieldRules } from '../../hooks/useEntryForm';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Button } from '../Button';
import { Card } from '../Card';
import { layout } from '../layout';
import { TripRow } from '../RecordRows';
import { FigureLine } from '../Row';
import { Hint } from '../Text';
import { useTypedShift } from './useTypedShift';

/** Many drivers log only some trips, so a difference is pointed out and never blocks. */
function MismatchHint({ tripSum }) {
  const { t, format, write } = useWording();
  const { setValue } = useFormContext();
  const revenue = valueSoFar(useFieldRules().amount(), useWatch({ name: 'revenue' }));
  if (revenue === tripSum) return null;

  return (
    <View style={layout.stack}>
      {revenue !== null && (
        <Hint>{t('shift.mismatch', { amount: format.money(Math.abs(revenue - tripSum)) })}</Hint>
      )}
      <Button
        kind="outlined"
        label={t('shift.useTripSum')}
        onPress={() => setValue('revenue', write.amount(tripSum), { shouldValidate: true })}
      />
    </View>
  );
}

export function TripsCard({ shiftId, trips }) {
  const { t, format } = useWording();
  const open = useOpenEditor();
  const shift = useTypedShift(shiftId);
  const rides = useMemo(() => orderTrips(shift, trips), [shift, trips]);
  const tripSum = sumOf(trips, 'fare');
  const hasTrips = trips.length > 0;

  return (
    <Card
      title={t('shift.trips')}
      aside={
        <Hint>{hasTrips ? t('count.trips', { count: trips.length }) : t('common.optional')}</Hint>
      }
    >
      {hasTrips && <FigureLine label={t('shift.tripSum')} value={format.money(tripSum)} />}
      {hasTrips && <MismatchHint tripSum={tripSum} />}
      <Button
        kind="tonal"
        icon="plus"
        label={t('shift.addTrip')}
        onPress={() => open.trip(shift)}
      />
      {hasTrips && <Divider />}
      {rides.map((ride) => (
        <TripRow key={ride.trip.id} {...ride} onOpen={open.trip} />
      ))}
    </Card>
  );
}
