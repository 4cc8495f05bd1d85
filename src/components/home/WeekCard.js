import { memo, useState } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { Card } from '../Card';
import { DayGrid } from '../DayGrid';
import { DaySheet } from '../DaySheet';
import { FigureLine } from '../Row';

export const WeekCard = memo(function WeekCard({ days, today, target }) {
  const { t, format } = useWording();
  const [openDate, setOpenDate] = useState(null);

  return (
    <Card title={target ? undefined : t('home.thisWeek')} aria-label={t('home.thisWeek')}>
      {target > 0 && (
        <FigureLine
          isTotal
          tone="secondary"
          label={t('home.target')}
          value={format.money(target)}
        />
      )}
      <DayGrid days={days} today={today} onPress={setOpenDate} />
      {openDate && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </Card>
  );
});
