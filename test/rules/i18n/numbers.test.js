import fc from 'fast-check';
import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { phoneSetTo, plain, wordingIn } from './support';

test.each([
  ['en', 'USD', '$12,345.50', '60.8%'],
  ['en', 'JPY', '¥1,234,550', '60.8%'],
  ['de', 'EUR', '12.345,50 €', '60,8 %'],
  ['es', 'EUR', '12.345,50 €', '60,8 %'],
  ['ja', 'JPY', '￥1,234,550', '60.8%'],
  ['ko', 'KRW', '₩1,234,550', '60.8%'],
  ['zh-TW', 'TWD', '$1,234,550', '60.8%'],
])('%s writes %s as %s and a rate as %s', (language, currency, money, rate) => {
  const { format } = wordingIn(language, currency);
  expect(plain(format.money(1_234_550))).toBe(money);
  expect(plain(format.percent(60.8))).toBe(rate);
});

test('cents kept after a switch to yen still show', () => {
  expect(wordingIn('en', 'JPY', { scale: 2 }).format.money(1250)).toBe('¥12.50');
});

test('a figure that cannot be worked out is a dash, and zero is not', () => {
  const { money, percent } = wordingIn('en').format;
  expect([money(null), percent(null), money(0), percent(0)]).toEqual(['—', '—', '¥0', '0%']);
});

test('translating a count creates no Intl.NumberFormat', () => {
  const { t } = wordingIn('en');
  const constructorSpy = jest.spyOn(Intl, 'NumberFormat');
  expect(t('count.trips', { count: 1234 })).toBe('1,234 trips');
  expect(constructorSpy).not.toHaveBeenCalled();
  constructorSpy.mockRestore();
});

describe('short money', () => {
  test.each([
    ['ja', 'JPY', 0, '0'],
    ['ja', 'JPY', 9_800, '9800'],
    ['ja', 'JPY', 60_000, '6万'],
    ['ja', 'JPY', 64_300, '6.4万'],
    ['ja', 'JPY', 64_500, '6.5万'],
    ['ja', 'JPY', 10_000_000, '1000万'],
    ['ja', 'JPY', 120_000_000, '1.2億'],
    ['ko', 'KRW', 253_000, '25.3만'],
    ['ko', 'KRW', 120_000_000, '1.2억'],
    ['zh-TW', 'TWD', 3_450, '3450'],
    ['zh-TW', 'TWD', 64_300, '6.4萬'],
    ['en', 'JPY', 64_300, '64.3k'],
    ['en', 'JPY', 999_499, '999k'],
    ['en', 'JPY', 999_500, '1M'],
    ['en', 'USD', 28_450, '285'],
    ['en', 'USD', 28_445, '284'],
    ['en', 'USD', 99_945, '999'],
    ['en', 'USD', 99_950, '1k'],
    ['en', 'USD', 124_995, '1.2k'],
    ['de', 'EUR', 8_750, '87,5'],
    ['de', 'EUR', 123_450, '1,2k'],
    ['es', 'EUR', 123_450, '1,2k'],
    ['es', 'CLP', 1_500_000, '1,5M'],
  ])('%s, %s: %i is %s', (language, currency, amount, expected) => {
    expect(wordingIn(language, currency).format.shortMoney(amount)).toBe(expected);
  });

  test.each(LANGUAGE_CODES)('takes at most five characters for any shift in %s', (language) => {
    const { shortMoney } = wordingIn(language, 'EUR').format;
    const cents = fc.nat(9).chain((digits) => fc.nat(10 ** digits));
    fc.assert(
      fc.property(cents, (amount) => {
        expect(shortMoney(amount)).toMatch(/^.{1,5}$/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('the phone’s region', () => {
  test.each([
    ['es', 'es-MX', 'MXN', '$12,345.50', '12,345 carreras', '12345.50'],
    ['es', 'es-US', 'USD', '$12,345.50', '12,345 carreras', '12345.50'],
    ['es', 'es-419', 'USD', 'USD 12,345.50', '12,345 carreras', '12345.50'],
    ['es', 'es-ES', 'EUR', '12.345,50 €', '12.345 carreras', '12345,50'],
    ['de', 'de-CH', 'CHF', "CHF 12'345.50", "12'345 Fahrten", '12345.50'],
    ['en', 'en-AU', 'AUD', '$12,345.50', '12,345 trips', '12345.50'],
    ['zh-TW', 'zh-Hant-HK', 'HKD', 'HK$12,345.50', '12,345趟', '12345.50'],
  ])('shapes the numbers of %s on a phone in %s', (language, tag, currency, ...expected) => {
    const { t, format, write } = wordingIn(language, currency, phoneSetTo(tag));
    const written = [
      format.money(1_234_550),
      t('count.trips', { count: 12_345 }),
      write.amount(1_234_550),
    ];
    expect(written.map(plain)).toEqual(expected);
  });

  test('is ignored when the phone is in another language', () => {
    const { format, decimalMark } = wordingIn('es', 'EUR', phoneSetTo('en-US'));
    expect([format.number(12_345.5), decimalMark]).toEqual(['12.345,5', ',']);
  });

  test.each([null, '', 'GLOBAL_ROM'])('is ignored when it is %p', (region) => {
    const { format } = wordingIn('de', 'EUR', { languageTags: ['de'], region });
    expect(format.number(12_345.5)).toBe('12.345,5');
  });
});
