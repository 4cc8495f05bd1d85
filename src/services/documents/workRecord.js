import escapeHtml from 'escape-html';
import { monthOf } from '../../domain/dates';
import { earningsIn, efficiencyIn, showsEarnings } from '../../domain/earnings';
import { groupInto } from '../../domain/lists';
import { divideRounded } from '../../domain/money';
import { earningsInWords, efficiencyInWords, partsInWords } from '../../i18n/phrases';
import { joinFacts } from '../../i18n/wording';
import { htmlTable } from './htmlTable';
import { printStyle } from './printStyle';
import { TABLES } from './tables';

const tag = (name, text) => `<${name}>${escapeHtml(text)}</${name}>`;

function summary(book, range, wording) {
  const { t, format } = wording;
  const earnings = earningsIn(book, range);
  const [revenue, ...income] = earningsInWords(wording, earnings);
  const figures = [
    revenue,
    { label: t('figure.shiftCount'), value: format.number(earnings.shiftCount) },
    {
      label: t('figure.average'),
      value: format.money(divideRounded(earnings.revenue, earnings.shiftCount)),
    },
    ...income,
    ...(showsEarnings(book.settings)
      ? [{ label: t('figure.takeHome'), value: format.money(earnings.takeHome) }]
      : []),
    ...efficiencyInWords(wording, efficiencyIn(book, range), book.settings.distanceUnit),
  ];
  const items = figures.map(
    ({ label, value }) => `<div>${tag('dt', label)}${tag('dd', value)}</div>`,
  );
  return `${tag('h2', t('export.summary'))}<dl>${items.join('')}</dl>`;
}

/** A heading, then a table for each group of rows. */
function section(title, { columns, rows }, { groupOf, captionOf }, wording) {
  const tables = [...groupInto(rows, groupOf)].map(([group, grouped]) =>
    htmlTable({ caption: captionOf(group), columns, rows: grouped }, wording),
  );
  return tables.length ? tag('h2', title) + tables.join('') : '';
}

/** The printed record of a range. `missing` names damaged parts that it may lack. */
export function workRecordHtml({ book, range, withTrips, missing, page }, wording) {
  const { t, format, language } = wording;
  const table = (name) => TABLES[name](book, range, wording);
  const byMonth = (dateOfRow) => ({
    groupOf: (row) => monthOf(dateOfRow(row)),
    captionOf: format.month,
  });

  function trips() {
    const { columns, rows } = table('trips');
    const byShift = {
      groupOf: (ride) => ride.shift,
      captionOf: (shift) => joinFacts(format.date(shift.date, 'full'), format.hours(shift)),
    };
    const undated = columns.filter(({ kind }) => kind !== 'date');
    return section(t('shift.trips'), { columns: undated, rows }, byShift, wording);
  }

  const warning = t('export.lacks', { parts: partsInWords(wording, missing) });
  return `<!DOCTYPE html>
<html lang="${language}">
<head><meta charset="utf-8">${tag('title', t('export.documentTitle'))}<style>${printStyle(page)}</style></head>
<body>
<header>${tag('h1', t('export.documentTitle'))}${tag('p', format.range(range, 'dayInYear'))}</header>
${missing.length ? `<p class="warning">${escapeHtml(warning)}</p>` : ''}
${summary(book, range, wording)}
${section(
  t('search.shifts'),
  table('shifts'),
  byMonth((log) => log.shift.date),
  wording,
)}
${section(
  t('figure.expenses'),
  table('expenses'),
  byMonth((expense) => expense.date),
  wording,
)}
${withTrips ? trips() : ''}
${tag('footer', t('export.footer'))}
</body>
</html>`;
}
