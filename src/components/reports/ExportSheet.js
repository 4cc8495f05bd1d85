import { useState } from 'react';
import { Divider } from 'react-native-paper';
import { useLogbook } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { endedShiftsIn } from '../../domain/book/lookups';
import { damagedPartsIn } from '../../domain/book/partNames';
import { exportRanges, exportTables } from '../../domain/exportChoices';
import { useExport } from '../../hooks/useExport';
import { partsInWords } from '../../i18n/phrases';
import { joinFacts } from '../../i18n/wording';
import { Button, ButtonRow } from '../Button';
import { Choices } from '../Chip';
import { DateInput } from '../fields/DateField';
import { FieldError, FieldPair } from '../fields/FieldFrame';
import { optionsOf } from '../options';
import { SwitchRow } from '../Row';
import { Sheet } from '../Sheet';
import { Hint } from '../Text';

export function ExportSheet({ period, today, onClose }) {
  const { book, damaged, isLoaded } = useLogbook();
  const wording = useWording();
  const { t, format } = wording;
  const [choice, setChoice] = useState('period');
  const [custom, setCustom] = useState(period);
  const [withTrips, setWithTrips] = useState(true);

  const ranges = { ...exportRanges(book.settings, period, today), custom };
  const range = ranges[choice];
  const { busyWith, print, sharePdf, shareCsv } = useExport(range, withTrips);
  const shiftCount = endedShiftsIn(book, range).length;
  const isEmpty = isLoaded && shiftCount === 0;
  const missing = damagedPartsIn(damaged, range);

  const dateInput = (edge, label) => (
    <DateInput
      isPaired
      label={label}
      value={custom[edge]}
      onChange={(date) => setCustom({ ...custom, [edge]: date })}
    />
  );

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <Choices
        label={t('export.range')}
        options={optionsOf(t, 'range', Object.keys(ranges))}
        chosen={choice}
        onChoose={setChoice}
      />
      {choice === 'custom' && (
        <FieldPair>
          {dateInput('start', t('export.from'))}
          {dateInput('end', t('export.to'))}
        </FieldPair>
      )}
      <Hint>
        {joinFacts(
          format.range(range, 'dayInYear'),
          isLoaded && t('count.shifts', { count: shiftCount }),
        )}
      </Hint>
      {isEmpty && (
        <FieldError
          message={t(range.start > range.end ? 'fieldError.endBeforeStart' : 'refusal.emptyRange')}
        />
      )}
      {missing.length > 0 && (
        <FieldError message={t('export.lacks', { parts: partsInWords(wording, missing) })} />
      )}
      <SwitchRow title={t('export.withTrips')} isOn={withTrips} onToggle={setWithTrips} />
      <ButtonRow>
        <Button
          kind="outlined"
          grows
          icon="printer"
          label={t('export.print')}
          disabled={isEmpty}
          isBusy={busyWith === 'print'}
          onPress={print}
        />
        <Button
          kind="filled"
          grows
          icon="share-variant"
          label={t('export.share')}
          disabled={isEmpty}
          isBusy={busyWith === 'pdf'}
          onPress={sharePdf}
        />
      </ButtonRow>
      <Divider />
      <Hint>{t('export.csvHint')}</Hint>
      <ButtonRow>
        {Object.entries(exportTables(book, range)).map(([table, hasRecords]) => (
          <Button
            key={table}
            kind="tonal"
            grows
            label={t('export.csv', { table: t(`export.table.${table}`) })}
            disabled={isLoaded && !hasRecords}
            isBusy={busyWith === table}
            onPress={() => shareCsv(table)}
          />
        ))}
      </ButtonRow>
    </Sheet>
  );
}
