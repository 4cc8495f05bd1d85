import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { useLogbook } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { dayInMonth, dayOf, monthOf } from '../../domain/dates';
import { countTo } from '../../domain/lists';
import { LAST_START_DAY, yearOf } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useSettingsChange } from '../../hooks/useSettingsChange';
import { startDayInWords } from '../../i18n/phrases';
import { Button } from '../Button';
import { Grid } from '../Grid';
import { monthOptions } from '../options';
import { Sheet } from '../Sheet';
import { Hint, LiveText } from '../Text';

const DAYS = countTo(LAST_START_DAY).map((index) => ({ value: index + 1, label: index + 1 }));

/** Shows what the choice means as it is made, and stores `changes` on Save. */
function LiveSheet({ title, meaning, changes, onClose, children }) {
  const { t } = useWording();
  const changeSettings = useSettingsChange();
  const save = async () => (await changeSettings(changes)) && onClose();

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button kind="filled" label={t('common.save')} onPress={save} />}
    >
      <LiveText variant="titleMedium" tone="primary">
        {meaning}
      </LiveText>
      {children}
    </Sheet>
  );
}

export function StartDaySheet({ onClose }) {
  const wording = useWording();
  const today = useToday();
  const [day, setDay] = useState(useLogbook().book.settings.periodStartDay);
  const title = wording.t('settings.startDay');

  return (
    <LiveSheet
      title={title}
      meaning={startDayInWords(wording, day, today)}
      changes={{ periodStartDay: day }}
      onClose={onClose}
    >
      <Hint>{wording.t('settings.startDayHint')}</Hint>
      <Grid name={title} columns={7} options={DAYS} chosen={day} onChoose={setDay} />
    </LiveSheet>
  );
}

export function YearStartSheet({ onClose }) {
  const { t, format } = useWording();
  const today = useToday();
  const [start, setStart] = useState(yearOf(today, useLogbook().book.settings.yearStart).start);
  const yearStart = start.slice(5);

  return (
    <LiveSheet
      title={t('settings.yearStart')}
      meaning={format.range(yearOf(today, yearStart), 'dayInYear')}
      changes={{ yearStart }}
      onClose={onClose}
    >
      <Grid
        name={t('common.month')}
        columns={4}
        options={monthOptions(format, start.slice(0, 4))}
        chosen={monthOf(start)}
        onChoose={(month) => setStart(dayInMonth(month, Math.min(dayOf(start), LAST_START_DAY)))}
      />
      <Divider />
      <Grid
        name={t('common.day')}
        columns={7}
        options={DAYS}
        chosen={dayOf(start)}
        onChoose={(day) => setStart(dayInMonth(monthOf(start), day))}
      />
    </LiveSheet>
  );
}
