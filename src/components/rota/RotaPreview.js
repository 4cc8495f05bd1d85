import { useWording } from '../../contexts/WordingContext';
import { Card } from '../Card';
import { DayGrid } from '../DayGrid';
import { Hint, Text } from '../Text';

export function RotaPreview({ preview: { range, days, workdays }, today }) {
  const { t, format } = useWording();
  return (
    <Card title={t('common.preview')}>
      <Text>{t('rota.summary', { count: workdays, range: format.range(range, 'dayInYear') })}</Text>
      <DayGrid days={days} today={today} />
      <Hint>{t('rota.keepsShifts')}</Hint>
    </Card>
  );
}
