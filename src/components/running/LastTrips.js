import { useState } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { orderTrips } from '../../domain/tripOrder';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { Button } from '../Button';
import { Card } from '../Card';
import { TripRow } from '../RecordRows';

const SHOWN_AT_FIRST = 3;

/** The newest entry first, because that is the one that Undo takes back. */
export function LastTrips({ shift, trips, onUndo }) {
  const { t } = useWording();
  const open = useOpenEditor();
  const [showsAll, setShowsAll] = useState(false);
  const rides = orderTrips(shift, trips).sort(
    (a, b) => trips.indexOf(b.trip) - trips.indexOf(a.trip),
  );
  const shown = showsAll ? rides : rides.slice(0, SHOWN_AT_FIRST);

  return (
    <Card
      title={t('running.lastTrips')}
      aside={
        <Button icon="undo" label={t('running.undoLast')} disabled={!onUndo} onPress={onUndo} />
      }
    >
      {shown.map((ride) => (
        <TripRow key={ride.trip.id} {...ride} onOpen={open.trip} />
      ))}
      {shown.length < rides.length && (
        <Button label={t('common.showAll')} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}
