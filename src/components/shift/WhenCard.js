import { memo } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { Card } from '../Card';
import { DateField } from '../fields/DateField';
import { FieldPair } from '../fields/FieldFrame';
import { TimeField } from '../fields/TimeField';
import { Hint } from '../Text';
import { useTypedShift } from './useTypedShift';

function OnDuty() {
  const { format } = useWording();
  return <Hint>{format.onDuty(useTypedShift())}</Hint>;
}

export const WhenCard = memo(function WhenCard() {
  const { t } = useWording();
  return (
    <Card title={t('shift.when')} aside={<OnDuty />}>
      <DateField name="date" label={t('shift.date')} withRecentDays />
      <FieldPair>
        <TimeField name="startTime" label={t('shift.startTime')} next="endTime" isPaired />
        <TimeField name="endTime" label={t('shift.endTime')} next="revenue" isPaired />
      </FieldPair>
    </Card>
  );
});
