import escapeHtml from 'escape-html';
import { countTo } from '../../domain/lists';

// WebKit does not repeat a table's head on the next page, so long tables are cut into short ones.
const ROWS_A_TABLE = 32;
const SUMMED_KINDS = ['money', 'number'];

function writersFor({ format }) {
  return {
    date: (date) => format.date(date, 'dayOfWeek'),
    time: (time, row) => format.time(time) + (row.isNextDay ? ' +1' : ''),
    money: format.money,
    number: format.number,
    text: String,
    word: String,
  };
}

/** A captioned table with its totals. Remarks go on a line of their own under their row. */
export function htmlTable({ caption, columns, rows }, wording) {
  const writers = writersFor(wording);
  const cells = columns.filter(({ kind }) => kind !== 'remark');
  const remarks = columns.filter(({ kind }) => kind === 'remark');

  const line = (tag, textOf) =>
    `<tr>${cells
      .map(
        (cell, index) => `<${tag} class="${cell.kind}">${escapeHtml(textOf(cell, index))}</${tag}>`,
      )
      .join('')}</tr>`;

  function body(row) {
    const figures = line('td', ({ kind, read }) => {
      const value = read(row) ?? null;
      return value === null ? '' : writers[kind](value, row);
    });
    const remark = remarks
      .map(({ read }) => read(row))
      .filter(Boolean)
      .join('\n');
    const remarkLine = `<tr><td class="remark" colspan="${cells.length}">${escapeHtml(remark)}</td></tr>`;
    return `<tbody>${figures}${remark && remarkLine}</tbody>`;
  }

  const head = `<caption>${escapeHtml(caption)}</caption><thead>${line('th', ({ title }) => title)}</thead>`;
  const totals = line('td', ({ kind, read }, index) => {
    if (index === 0) return wording.t('export.total');
    if (!SUMMED_KINDS.includes(kind)) return '';
    return writers[kind](rows.reduce((sum, row) => sum + (read(row) ?? 0), 0));
  });

  const tableCount = Math.ceil(rows.length / ROWS_A_TABLE);
  return countTo(tableCount)
    .map((index) => {
      const bodies = rows.slice(index * ROWS_A_TABLE, (index + 1) * ROWS_A_TABLE).map(body);
      const foot = index === tableCount - 1 ? `<tbody class="totals">${totals}</tbody>` : '';
      return `<table>${head}${bodies.join('')}${foot}</table>`;
    })
    .join('');
}
