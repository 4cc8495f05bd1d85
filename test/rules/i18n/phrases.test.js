import { Refusal } from '../../../src/domain/Refusal';
import { NO_CRITERIA } from '../../../src/domain/search/matching';
import { fileName } from '../../../src/i18n/fileName';
import {
  countsInWords,
  criteriaInWords,
  earningsInWords,
  efficiencyInWords,
  failureInWords,
  filtersInWords,
  partsInWords,
  resultInWords,
  routeOf,
  searchTitle,
} from '../../../src/i18n/phrases';
import { aSearch, aShift, aTrip } from '../../support/records';
import { plain, wordingIn } from './support';

const english = wordingIn('en');

describe('a spoken result', () => {
  const shift = aShift('2027-03-19', 64_300);
  const ride = (pickupPlace, dropoffPlace) => ({
    shift,
    trip: aTrip(shift, '23:40', 2400, { pickupPlace, dropoffPlace }),
  });

  test.each([
    ['en', 'USD', 'On Friday, March 19, 2027 at 11:40 PM, a trip from A to B for $24.00.'],
    ['de', 'EUR', 'Am Freitag, 19. März 2027 um 23:40 eine Fahrt von A bis B für 24,00 €.'],
    [
      'es',
      'EUR',
      'El viernes 19 de marzo de 2027, 23:40, una carrera desde A hasta B por 24,00 €.',
    ],
    ['ja', 'JPY', '2027年3月19日金曜日、23:40、AからBまでの営業、運賃は￥2,400です。'],
    ['ko', 'KRW', '2027년 3월 19일 금요일 오후 11:40, A에서 B까지 운행, 요금은 ₩2,400입니다.'],
    ['zh-TW', 'TWD', '2027年3月19日星期五，下午11:40從A到B，車資$2,400。'],
  ])('is a whole sentence in %s', (language, currency, expected) => {
    expect(plain(resultInWords(wordingIn(language, currency), ride('A', 'B')))).toBe(expected);
  });

  test('gives a shift’s revenue', () => {
    expect(resultInWords(english, { shift })).toBe(
      'The shift on Friday, March 19, 2027 took ¥64,300.',
    );
  });

  test.each([
    ['', '', 'a trip'],
    ['Ginza', '', 'a trip from Ginza'],
    ['', 'Haneda', 'a trip to Haneda'],
    ['B&B <Inn>', "$& $' $t(app.name)", "a trip from B&B <Inn> to $& $' $t(app.name)"],
  ])('names the places %p and %p as they were typed', (from, to, expected) => {
    expect(resultInWords(english, ride(from, to))).toBe(
      `On Friday, March 19, 2027 at 11:40 PM, ${expected} for ¥2,400.`,
    );
  });
});

describe('filter labels', () => {
  const fridayNights = {
    ...NO_CRITERIA,
    weekdays: [5, 6],
    timeFrom: '20:00',
    timeTo: '02:00',
    amountMin: 3000,
    fareSource: 'hail',
  };

  test.each([
    ['en', 'USD', 'Fri, Sat · 8:00 PM – 2:00 AM · From $30.00 · Hail'],
    ['de', 'EUR', 'Fr., Sa. · 20:00 – 02:00 · Ab 30,00 € · Einsteiger'],
    ['es', 'EUR', 'vie, sáb · 20:00 – 02:00 · Desde 30,00 € · Calle'],
    ['ja', 'JPY', '金、土 · 20:00〜02:00 · ￥3,000から · 流し'],
    ['ko', 'KRW', '금, 토 · 오후 8:00 ~ 오전 2:00 · ₩3,000부터 · 배회'],
    ['zh-TW', 'TWD', '週五、週六 · 下午8:00～上午2:00 · $3,000起 · 路招'],
  ])('describe a search in %s', (language, currency, expected) => {
    expect(plain(criteriaInWords(wordingIn(language, currency), fridayNights))).toBe(expected);
  });

  test.each([
    [{ amountMax: 0 }, 'Up to ¥0', ['amountMin', 'amountMax']],
    [{ timeFrom: '00:00' }, 'From 12:00 AM', ['timeFrom', 'timeTo']],
    [{ dateTo: '2027-03-16' }, 'Up to Mar 16, 2027', ['dateFrom', 'dateTo']],
    [{ weekdays: [0] }, 'Sun', ['weekdays']],
    [{ pickupPlace: 'Ginza' }, 'Pickup: Ginza', ['pickupPlace']],
  ])('give %j as %p, with the fields to clear', (filter, label, fields) => {
    expect(filtersInWords(english, { ...NO_CRITERIA, ...filter })).toEqual([{ label, fields }]);
  });

  test('title a saved search that has no name', () => {
    const rain = { ...NO_CRITERIA, text: ' rain ', weekdays: [5] };
    expect(searchTitle(english, aSearch(rain))).toBe('rain · Fri');
    expect(searchTitle(english, aSearch(rain, { name: 'Wet Fridays' }))).toBe('Wet Fridays');
    expect(searchTitle(english, aSearch(NO_CRITERIA))).toBe('All records');
  });
});

describe('a failure', () => {
  test.each([
    ['en', 'Too much to store (over 1 MB): trips of March 2027.'],
    ['de', 'Zu groß zum Speichern (über 1 MB): Fahrten im März 2027.'],
    ['es', 'Demasiado para guardar (más de 1 MB): carreras de marzo de 2027.'],
    ['ja', '2027年3月の営業明細が保存できる量（1MB）を超えています。'],
    ['ko', '저장 한도(1MB)를 넘었습니다: 2027년 3월 운행.'],
    ['zh-TW', '2027年3月的載客明細超過儲存上限（1MB）'],
  ])('names the part that was refused in %s', (language, expected) => {
    const refusal = new Refusal('partTooLarge', { part: 'trips.2027-03' });
    expect(failureInWords(wordingIn(language), refusal)).toContain(expected);
  });

  test('gives a refusal’s values, zero included', () => {
    const refusal = new Refusal('wrongCount', { field: 'trips', listed: 3, found: 0 });
    expect(failureInWords(english, refusal, 'Try again.')).toBe(
      'Its manifest lists 3 in trips, but it holds 0.',
    );
  });

  test('of the system gives the advice, then the system’s words', () => {
    expect(failureInWords(english, new Error('disk full'), 'Try again.')).toBe(
      'Try again.\n(disk full)',
    );
  });

  test('lists each damaged part once', () => {
    const parts = ['settings', 'shifts.2027-03', 'shifts.2027-03'];
    expect(partsInWords(english, parts)).toBe('settings, shifts of March 2027');
    expect(partsInWords(wordingIn('ja'), parts)).toBe('設定、2027年3月の乗務');
  });
});

test('shifts and trips are counted apart', () => {
  expect(countsInWords(english, { shifts: 6, trips: 15 })).toBe('6 shifts · 15 trips');
});

test.each([
  ['Ginza', 'Haneda', 'Ginza → Haneda'],
  ['Ginza', '', 'Ginza'],
  ['', 'Haneda', '→ Haneda'],
  ['', '', ''],
])('the route from %p to %p reads %p', (pickupPlace, dropoffPlace, expected) => {
  expect(routeOf({ pickupPlace, dropoffPlace })).toBe(expected);
});

test.each([
  [900, '-¥900'],
  [0, '¥0'],
])('earnings show expenses of %i as %s, and leave out what does not apply', (expenses, value) => {
  expect(earningsInWords(english, { revenue: 40_000, pay: null, tips: null, expenses })).toEqual([
    { label: 'Revenue', value: '¥40,000' },
    { label: 'Expenses', value },
  ]);
});

test('efficiency names the distance unit, and writes the occupied ratio as a percentage', () => {
  expect(efficiencyInWords(english, { perDistance: 250, occupiedPercent: 47.5 }, 'mi')).toEqual([
    { label: 'Revenue per mi', value: '¥250' },
    { label: 'Occupied ratio', value: '47.5%' },
  ]);
});

test.each([
  [['Registro de trabajo', '2027-03-16'], 'Rooflamp_Registro-de-trabajo_2027-03-16.pdf'],
  [['每班營收', '2027/3/16'], 'Rooflamp_每班營收_2027-3-16.pdf'],
])('a file about %j is named %s', (parts, expected) => {
  expect(fileName(parts, 'pdf')).toBe(expected);
});
