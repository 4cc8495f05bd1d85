// The real logbook on the in-memory storage, for tests of the data layer.
import { bookFromLists } from '../../src/domain/book/book';
import { createLogbook } from '../../src/services/logbook';
import everyField from '../services/format1/records.json';
import { createMemoryStorage } from './memoryStorage';
import { aShift } from './records';

export const BACKED_UP_AT = '2027-03-01T00:00:00.000Z';

/** Noon on 20 March 2027. Timers still run. */
export const freezeDate = () =>
  jest.useFakeTimers({
    now: new Date(2027, 2, 20, 12),
    doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask', 'performance'],
  });

/** The storage answers in microtasks, so all that was queued is done after this. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));

/** A launch up to Home, with older months unread. `shown` is what the screens were last told. */
export async function launch(entries = [], { phone, faultAt } = {}) {
  const storage = Object.assign(createMemoryStorage(entries, { phone }), { faultAt });
  const app = { storage };
  app.logbook = createLogbook({
    storage,
    preferences: { language: 'en', currency: 'JPY' },
    notify(event) {
      app.shown = event;
    },
  });
  await app.logbook.open();
  return app;
}

export async function entriesOf(app) {
  await idle();
  return new Map(app.storage.entries);
}

export const restart = async (app, options) => launch(await entriesOf(app), options);

export const restoreInto = (logbook, book, onProgress) =>
  logbook.restore({ book, createdAt: BACKED_UP_AT }, onProgress);

/** What a phone that holds this book has stored. */
export async function entriesFor(book) {
  const app = await launch();
  await restoreInto(app.logbook, book);
  await app.logbook.changeSettings(book.settings);
  return entriesOf(app);
}

export const launchWith = async (book, options) => launch(await entriesFor(book), options);

const byId = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** A book as flat lists in a fixed order, for comparing. */
export const listsOf = (book) => ({
  ...book,
  shifts: byId(Object.values(book.shifts).flat()),
  trips: byId(Object.values(book.trips).flat()),
  expenses: byId(Object.values(book.expenses).flat()),
});

export const recordsOf = async (app) => listsOf((await app.logbook.loadAll()).book);

export const keyOfPart = (entries, part) =>
  `${part}.${JSON.parse(entries.get('index')).current.live[part]}`;

export const failingReads =
  (...keys) =>
  ({ method, key }) =>
    method === 'load' && keys.includes(key) && 'failBefore';

/** Every field in use, and enough months that January 2025 is not read at launch. */
export function aFullBook() {
  const months = ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12', '2027-01', '2027-02'];
  const quietShifts = months.map((month) => aShift(`${month}-05`, 4000, { id: `quiet-${month}` }));
  return bookFromLists({
    ...everyField,
    shifts: [...everyField.shifts, ...quietShifts],
    savedSearches: everyField.savedSearches.map((search) => ({ ...search, unseen: 0 })),
  });
}

/** One record of the full book. */
export const recordNamed = (name) =>
  Object.values(everyField)
    .flat()
    .find(({ id }) => id === name);
