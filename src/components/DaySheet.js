import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { recordsOn } from '../domain/book/lookups';
import { latestDate } from '../domain/dates';
import { markOn } from '../domain/plans';
import { useAttempt } from '../hooks/useAttempt';
import { useToday } from '../hooks/useClock';
import { useMonthsLoaded } from '../hooks/useMonthsLoaded';
import { useOpenEditor } from '../hooks/useOpenEditor';
import { useShiftEnding } from '../hooks/useShiftEnding';
import { Button } from './Button';
import { Choices } from './Chip';
import { DayExpenses } from './DayExpenses';
import { StillLoading } from './EmptyState';
import { markOptions } from './options';
import { ShiftRow } from './RecordRows';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A day's shifts, its plan, and a way to log it. */
export function DaySheet({ date, onClose }) {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, format } = useWording();
  const { attempt } = useAttempt();
  const open = useOpenEditor();
  const endShift = useShiftEnding();
  const isLoaded = useMonthsLoaded({ start: date, end: date });
  const isTooFarAhead = date > latestDate(useToday());
  const mark = markOn(book, date);

  const plan = async (next) =>
    (await attempt(() => actions.markDays({ [date]: next }))) && onClose();
  const leaveFor = (openEditor) => (record) => {
    onClose();
    openEditor(record);
  };

  return (
    <Sheet
      title={format.date(date, 'full')}
      onClose={onClose}
      footer={
        !isTooFarAhead && (
          <Button
            kind="filled"
            icon="plus"
            label={t('shift.new')}
            onPress={() => leaveFor(open.shift)({ date })}
          />
        )
      }
    >
      {!isLoaded && <StillLoading />}
      {recordsOn(book.shifts, date).map((shift) => (
        <ShiftRow
          key={shift.id}
          shift={shift}
          onOpen={leaveFor(shift.running ? endShift : open.shift)}
        />
      ))}
      {isTooFarAhead ? (
        <Text>{t('fieldError.tooFarAhead')}</Text>
      ) : (
        <Choices
          label={t('calendar.plan')}
          options={markOptions(t)}
          chosen={mark}
          onChoose={plan}
        />
      )}
      {mark && <Button icon="eraser" label={t('calendar.clearPlan')} onPress={() => plan(null)} />}
      {!isTooFarAhead && book.settings.tracked.includes('expenses') && (
        <DayExpenses date={date} onOpen={leaveFor(open.expense)} />
      )}
    </Sheet>
  );
}
