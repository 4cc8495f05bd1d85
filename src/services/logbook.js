import { v4 as newId } from 'uuid';
import {
  endOlderRunningShifts,
  withExpense,
  withLoggedShift,
  withoutExpense,
  withoutIdleShift,
  withoutShift,
  withoutTrip,
  withSettings,
  withShift,
  withTrips,
} from '../domain/book/edits';
import { findById, getTripsByShiftId, runningShiftOf } from '../domain/book/lookups';
import { reinstate } from '../domain/book/reinstate';
import { withCurrency } from '../domain/book/scale';
import { dateOf } from '../domain/dates';
import { NONE, toggled } from '../domain/lists';
import { markOn, withDayPainted, withMarks } from '../domain/plans';
import { rotaMarks } from '../domain/rota';
import {
  withAutoSearchesRun,
  withBadgesCleared,
  withNewSearch,
  withoutSearch,
  withSearchEdited,
  withSearchSeen,
} from '../domain/search/history';
import { countInMonth, entriesOfMonth } from '../domain/search/matching';
import { talliesOfMonth } from '../domain/statistics';
import { placeUses } from '../domain/suggestions';
import { changedTerms } from '../domain/terms';
import { timeOf } from '../domain/times';
import { createStore } from './store/createStore';

const instant = () => new Date().toISOString();

// Done as each month arrives, so that no later tap has to go through all the years at once.
function fillCaches(book, month) {
  talliesOfMonth(book, month);
  entriesOfMonth(book, month);
  placeUses(book.trips[month] ?? NONE);
  for (const search of book.savedSearches) {
    if (search.auto) countInMonth(book, month, search.criteria);
  }
}

/**
 * Everything a driver can do to the book. Each action is one commit, and rejects if that fails.
 * An action that can be undone resolves to the function that undoes it.
 */
export function createLogbook({ storage, preferences, notify }) {
  const store = createStore({
    storage,
    defaults: () => ({ ...preferences, today: dateOf(new Date()) }),
    onMonthLoaded: fillCaches,
    // Counts over part of the history would be wrong, so automatic searches wait for all of it.
    finishWhole: (book) => withAutoSearchesRun(book, instant()),
    notify,
  });

  const { change, changeWhole } = store;

  function restoreRecords(removedEntries) {
    const hasRunningShift = removedEntries.some(({ value }) =>
      value.some((record) => record.running),
    );
    return changeWhole((book) => {
      const targetBook = hasRunningShift ? withoutIdleShift(book) : book;
      return endOlderRunningShifts(reinstate(targetBook, removedEntries));
    });
  }

  /**
   * `heldFrom(book)` lists what `edit` removes. It looks in the book, because the caller's copy of
   * a record may be out of date or at another scale, and the record may be gone already.
   */
  async function remove(heldFrom, edit) {
    let held;
    await change((book) => {
      held = heldFrom(book).map((entry) => ({
        ...entry,
        value: entry.value.filter(Boolean),
        scale: book.scale,
      }));
      return edit(book);
    });
    return () => restoreRecords(held);
  }

  return {
    open: store.open,
    repair: store.repair,
    loadAll: store.loadAll,
    loadMonths: store.loadMonths,
    retryDamaged: store.retryDamaged,
    dismissDamage: store.dismissDamage,
    undoRestore: store.swapEditions,

    saveShift: (fields, newTrips = NONE) =>
      change((book) => {
        const { running: _ended, ...stored } = findById(book.shifts, fields.id) ?? {};
        const now = instant();
        const shift = { createdAt: now, ...stored, ...fields, updatedAt: now };
        return withLoggedShift(book, shift, newTrips);
      }),

    startShift() {
      const now = new Date();
      const shift = {
        id: newId(),
        date: dateOf(now),
        startTime: timeOf(now),
        revenue: 0,
        dispatchCount: 0,
        createdAt: now.toISOString(),
        updatedAt: now.toISOString(),
        running: true,
      };
      return change((book) => (runningShiftOf(book) ? book : withShift(book, shift)));
    },

    removeShift: (id) =>
      remove(
        (book) => [
          { collection: 'shifts', value: [findById(book.shifts, id)] },
          { collection: 'trips', value: getTripsByShiftId(book, id) },
        ],
        (book) => withoutShift(book, id),
      ),

    saveTrip: (trip) => change((book) => withTrips(book, [trip])),
    removeTrip: (trip) =>
      remove(
        (book) => {
          const trips = getTripsByShiftId(book, trip.shiftId);
          const index = trips.findIndex(({ id }) => id === trip.id);
          return [{ collection: 'trips', value: [trips[index]], index }];
        },
        (book) => withoutTrip(book, trip),
      ),

    putBackTrip: (trip, scale) => restoreRecords([{ collection: 'trips', value: [trip], scale }]),

    saveExpense: (expense) => change((book) => withExpense(book, expense)),
    removeExpense: (expense) =>
      remove(
        (book) => [{ collection: 'expenses', value: [findById(book.expenses, expense.id)] }],
        (book) => withoutExpense(book, expense.id),
      ),

    markDays: (marks) => change((book) => withMarks(book, marks)),
    paintDay: (date, mark) =>
      change((book) => withDayPainted(book, date, mark, dateOf(new Date()))),

    async fillRota(rota, range) {
      let undo;
      await changeWhole((book) => {
        const marks = rotaMarks(book, rota, range);
        const before = Object.keys(marks).map((date) => [date, markOn(book, date)]);
        undo = (later) =>
          withSettings(withMarks(later, Object.fromEntries(before)), { rota: book.settings.rota });
        return withSettings(withMarks(book, marks), { rota });
      });
      return () => change(undo);
    },

    changeSettings: (changes) => change((book) => withSettings(book, changes)),
    toggleTracked: (name) =>
      change((book) => withSettings(book, { tracked: toggled(book.settings.tracked, name) })),
    changeTerms: (changes, reach, today) =>
      change((book) => withSettings(book, changedTerms(book.settings, changes, reach, today))),
    switchCurrency: (currency, onProgress) =>
      changeWhole((book) => withCurrency(book, currency), onProgress),
    recordBackup: () => change((book) => withSettings(book, { lastBackupAt: instant() })),
    postponeBackup: () => change((book) => withSettings(book, { backupNudgedAt: instant() })),

    saveSearch: (search) =>
      changeWhole((book) => withNewSearch(book, { id: newId(), ...search }, instant())),
    editSearch: (id, changes) =>
      changeWhole((book) => withSearchEdited(book, id, changes, instant())),
    markSearchSeen: (id) => changeWhole((book) => withSearchSeen(book, id, instant())),
    removeSearch: (search) =>
      remove(
        ({ savedSearches }) => {
          const index = savedSearches.findIndex(({ id }) => id === search.id);
          return [{ collection: 'savedSearches', value: [savedSearches[index]], index }];
        },
        (book) => withoutSearch(book, search.id),
      ),
    runAutoSearches: () => changeWhole((book) => book),

    /** The file being restored was evidently stored, so it counts as the last backup. */
    async restore({ book, createdAt }, onProgress) {
      const { safetyAcknowledged } = (await store.loadAll()).book.settings;
      const restored = withSettings(book, { safetyAcknowledged, lastBackupAt: createdAt });
      await store.replace(withBadgesCleared(restored, instant()), instant(), onProgress);
    },
  };
}
