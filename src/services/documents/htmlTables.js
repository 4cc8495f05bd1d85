import escapeHtml from 'escape-html';
import { tableLayout } from './tableLayout';

const SUMMED_KINDS = ['money', 'number'];

// A remark this long may run on to the next page, rather than leave a hole on this one.
const isLong = (remark) => remark.length > 300 || remark.split('\n').length > 5;

const writersFor = ({ format }) => ({
  date: (date) => format.date(date, 'dayOfWeek'),
  time: (time, row) => format.timeInShift(time, row.isNextDay),
  money: format.money,
  number: format.number,
  text: String,
  word: String,
});

/** An amount of 0 says something; a column of blanks or of zero counts does not. */
const isUsed = ({ kind, read }, rows) =>
  rows.some((row) => read(row) || (kind === 'money' && read(row) === 0));

/**
 * A section as one table for each group, because WebKit does not repeat a table's head on the
 * next page. Remarks go on a line of their own under their row.
 */
export function htmlTables({ columns, groups, grandCaption }, wording) {
  const writers = writersFor(wording);
  const allRows = groups.flatMap((group) => group.rows);
  const remarks = columns.filter(({ kind }) => kind === 'remark');
  const cells = columns.filter((column) => column.kind !== 'remark' && isUsed(column, allRows));

  const textsOf = (row) =>
    cells.map(({ kind, read }) => {
      const value = read(row) ?? null;
      return value === null ? '' : writers[kind](value, row);
    });
  const totalsOf = (rows) =>
    cells.map(({ kind, read }, index) => {
      if (index === 0) return wording.t('export.total');
      if (!SUMMED_KINDS.includes(kind)) return '';
      return writers[kind](rows.reduce((sum, row) => sum + (read(row) ?? 0), 0));
    });

  const texts = new Map(allRows.map((row) => [row, textsOf(row)]));
  const subtotals = groups.map(({ rows }) => totalsOf(rows));
  const grandTotals = totalsOf(allRows);
  const { widths, typeSize } = tableLayout(cells, [...texts.values(), ...subtotals, grandTotals]);

  const cell = (tag, text, index) =>
    `<${tag} class="${cells[index].kind}">${escapeHtml(text)}</${tag}>`;
  const line = (tag, values) =>
    `<tr>${values.map((text, index) => cell(tag, text, index)).join('')}</tr>`;
  const wideLine = (kind, text) =>
    `<tr><td class="${kind}" colspan="${cells.length}">${escapeHtml(text)}</td></tr>`;

  function body(row) {
    const remark = remarks
      .map(({ read }) => read(row).trim())
      .filter(Boolean)
      .join('\n');
    const lines = line('td', texts.get(row)) + (remark && wideLine('remark', remark));
    return `<tbody${isLong(remark) ? ' class="long"' : ''}>${lines}</tbody>`;
  }

  const sizes = widths.map((width) => `<col style="width:${width}%">`).join('');
  const titles = cells.map(({ title }) => title);
  const table = (caption, rows, totals) => `
<table${rows.length ? '' : ' class="grand"'} style="font-size:${typeSize}%"><colgroup>${sizes}</colgroup>
<thead>${wideLine('caption', caption)}${line('th', titles)}</thead>
${rows.map(body).join('')}<tbody class="totals">${line('td', totals)}</tbody></table>`;

  return (
    groups.map(({ caption, rows }, index) => table(caption, rows, subtotals[index])).join('') +
    (grandCaption ? table(grandCaption, [], grandTotals) : '')
  );
}
