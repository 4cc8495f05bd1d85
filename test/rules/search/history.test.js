import { withoutTrip, withTrips } from '../../../src/domain/book/edits';
import {
  crowdedOut,
  withAutoSearchesRun,
  withBadgesCleared,
  withNewSearch,
  withoutSearch,
  withSearchEdited,
  withSearchSeen,
} from '../../../src/domain/search/history';
import { aBook, aSearch, aShift, aTrip } from '../../support/records';

const NOW = '2027-03-20T03:00:00.000Z';

describe('the badge', () => {
  const friday = aShift('2027-03-19', 0);
  const [first, second, third] = ['21:00', '23:00', '01:30'].map((time) =>
    aTrip(friday, time, 900),
  );
  const search = aSearch(
    { weekdays: [5], timeFrom: '20:00', timeTo: '02:00' },
    { name: 'Friday nights' },
  );
  const saved = (auto) =>
    withNewSearch(aBook({ shifts: [friday], trips: [first] }), { ...search, auto }, NOW);
  const run = (book) => withAutoSearchesRun(book, NOW);
  const afterRun = (book) => run(book).savedSearches[0];
  const risen = run(withTrips(saved(true), [second, third, aTrip(friday, '19:00', 900)]));

  test('is not raised by saving the search', () => {
    expect(afterRun(saved(true))).toMatchObject({ lastCount: 1, unseen: 0, lastRunAt: NOW });
  });

  test('shows new matches, and lasts through runs that change nothing', () => {
    expect(afterRun(risen)).toMatchObject({ lastCount: 3, unseen: 2 });
    expect(run(risen)).toBe(risen);
  });

  test('falls with a delete, but not below zero', () => {
    expect(afterRun(withoutTrip(risen, third))).toMatchObject({ lastCount: 2, unseen: 1 });
    expect(afterRun(withoutTrip(saved(true), first))).toMatchObject({ lastCount: 0, unseen: 0 });
  });

  test('goes when the search is opened, and not when it is renamed', () => {
    expect(afterRun(withSearchSeen(risen, search.id, NOW)).unseen).toBe(0);
    expect(
      afterRun(withSearchEdited(risen, search.id, { name: 'Late', auto: true }, NOW)),
    ).toMatchObject({ name: 'Late', unseen: 2 });
  });

  test('is not raised while auto is off, nor by turning it on', () => {
    const grown = withTrips(saved(false), [second]);
    expect(afterRun(grown)).toMatchObject({ lastCount: 1, unseen: 0 });
    expect(afterRun(withSearchEdited(grown, search.id, { auto: true }, NOW))).toMatchObject({
      lastCount: 2,
      unseen: 0,
    });
  });

  test.each([{ lastCount: null }, { lastCount: 0, unseen: 4 }])(
    'is not raised by a restore of %j',
    (fields) => {
      const restored = aBook({
        shifts: [friday],
        trips: [first],
        savedSearches: [{ ...search, auto: true, ...fields }],
      });
      expect(afterRun(withBadgesCleared(restored, NOW))).toMatchObject({ lastCount: 1, unseen: 0 });
    },
  );
});

describe('the history of 30', () => {
  const historyOf = (length, special = {}) =>
    aBook({
      savedSearches: Array.from({ length }, (_, index) =>
        aSearch({}, { id: `${index}`, name: 'Kept', ...special[index] }),
      ),
    });
  const idsIn = (searches) => searches.map(({ id }) => id);

  test('has room for a thirtieth, also after a delete', () => {
    expect(crowdedOut(historyOf(29).savedSearches)).toEqual([]);
    expect(crowdedOut(withoutSearch(historyOf(30), '7').savedSearches)).toEqual([]);
  });

  test.each([
    ['the oldest unnamed', { 4: { name: '' }, 9: { name: '' } }, '4'],
    [
      'an automatic one last among the unnamed',
      { 4: { name: '', auto: true }, 9: { name: '' } },
      '9',
    ],
    ['an unnamed automatic one before any named', { 4: { name: '', auto: true } }, '4'],
    ['the oldest that is not automatic when all are named', { 0: { auto: true } }, '1'],
  ])('lets go of %s', (_, special, leaving) => {
    const book = historyOf(30, special);
    const staying = idsIn(book.savedSearches).filter((id) => id !== leaving);
    expect(idsIn(crowdedOut(book.savedSearches))).toEqual([leaving]);
    expect(idsIn(withNewSearch(book, aSearch({}, { id: 'new' }), NOW).savedSearches)).toEqual([
      ...staying,
      'new',
    ]);
  });
});
