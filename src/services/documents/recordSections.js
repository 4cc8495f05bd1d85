// What the printed record lists. A section is { title, columns, groups }, a group is
// { caption, rows }, and `grandCaption` asks for a closing total over all the groups.
import { plusMonths } from '../../domain/dates';
import { groupInto } from '../../domain/lists';
import { cutTo, periodOf } from '../../domain/periods';
import { joinFacts } from '../../i18n/wording';
import { TABLES } from './tables';

const withoutKinds = (columns, ...kinds) => columns.filter(({ kind }) => !kinds.includes(kind));

/** The sections that have something to show. */
export function recordSections({ book, range, withTrips }, wording) {
  const { t, format } = wording;
  const table = (name) => TABLES[name](book, range, wording);
  const inFull = (days) => format.range(days, 'dayInYear');

  // One period's figures are the summary itself.
  function overview() {
    const { columns, rows } = table('periods');
    const style = range.end < plusMonths(range.start, 12) ? 'day' : 'dayInYear';
    const period = {
      title: t('calendar.periodBorders'),
      kind: 'word',
      read: (row) => format.range(row, style),
    };
    return {
      title: t('export.table.periods'),
      columns: [period, ...withoutKinds(columns, 'date', 'rate', 'percent')],
      groups: rows.length > 1 ? [{ caption: inFull(range), rows }] : [],
    };
  }

  function byPeriod(name, dateOfRow) {
    const { columns, rows } = table(name);
    const captionOf = (row) =>
      inFull(cutTo(range, periodOf(dateOfRow(row), book.settings.periodStartDay)));
    return {
      title: t(`export.table.${name}`),
      columns,
      groups: [...groupInto(rows, captionOf)].map(([caption, within]) => ({
        caption,
        rows: within,
      })),
    };
  }

  function trips() {
    const { columns, rows } = table('trips');
    return {
      title: t('export.table.trips'),
      columns: withoutKinds(columns, 'date'),
      groups: [...groupInto(rows, (ride) => ride.shift)].map(([shift, rides]) => ({
        caption: joinFacts(format.date(shift.date, 'full'), format.hours(shift)),
        rows: rides,
      })),
    };
  }

  return [
    overview(),
    byPeriod('shifts', (log) => log.shift.date),
    byPeriod('expenses', (expense) => expense.date),
    ...(withTrips ? [trips()] : []),
  ]
    .filter(({ groups }) => groups.length)
    .map((section) => ({
      ...section,
      grandCaption: section.groups.length > 1 ? joinFacts(section.title, inFull(range)) : null,
    }));
}
