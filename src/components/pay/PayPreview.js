import { useWatch } from 'react-hook-form';
import { useWording } from '../../contexts/WordingContext';
import { previewOf } from '../../domain/entry/payForm';
import { useFieldRules } from '../../hooks/useEntryForm';
import { Card } from '../Card';
import { FieldPair } from '../fields/FieldFrame';
import { AmountField, CountField } from '../fields/NumberFields';
import { PayWorking } from '../PayWorking';
import { Hint, LiveText } from '../Text';

const usePreview = () => previewOf(useFieldRules(), useWatch());

/** The result in one line, which stays in view while the fields scroll. */
export function PayHeadline() {
  const { t, format } = useWording();
  const working = usePreview();
  return (
    <LiveText variant="titleSmall" tone={working ? 'tertiary' : 'onSurfaceVariant'} centered>
      {working
        ? t('pay.headline', {
            revenue: format.money(working.revenue),
            pay: format.money(working.pay),
          })
        : t('pay.incomplete')}
    </LiveText>
  );
}

export function PayPreview() {
  const { t } = useWording();
  const working = usePreview();
  return (
    <Card title={t('common.preview')}>
      <FieldPair>
        <AmountField name="previewRevenue" label={t('pay.previewRevenue')} isPaired />
        <CountField name="previewShifts" label={t('pay.previewShifts')} isPaired />
      </FieldPair>
      {working ? <PayWorking working={working} /> : <Hint>{t('working.leftOut')}</Hint>}
    </Card>
  );
}
