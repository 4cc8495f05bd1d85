import { useState } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { monthOf } from '../../domain/dates';
import { Grid } from '../Grid';
import { monthOptions } from '../options';
import { Pager } from '../Pager';
import { Sheet } from '../Sheet';
import { Hint } from '../Text';

/** Jumps to any period, by the month in which it closes. */
export function PeriodSheet({ period, onChoose, onClose }) {
  const { t, format } = useWording();
  const [year, setYear] = useState(Number(period.end.slice(0, 4)));

  function choose(month) {
    onClose();
    onChoose(month);
  }

  return (
    <Sheet title={t('reports.jump')} onClose={onClose}>
      <Pager
        title={String(year)}
        previousLabel={t('year.previous')}
        nextLabel={t('year.next')}
        onStep={(step) => setYear(year + step)}
      />
      <Hint>{t('reports.closingMonth')}</Hint>
      <Grid
        name={t('reports.closingMonth')}
        columns={4}
        options={monthOptions(format, year)}
        chosen={monthOf(period.end)}
        onChoose={choose}
      />
    </Sheet>
  );
}
