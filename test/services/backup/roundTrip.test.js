import fc from 'fast-check';
import JSZip from 'jszip';
import { EXPENSE_CATEGORIES, FARE_SOURCES } from '../../../src/constants/choices';
import { CURRENCY_CODES } from '../../../src/constants/currencies';
import { countTo } from '../../../src/domain/lists';
import { aBook, anExpense, aSearch, aShift, aTrip } from '../../support/records';
import {
  BACKED_UP_AT,
  launchWith,
  listsOf,
  recordsOf,
  restart,
  restoreInto,
} from '../../support/storedBooks';
import { backUp, plainFiles, readBytes, zipOf } from './backupFiles';

const AWKWARD = [
  '🚕',
  '👨‍👩‍👧',
  '𠮷',
  '𩸽',
  '葛\u{E0100}',
  '"',
  '\\',
  '\n',
  '\0',
  '\u2028',
  '\uFEFF',
  '\uD83D',
];
const text = fc.string({
  unit: fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 2 })),
});
const amount = fc.nat(1_000_000_000);
const percent = fc.nat(10_000).map((hundredths) => hundredths / 100);
const moment = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = moment.map((iso) => iso.slice(0, 10));
const time = moment.map((iso) => iso.slice(11, 16));
const few = (shape) => fc.array(fc.record(shape), { maxLength: 4 });
const optional = (shape) =>
  Object.fromEntries(Object.entries(shape).map(([name, value]) => [name, fc.option(value)]));
const fareSource = fc.constantFrom(...FARE_SOURCES);

const payTerms = optional({
  commissionRate: percent,
  payRule: fc.record({
    taxPercent: percent,
    basePercent: percent,
    fixed: amount,
    perShift: fc.integer(),
    mode: fc.constantFrom('marginal', 'whole'),
    tiers: few({ from: amount, rate: percent }),
  }),
});

const anyBook = fc
  .record({
    shifts: few({
      date,
      revenue: amount,
      dispatchCount: fc.nat(200),
      notes: text,
      details: few({ key: text, value: text }),
      ...optional({
        startTime: time,
        endTime: time,
        tips: amount,
        breakMinutes: fc.nat(1440),
        tripCount: fc.nat(500),
        distance: percent,
        occupiedDistance: percent,
      }),
      trips: few({
        pickupTime: time,
        pickupPlace: text,
        dropoffPlace: text,
        fareSource,
        fare: amount,
        passengers: fc.option(fc.nat(20)),
        note: text,
      }),
    }),
    expenses: few({ date, amount, category: fc.constantFrom(...EXPENSE_CATEGORIES), note: text }),
    dayPlans: fc.uniqueArray(
      fc.record({ date, kind: fc.constantFrom('work', 'off'), rest: fc.boolean() }),
      { selector: (plan) => plan.date },
    ),
    savedSearches: few({
      name: text,
      criteria: fc.record(
        optional({
          text,
          amountMin: amount,
          amountMax: amount,
          weekdays: fc.uniqueArray(fc.nat(6)),
          timeFrom: time,
          timeTo: time,
          pickupPlace: text,
          fareSource,
          dateFrom: date,
          dateTo: date,
        }),
      ),
    }),
    settings: fc.record({
      currency: fc.constantFrom(...CURRENCY_CODES),
      periodStartDay: fc.integer({ min: 1, max: 28 }),
      goalPerPeriod: amount,
      ...payTerms,
      pastGoals: few({ until: date, goalPerPeriod: amount }),
      pastPay: few({ until: date, ...payTerms }),
      rota: fc.option(
        fc.record({
          anchor: date,
          cycle: fc.array(fc.constantFrom('work', 'rest', 'off'), { minLength: 1 }),
        }),
      ),
      lastBackupAt: fc.constant(BACKED_UP_AT),
    }),
  })
  .map((given) => {
    const shifts = given.shifts.map((fields) => aShift(fields.date, 0, fields));
    return aBook({
      ...given,
      shifts,
      trips: shifts.flatMap((shift) => shift.trips.map((fields) => aTrip(shift, '', 0, fields))),
      expenses: given.expenses.map((fields) => anExpense('', 0, fields)),
      savedSearches: given.savedSearches.map((fields) => aSearch({}, fields)),
    });
  });

/** About 1.5 MB, so that the zip's chunks end inside characters of every length. */
const aLongBook = () =>
  aBook({
    shifts: countTo(1200).map((number) =>
      aShift(`${1990 + (number % 36)}-05-01`, number, {
        notes: `${number ** 3}${'🚕𠮷雨é'.repeat(80)}`,
      }),
    ),
  });

afterEach(() => jest.restoreAllMocks());

test('anything that can be saved survives a backup, a restore and a restart', () =>
  fc.assert(
    fc.asyncProperty(anyBook, async (book) => {
      const app = await launchWith(aBook());
      await app.logbook.restore(await readBytes(await backUp(book)));
      expect(await recordsOf(await restart(app))).toEqual(listsOf(book));
    }),
    { seed: 6, numRuns: 100 },
  ));

test('emoji and rare kanji survive in a large file', async () => {
  const book = aLongBook();
  expect((await readBytes(await backUp(book))).book).toEqual(book);
});

test('the zip holds a manifest with the counts, and the data as flat lists', async () => {
  const shifts = [aShift('2027-02-01', 1), aShift('2027-03-01', 2)];
  const book = aBook({ shifts });
  const zip = await JSZip.loadAsync(await backUp(book), { checkCRC32: true });
  const jsonIn = async (name) => JSON.parse(await zip.file(name).async('string'));

  expect(Object.keys(zip.files)).toEqual(['manifest.json', 'data.json']);
  expect(await jsonIn('manifest.json')).toEqual({
    schemaVersion: 1,
    createdAt: BACKED_UP_AT,
    counts: { shifts: 2, trips: 0, dayPlans: 0, savedSearches: 0 },
  });
  expect(await jsonIn('data.json')).toEqual({
    amountScale: 0,
    settings: book.settings,
    shifts,
    trips: [],
    dayPlans: [],
    savedSearches: [],
    expenses: [],
  });
});

describe('on a slow phone', () => {
  async function progressOf(job) {
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
    const fractions = [];
    await job((fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    return fractions;
  }

  test.each([
    ['backing up', (book, onProgress) => backUp(book, { onProgress })],
    ['checking a backup', async (book, onProgress) => readBytes(await backUp(book), onProgress)],
    [
      'restoring',
      async (book, onProgress) =>
        restoreInto((await launchWith(aBook())).logbook, book, onProgress),
    ],
  ])('%s shows progress that moves from start to end', async (_name, job) => {
    const fractions = await progressOf((onProgress) => job(aLongBook(), onProgress));
    expect(new Set(fractions).size).toBeGreaterThan(20);
    expect(fractions[0]).toBeLessThanOrEqual(0.5);
    expect(fractions.at(-1)).toBeGreaterThan(0.9);
    expect(fractions.at(-1)).toBeLessThanOrEqual(1);
  });

  test('progress does not run backwards when the manifest comes last', async () => {
    const zip = await zipOf(Object.fromEntries(Object.entries(plainFiles()).reverse()));
    expect(await progressOf((onProgress) => readBytes(zip, onProgress))).not.toEqual([]);
  });
});
