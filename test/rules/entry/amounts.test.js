import fc from 'fast-check';
import { CURRENCY_CODES } from '../../../src/constants/currencies';
import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { forAll } from '../support/forAll';
import { entered, rulesIn, wordingIn } from '../support/typing';

const amount = (text, ...setting) => entered(rulesIn(...setting).amount(), text);

test.each([
  '2400',
  '2,400',
  '２４００',
  '¥2,400',
  '2400円',
  '2 400',
  '￥２，４００',
  '\u30002400 ',
  '02400',
  'jpy 2400',
  '2\u202f400',
])('%j is 2,400 yen', (text) => expect(amount(text, 'JPY')).toBe(2400));

describe.each(['.', ','])('where the decimal mark is "%s"', (mark) => {
  test.each([
    ['2,55', 255],
    ['2.55', 255],
    ['1.234,50', 123_450],
    ['1,234.50', 123_450],
    ['1 234,5', 123_450],
    ['12,50 €', 1250],
    ['€12', 1200],
    ['.5', 50],
    ['12.', 1200],
    ['0', 0],
    ['1.234.567', 123_456_700],
    ['19.99', 1999],
    ['1.15', 115],
  ])('%j is %i euro cents', (text, cents) => expect(amount(text, 'EUR', mark)).toBe(cents));
});

test.each([
  ['CHF', 'Fr.50', 5000],
  ['CHF', '1’234.50', 123_450],
  ['USD', '$.50', 50],
  ['INR', '₹1,23,456', 12_345_600],
  ['DKK', '50 kr.', 5000],
  ['KRW', '4,800원', 4800],
])('%s as written at home: %j', (currency, text, value) =>
  expect(amount(text, currency)).toBe(value),
);

test.each([
  ['1,234', '.', 123_400],
  ['1.234', ',', 123_400],
  ['1.234', '.', { error: 'tooManyDecimals' }],
  ['1,234', ',', { error: 'tooManyDecimals' }],
  ['0,500', '.', { error: 'tooManyDecimals' }],
])('one separator before three digits: %j with the decimal mark %j', (text, mark, result) =>
  expect(amount(text, 'EUR', mark)).toEqual(result),
);

test.each([
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['－５', 'negative'],
  ['¥-5', 'negative'],
  ['12.5', 'noDecimals'],
  ['24,00', 'noDecimals'],
  ['', 'required'],
  ['  ', 'required'],
  ...[
    '1e3',
    '12abc',
    '0x10',
    '5²',
    '$5',
    '2,,400',
    '24 00',
    '1200+800',
    '6.4万',
    '¥',
    '.',
    'Infinity',
  ].map((text) => [text, 'notNumber']),
])('%j in yen is refused as %s', (text, error) => expect(amount(text, 'JPY')).toEqual({ error }));

test('the limit is 10,000,000 major units, inclusive', () => {
  expect(amount('10,000,000', 'JPY')).toBe(10_000_000);
  expect(amount('10000001', 'JPY')).toEqual({ error: 'tooLarge' });
  expect(amount('10000000.00', 'USD')).toBe(1_000_000_000);
  expect(amount('10000000.01', 'USD')).toEqual({ error: 'tooLarge' });
});

test('yen take decimals while the book keeps the finer scale', () => {
  expect(amount('12.50', 'JPY', '.', 2)).toBe(1250);
});

test.each([
  ['64.1', 64.1],
  ['41,44', 41.44],
  ['６０％', 60],
  ['0', 0],
  ['100', 100],
  ['100.01', { error: 'tooLarge' }],
  ['64.125', { error: 'tooManyDecimals' }],
])('a rate of %j', (text, result) =>
  expect(entered(rulesIn('JPY').percent(), text)).toEqual(result),
);

test.each(LANGUAGE_CODES)(
  'in %s, an amount as written or as shown reads back the same',
  (language) => {
    for (const currency of CURRENCY_CODES) {
      const { write, format, decimalMark, scale } = wordingIn({ language, currency });
      forAll(
        [fc.oneof(fc.nat(200_000), fc.nat(10 ** (7 + scale)))],
        (value) => {
          expect(amount(write.amount(value), currency, decimalMark)).toBe(value);
          const shown = format.money(value);
          expect([shown, amount(shown, currency, decimalMark)]).toEqual([shown, value]);
        },
        20,
      );
    }
  },
);

test('no digit of an accepted amount is dropped', () => {
  forAll(
    [fc.string({ unit: fc.constantFrom(...'001259,. ¥-e'), maxLength: 8 })],
    (text) => {
      const result = amount(text, 'JPY');
      if (result.error) return;
      expect(text).not.toMatch(/[-e]/);
      expect(result).toBe(Number(text.replace(/\D/g, '')));
    },
    2000,
  );
});
