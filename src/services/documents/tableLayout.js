// Separate tables line up only if their columns are given the same widths, so those are
// estimated from the text. Lengths are in digit widths.

const FULL_WIDTH = /[\u2e80-\uffff]/g;
const PADDING = 2;
// Free text longer than this wraps.
const WIDEST_TEXT = 30;
// What fits between the margins at the body's type size, in the widest system fonts.
const PAGE_WIDTH = 96;

const lengthOf = (text) => text.replace(FULL_WIDTH, '00').length;
const longestOf = (texts) => texts.reduce((most, text) => Math.max(most, lengthOf(text)), 0);
const total = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** Each column's width and the type size that lets the figures fit, all in percent. */
export function tableLayout(columns, lines) {
  const isText = (index) => columns[index].kind === 'text';
  const wanted = columns.map(
    ({ title }, index) =>
      PADDING +
      Math.min(WIDEST_TEXT, longestOf([...title.split(' '), ...lines.map((line) => line[index])])),
  );

  // Free text gives way first, down to half of what it wants; then the type shrinks.
  const forText = total(wanted.filter((_, index) => isText(index)));
  const leftForText = PAGE_WIDTH - (total(wanted) - forText);
  const squeeze = Math.min(1, Math.max(0.5, leftForText / forText));
  const lengths = wanted.map((length, index) => (isText(index) ? length * squeeze : length));

  return {
    widths: lengths.map((length) => ((100 * length) / total(lengths)).toFixed(1)),
    typeSize: Math.min(100, Math.round((100 * PAGE_WIDTH) / total(lengths))),
  };
}
