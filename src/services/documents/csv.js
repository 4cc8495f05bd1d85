import Papa from 'papaparse';
import { toMajorText } from '../../domain/money';

// Without the mark, Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Japanese Excel also starts a formula at the full-width signs. A plain negative number is none.
const FORMULA_START = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** Where people write a decimal comma, Excel expects that, and semicolons between the cells. */
export function csvBytes({ columns, rows }, scale, decimalMark) {
  const cell = ({ kind, read }, row) => {
    const value = read(row);
    if (typeof value !== 'number') return value;
    const isAmount = kind === 'money' || kind === 'rate';
    return String(isAmount ? Number(toMajorText(value, scale)) : value).replace('.', decimalMark);
  };

  const text = Papa.unparse(
    {
      fields: columns.map((column) => column.title),
      data: rows.map((row) => columns.map((column) => cell(column, row))),
    },
    { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA_START },
  );
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
