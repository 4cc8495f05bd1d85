import { useMemo } from 'react';
import { Divider } from 'react-native-paper';
import { useWording } from '../../contexts/WordingContext';
import { sumOf } from '../../domain/lists';
import { orderTrips } from '../../domain/tripOrder';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Button } from '../Button';
import { Card } from '../Card';
import { TripRow } from '../RecordRows';
import { FigureLine } from '../Row';
import { Hint } from '../Text';
import { useTypedShift } from './useTypedShift';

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
