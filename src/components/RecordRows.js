import { memo } from 'react';
import { EXPENSE_ICONS, FARE_SOURCE_ICONS } from '../constants/icons';
import { useWording } from '../contexts/WordingContext';
import { detailInWords, routeOf } from '../i18n/phrases';
import { joinFacts } from '../i18n/wording';
import { Row } from './Row';

export const ShiftRow = memo(function ShiftRow({ shift, dateStyle = 'dayOfWeek', onOpen }) {
  const { t, format } = useWording();
  return (
    <Row
      icon="steering"
      iconTone="primary"
      title={format.date(shift.date, dateStyle)}
      amount={shift.running ? t('mark.running') : format.money(shift.revenue)}
      description={format.hours(shift)}
      note={joinFacts(shift.notes.trim(), ...shift.details.map(detailInWords))}
      onPress={() => onOpen(shift)}
    />
  );
});

/** Away from its shift, `isDated` adds the shift's date. */
export const TripRow = memo(function TripRow({ shift, trip, isNextDay, isDated, onOpen }) {
  const { t, format } = useWording();
  const time = format.timeInShift(trip.pickupTime, isNextDay);
  const source = t(`fareSource.${trip.fareSource}`);
  const route = routeOf(trip);
  return (
    <Row
      icon={FARE_SOURCE_ICONS[trip.fareSource]}
      iconTone="secondary"
      title={route || source}
      amount={format.money(trip.fare)}
      description={joinFacts(isDated && format.date(shift.date, 'full'), time, route && source)}
      note={trip.note}
      onPress={() => onOpen(shift, trip.id)}
    />
  );
});

export function ExpenseRow({ expense, isDated, onOpen }) {
  const { t, format } = useWording();
  return (
    <Row
      icon={EXPENSE_ICONS[expense.category]}
      iconTone="tertiary"
      title={t(`category.${expense.category}`)}
      amount={format.money(expense.amount)}
      description={isDated && format.date(expense.date, 'full')}
      note={expense.note}
      onPress={() => onOpen(expense)}
    />
  );
}
