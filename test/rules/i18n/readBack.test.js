// An editor fills its fields through `write`, so saving it untouched must change nothing.
import fc from 'fast-check';
import { fieldRules, valueSoFar } from '../../../src/domain/entry/fieldRules';
import { periodAmount } from '../../../src/domain/entry/payForm';
import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { phoneSetTo, wordingIn } from './support';

const upTo = (length) => Array.from({ length }, (_, index) => index);
const twoDigits = (number) => String(number).padStart(2, '0');
const EVERY_TIME = upTo(24).flatMap((hour) =>
  upTo(60).map((minute) => `${twoDigits(hour)}:${twoDigits(minute)}`),
);
const EVERY_RATE = upTo(10_001).map((hundredths) => hundredths / 100);

const rulesFor = (wording) =>
  fieldRules({ ...wording, today: '2027-03-20', explain: (error) => error });

const misread = (values, toText, rule) =>
  values.filter((value) => valueSoFar(rule, toText(value)) !== value).map(toText);

const REGIONAL_TAGS = ['es-MX', 'es-AR', 'de-CH', 'de-AT', 'en-IN', 'en-ZA', 'en-DE', 'zh-HK'];

describe.each([
  ...LANGUAGE_CODES.map((language) => [language, {}]),
  ...REGIONAL_TAGS.map((tag) => [tag, phoneSetTo(tag)]),
])('%s reads back', (language, phone) => {
  test.each([12, 24])('every time of day on the %i-hour clock', (hours) => {
    const wording = wordingIn(language, 'JPY', { ...phone, uses24HourClock: hours === 24 });
    expect(misread(EVERY_TIME, wording.write.time, rulesFor(wording).time())).toEqual([]);
  });

  test('every rate', () => {
    const wording = wordingIn(language, 'JPY', phone);
    expect(misread(EVERY_RATE, wording.write.number, rulesFor(wording).percent())).toEqual([]);
  });

  test('distances', () => {
    const wording = wordingIn(language, 'JPY', phone);
    const distances = [0, 0.05, 248.6, 1234, 1234.56, 5000];
    expect(misread(distances, wording.write.number, rulesFor(wording).distance())).toEqual([]);
  });

  test.each([
    ['JPY', 0],
    ['JPY', 2],
    ['EUR', 2],
  ])('any amount in %s at scale %i', (currency, scale) => {
    const wording = wordingIn(language, currency, { ...phone, scale });
    const rule = periodAmount(rulesFor(wording), null);
    const amounts = fc.nat(10 + scale).chain((digits) => fc.integer({ min: 0, max: 10 ** digits }));
    fc.assert(
      fc.property(amounts, (amount) => {
        expect(valueSoFar(rule, wording.write.amount(amount))).toBe(amount);
      }),
      { seed: 1 },
    );
  });
});

test.each([null, undefined])('%p is written as a blank field', (absent) => {
  const { amount, number, time } = wordingIn('en').write;
  expect([amount(absent), number(absent), time(absent)]).toEqual(['', '', '']);
});
