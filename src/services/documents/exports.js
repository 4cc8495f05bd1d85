import { endedShiftsIn } from '../../domain/book/lookups';
import { damagedPartsIn } from '../../domain/book/partNames';
import { Refusal } from '../../domain/Refusal';
import { fileName } from '../../i18n/fileName';
import { csvBytes } from './csv';
import { TABLES } from './tables';
import { workRecordHtml } from './workRecord';

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
// The regions that Unicode CLDR lists under US-Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** What the printer service takes. */
export function pdfJob({ book, damaged, range, withTrips, region }, wording) {
  if (!endedShiftsIn(book, range).length) throw new Refusal('emptyRange');

  const missing = damagedPartsIn(damaged, range);
  const page = LETTER_REGIONS.includes(region) ? LETTER : A4;
  return {
    html: workRecordHtml({ book, range, withTrips, missing, page }, wording),
    page,
    name: fileName([wording.t('export.documentTitle'), range.start, range.end], 'pdf'),
  };
}

/** What the files service takes. */
export function csvFile({ book, range, table }, wording) {
  const contents = TABLES[table](book, range, wording);
  if (!contents.rows.length) throw new Refusal('emptyRange');
  return {
    name: fileName([wording.t(`export.table.${table}`), range.start, range.end], 'csv'),
    bytes: csvBytes(contents, book.scale, wording.decimalMark),
  };
}
