import { useWording } from '../../contexts/WordingContext';
import { sumOf } from '../../domain/lists';
import { Card } from '../Card';
import { FieldPair } from '../fields/FieldFrame';
import { AmountField, CountField, DecimalField } from '../fields/NumberFields';
import { MismatchHint } from './MismatchHint';

export function TakingsCard({ isNew, trips, settings: { tracked, distanceUnit }, onSubmit }) {
  const { t } = useWording();
  const field = (name) => ({
    name,
    label: t(`shift.${name}`, { unit: t(`unit.${distanceUnit}`) }),
    isPaired: true,
  });

  return (
    <Card title={t('shift.takings')}>
      <AmountField
        name="revenue"
        label={t('shift.revenue')}
        isLarge
        autoFocus={isNew}
        onSubmitEditing={onSubmit}
      />
      {trips.length > 0 && <MismatchHint tripSum={sumOf(trips, 'fare')} />}
      <FieldPair>
        <CountField {...field('dispatchCount')} placeholder="0" />
        {tracked.includes('tripCount') && <CountField {...field('tripCount')} />}
        {tracked.includes('breaks') && <CountField {...field('breakMinutes')} />}
        {tracked.includes('tips') && <AmountField {...field('tips')} />}
      </FieldPair>
      {tracked.includes('distance') && (
        <FieldPair>
          <DecimalField {...field('distance')} next="occupiedDistance" />
          <DecimalField {...field('occupiedDistance')} />
        </FieldPair>
      )}
    </Card>
  );
}
