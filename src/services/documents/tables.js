// The columns of the exported tables, shared by the PDF and the CSV.
// A column's `kind` says how each of them writes its values.
import { endedLogsIn } from '../../domain/book/lookups';
import { plusDays } from '../../domain/dates';
import {
  earningsIn,
  efficiencyIn,
  expensesIn,
  showsEarnings,
  tripCountOf,
} from '../../domain/earnings';
import { cutTo, periodsTouching } from '../../domain/periods';
import { detailInWords } from '../../i18n/phrases';

const column = (title, kind, read) => ({ title, kind, read });

function shiftTable(book, range, { t }) {
  const { tracked, distanceUnit } = book.settings;
  const field = (name, kind) =>
    column(
      t(`shift.${name}`, { unit: t(`unit.${distanceUnit}`) }),
      kind,
      ({ shift }) => shift[name],
    );
  const when = (name, ...columns) => (tracked.includes(name) ? columns : []);

  return {
    rows: endedLogsIn(book, range),
    columns: [
      field('date', 'date'),
      field('startTime', 'time'),
      field('endTime', 'time'),
      field('revenue', 'money'),
      field('dispatchCount', 'number'),
      column(t('shift.tripCount'), 'number', (log) => tripCountOf(log, book.settings)),
      ...when('tips', field('tips', 'money')),
      ...when('breaks', field('breakMinutes', 'number')),
      ...when('distance', field('distance', 'number'), field('occupiedDistance', 'number')),
      field('notes', 'remark'),
      column(t('shift.details'), 'remark', ({ shift }) =>
        shift.details.map(detailInWords).join('\n'),
      ),
    ],
  };
}

function tripTable(book, range, { t }) {
  const field = (name, kind) => column(t(`trip.${name}`), kind, ({ trip }) => trip[name]);
  return {
    rows: endedLogsIn(book, range).flatMap((log) => log.rides),
    columns: [
      column(t('export.shiftDate'), 'date', ({ shift }) => shift.date),
      column(t('shift.date'), 'date', ({ shift, isNextDay }) =>
        isNextDay ? plusDays(shift.date, 1) : shift.date,
      ),
      field('pickupTime', 'time'),
      field('pickupPlace', 'text'),
      field('dropoffPlace', 'text'),
      column(t('trip.fareSource'), 'word', ({ trip }) => t(`fareSource.${trip.fareSource}`)),
      field('passengers', 'number'),
      field('fare', 'money'),
      field('note', 'remark'),
    ],
  };
}

const expenseTable = (book, range, { t }) => ({
  rows: expensesIn(book, range),
  columns: [
    column(t('shift.date'), 'date', (expense) => expense.date),
    column(t('expense.category'), 'word', (expense) => t(`category.${expense.category}`)),
    column(t('expense.amount'), 'money', (expense) => expense.amount),
    column(t('trip.note'), 'remark', (expense) => expense.note),
  ],
});

/** A row for each period with records, cut to the range. */
function periodTable(book, range, { t }) {
  const rows = periodsTouching(range, book.settings.periodStartDay)
    .map((period) => cutTo(range, period))
    .map((days) => ({ ...days, ...earningsIn(book, days), ...efficiencyIn(book, days) }))
    .filter((row) => row.shiftCount || row.expenses);

  const unit = t(`unit.${book.settings.distanceUnit}`);
  const figure = (kind) => (name) =>
    column(t(`figure.${name}`, { unit }), kind, (row) => row[name]);
  const columns = [
    column(t('export.from'), 'date', (row) => row.start),
    column(t('export.to'), 'date', (row) => row.end),
    figure('number')('shiftCount'),
    ...['revenue', 'pay', 'tips', 'expenses'].map(figure('money')),
    ...(showsEarnings(book.settings) ? [figure('money')('takeHome')] : []),
    ...['perHour', 'perTrip', 'perDistance'].map(figure('rate')),
    figure('percent')('occupiedPercent'),
  ];
  const hasValues = ({ read }) => rows.some((row) => (read(row) ?? null) !== null);
  return { rows, columns: columns.filter(hasValues) };
}

export const TABLES = {
  shifts: shiftTable,
  trips: tripTable,
  expenses: expenseTable,
  periods: periodTable,
};
