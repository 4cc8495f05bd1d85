import { emptyBook } from '../../domain/book/book';
import { isWithin } from '../../domain/dates';
import { createCommitter } from './committer';
import { loadForHome, loadParts, monthOfPart } from './loading';
import { changedParts } from './parts';
import { recoverParts } from './recovery';
import {
  damagedKeys,
  emptyEdition,
  emptyIndex,
  INDEX_COPY_KEY,
  INDEX_KEY,
  liveKeys,
  readIndex,
  withEdition,
} from './storeIndex';

/**
 * The book on top of load/save/remove. Reads and commits run one at a time, and `notify` hears of
 * a change only after it is stored. `defaults` gives { language, currency, today }.
 */
export function createStore({ storage, defaults, notify, onMonthLoaded }) {
  const commit = createCommitter(storage);
  let queue = Promise.resolve();
  let held = null;
  let hasMetTrouble = false;

  function enqueue(job) {
    const result = queue.then(job);
    // The caller need not wait for old slots to go, and any that stay are spare.
    queue = result.then((outcome) => outcome?.tidy?.()).catch(() => {});
    return result;
  }

  const publish = () =>
    notify({
      type: 'bookChanged',
      book: held.book,
      pendingMonths: held.pending.map(monthOfPart),
      damaged: held.index.current.damaged,
      lastRestore: held.index.replaced,
    });

  async function load(wanted) {
    held = await loadParts(storage, held, wanted);
  }

  async function store(book, { draft = held.index, before = held.book, ...options } = {}) {
    const outcome = await commit({
      index: held.index,
      draft: withEdition(draft, { scale: book.scale, currency: book.settings.currency }),
      parts: changedParts(before, book),
      ...options,
    });
    held = { ...held, index: outcome.index, book };
    publish();
    return outcome;
  }

  async function openIndex(index) {
    held = await loadForHome(storage, index, defaults());
    publish();
  }

  const open = () =>
    enqueue(async () => {
      const { index, problem } = await readIndex(storage, INDEX_KEY);
      if (index) return openIndex(index);

      // After a failed read, iOS gives null for the same key. That is no fresh install.
      const copy = await readIndex(storage, INDEX_COPY_KEY);
      hasMetTrouble ||= problem !== 'absent' || copy.problem !== 'absent';
      if (!hasMetTrouble) return openIndex(emptyIndex(emptyBook(defaults())));

      const trouble = copy.index ? 'repairable' : 'unreadable';
      return notify({ type: 'openFailed', trouble: problem === 'newer' ? 'newer' : trouble });
    });

  /** Opens from the index's copy or, lacking one, starts again in slots that were never used. */
  const repair = () =>
    enqueue(async () => {
      const unusedSlot = Date.now();
      const bytes = await storage.load(INDEX_KEY).catch(() => null);
      if (bytes) await storage.save(`${INDEX_KEY}.${unusedSlot}`, bytes);

      const { index = emptyIndex(emptyBook(defaults()), unusedSlot) } = await readIndex(
        storage,
        INDEX_COPY_KEY,
      );
      const outcome = await commit({ index, draft: index, parts: [] });
      await openIndex(index);
      return outcome;
    });

  /** Reads the rest a month at a time, newest first, letting saves go in between. */
  async function loadAll() {
    while (held.pending.length) {
      await enqueue(async () => {
        const month = held.pending.map(monthOfPart).sort().at(-1);
        if (!month) return;
        await load((part) => monthOfPart(part) === month);
        onMonthLoaded(held.book, month);
        if (!held.pending.length) publish();
      });
    }
    return enqueue(() => ({ book: held.book, damaged: held.index.current.damaged }));
  }

  const loadMonths = (months) =>
    enqueue(async () => {
      await load((part) => isWithin(monthOfPart(part), months));
      publish();
    });

  /** Commits `edit(book)`. An edit that touches an unread month runs again once that is read. */
  const change = (edit, onProgress) =>
    enqueue(async function attempt() {
      const book = edit(held.book);
      if (book === held.book) return null;

      const months = changedParts(held.book, book).map(([part]) => monthOfPart(part));
      const isTouched = (part) => months.includes(monthOfPart(part));
      if (!held.pending.some(isTouched)) return store(book, { onProgress });
      await load(isTouched);
      return attempt();
    });

  const whenLoaded =
    (job) =>
    async (...args) => {
      await loadAll();
      return enqueue(() => job(...args));
    };

  /** The book being replaced keeps its slots, until the next restore. */
  const replace = whenLoaded((book, at, onProgress) => {
    const { current, replaced, kept } = held.index;
    const isBlank = !liveKeys(current).length && !current.damaged.length;
    const draft = {
      ...held.index,
      current: emptyEdition(book),
      replaced: isBlank ? null : { edition: current, at, undone: false },
      kept: replaced ? [...kept, ...damagedKeys(replaced.edition)] : kept,
    };
    const obsoleteKeys = replaced ? liveKeys(replaced.edition) : [];
    return store(book, { draft, before: {}, obsoleteKeys, onProgress });
  });

  /** Swaps the two editions, so that undoing a restore can itself be undone. */
  const swapEditions = () =>
    enqueue(async () => {
      const { current, replaced } = held.index;
      const draft = {
        ...held.index,
        current: replaced.edition,
        replaced: { ...replaced, edition: current, undone: !replaced.undone },
      };
      const outcome = await commit({ index: held.index, draft, parts: [] });
      await openIndex(outcome.index);
      return outcome;
    });

  /** Resolves to whether everything came back. */
  const retryDamaged = async () => {
    await whenLoaded(async () => {
      const { damaged } = held.index.current;
      const { book, recovered } = await recoverParts(storage, held.book, damaged);
      const remaining = damaged.filter((entry) => !recovered.includes(entry));
      return store(book, {
        draft: withEdition(held.index, { damaged: remaining }),
        obsoleteKeys: damagedKeys({ damaged: recovered }),
      });
    })();
    return held.index.current.damaged.length === 0;
  };

  const dismissDamage = (parts) =>
    enqueue(() => {
      const damaged = held.index.current.damaged.map((entry) =>
        parts.includes(entry.part) ? { ...entry, dismissed: true } : entry,
      );
      return store(held.book, { draft: withEdition(held.index, { damaged }) });
    });

  return {
    open,
    repair,
    loadAll,
    loadMonths,
    change,
    replace,
    swapEditions,
    retryDamaged,
    dismissDamage,
  };
}
