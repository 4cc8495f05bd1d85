import Papa from 'papaparse';
import { toMajorText } from '../../domain/money';

// Without the mark, Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Japanese Excel also starts a formula at the full-width signs.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export function csvBytes({ columns, rows }, scale) {
  const cell = ({ kind, read }, row) => {
    const value = read(row) ?? null;
    const isAmount = value !== null && (kind === 'money' || kind === 'rate');
    return isAmount ? Number(toMajorText(value, scale)) : value;
  };

  const text = Papa.unparse(
    {
      fields: columns.map((column) => column.title),
      data: rows.map((row) => columns.map((column) => cell(column, row))),
    },
    { escapeFormulae: FORMULA_START },
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
