import { aBook, aSearch, aShift } from '../support/records';
import {
  aFullBook,
  entriesOf,
  freezeDate,
  launchWith,
  restart,
  restoreInto,
} from '../support/storedBooks';

freezeDate();

// The full book's automatic search finds amounts from 5,000: three, one in a month unread at launch.
const aMatch = () => aShift('2027-03-19', 5000);
const badgeOf = ({ shown }) => {
  const { lastCount, unseen } = shown.book.savedSearches.at(-1);
  return { lastCount, unseen };
};

let app;
beforeEach(async () => {
  app = await launchWith(aFullBook());
});

test('a run that finds nothing new writes nothing', async () => {
  const before = await entriesOf(app);
  await app.logbook.runAutoSearches();
  expect(await entriesOf(app)).toEqual(before);
});

test('a badge rises with each match, and lasts through restarts until the search is opened', async () => {
  await app.logbook.loadAll();
  await app.logbook.saveShift(aMatch());
  await app.logbook.saveShift(aShift('2027-03-19', 4999));
  await app.logbook.saveShift(aMatch());
  expect(badgeOf(app)).toEqual({ lastCount: 5, unseen: 2 });

  app = await restart(app);
  await app.logbook.runAutoSearches();
  expect(badgeOf(app)).toEqual({ lastCount: 5, unseen: 2 });

  app = await restart(app);
  await app.logbook.markSearchSeen('large');
  expect(badgeOf(await restart(app))).toEqual({ lastCount: 5, unseen: 0 });
});

test('a match saved while months are unread is counted once all are read', async () => {
  await app.logbook.saveShift(aShift('2027-03-18', 1));
  expect(badgeOf(app)).toEqual({ lastCount: 3, unseen: 0 });
  await app.logbook.saveShift(aMatch());
  app = await restart(app);
  await app.logbook.runAutoSearches();
  expect(badgeOf(app)).toEqual({ lastCount: 4, unseen: 1 });
});

test('deleting matches lowers the badge, down to none', async () => {
  await app.logbook.loadAll();
  await app.logbook.saveShift(aMatch());
  await app.logbook.removeShift('night');
  expect(badgeOf(app)).toEqual({ lastCount: 2, unseen: 0 });
});

test('a currency switch changes no count', async () => {
  await app.logbook.switchCurrency('USD');
  expect(badgeOf(app)).toEqual({ lastCount: 3, unseen: 0 });
});

test('a new search counts all the years and raises no badge', async () => {
  await app.logbook.saveSearch({ criteria: { amountMin: 30_000 }, auto: true });
  expect(badgeOf(app)).toEqual({ lastCount: 2, unseen: 0 });
});

test('turning auto on raises no badge', async () => {
  await app.logbook.editSearch('large', { auto: false });
  await app.logbook.saveShift(aMatch());
  app = await restart(app);
  await app.logbook.editSearch('large', { auto: true });
  expect(badgeOf(app)).toEqual({ lastCount: 4, unseen: 0 });
});

test('a restore raises no badge, and undoing it brings back the one that was there', async () => {
  await app.logbook.loadAll();
  await app.logbook.saveShift(aMatch());
  const search = aSearch({}, { auto: true, lastCount: 0, unseen: 7 });
  await restoreInto(app.logbook, aBook({ shifts: [aMatch(), aMatch()], savedSearches: [search] }));
  await app.logbook.runAutoSearches();
  expect(badgeOf(app)).toEqual({ lastCount: 2, unseen: 0 });

  await app.logbook.undoRestore();
  await app.logbook.runAutoSearches();
  expect(badgeOf(app)).toEqual({ lastCount: 4, unseen: 1 });
});
