import { useWording } from '../../contexts/WordingContext';
import { Card } from '../Card';
import { FieldPair } from '../fields/FieldFrame';
import { AmountField, CountField, DecimalField } from '../fields/NumberFields';

export function TakingsCard({ isNew, settings: { tracked, distanceUnit }, onSubmit }) {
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
