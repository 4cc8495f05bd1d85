import { Divider } from 'react-native-paper';
import { useWording } from '../contexts/WordingContext';
import { FigureLine } from './Row';
import { Hint } from './Text';

/** From revenue to pay, line by line, leaving out the steps that change nothing. */
export function PayWorking({ working }) {
  const { t, format } = useWording();
  const { rule, revenue, beforeTax, base, bands, forShifts, shiftCount, pay } = working;
  const { money, percent } = format;

  const lines = [
    [t('figure.revenue'), revenue],
    rule.taxPercent > 0 && [t('working.beforeTax', { rate: percent(rule.taxPercent) }), beforeTax],
    rule.basePercent < 100 && [t('working.counted', { rate: percent(rule.basePercent) }), base],
    ...bands.map(({ rate, portion, amount }) => [
      t('working.share', { rate: percent(rate), amount: money(portion) }),
      amount,
    ]),
    rule.fixed > 0 && [t('working.fixed'), rule.fixed],
    rule.perShift !== 0 && [
      `${t('count.shifts', { count: shiftCount })} × ${money(rule.perShift)}`,
      forShifts,
    ],
  ].filter(Boolean);

  return (
    <>
      {lines.map(([label, amount], index) => (
        <FigureLine key={index} label={label} value={money(amount)} />
      ))}
      <Divider />
      <FigureLine isTotal tone="tertiary" label={t('figure.pay')} value={money(pay)} />
      <Hint>{t('working.leftOut')}</Hint>
    </>
  );
}
