import { emptyBook } from '../../domain/book/book';
import { touchesMonth } from '../../domain/dates';
import { createCommitter } from './committer';
import { createIndexFinder } from './indexFinder';
import { loadForHome, loadParts, monthOfPart } from './loading';
import { changedParts } from './parts';
import { recoverParts } from './recovery';
import { damagedKeys, emptyEdition, emptyIndex, liveKeys, withEdition } from './storeIndex';

/**
 * The book on top of load/save/remove. Reads and commits run one at a time, and `notify` hears of
 * a change only after it is stored. `defaults` gives { language, currency, today }.
 * `finishWhole` has the last word on each edited book, once every month has been read.
 */
export function createStore({
  storage,
  defaults,
  notify,
  onMonthLoaded,
  finishWhole = (book) => book,
}) {
  const committer = createCommitter(storage);
  const finder = createIndexFinder(storage);
  let queue = Promise.resolve();
  let held = null;
  let tidy = null;

  function tidyUp() {
    const job = tidy;
    tidy = null;
    return job?.();
  }

  async function commit(change) {
    const outcome = await committer(change);
    tidy = outcome.tidy;
    return outcome.index;
  }

  function enqueue(job) {
    const result = queue.then(job);
    // The caller need not wait for old slots to go, and any that stay are spare.
    queue = result.finally(tidyUp).catch(() => {});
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
    if (!held.pending.some(wanted)) return;
    held = await loadParts(storage, held, wanted);
    publish();
  }

  async function store(book, { draft = held.index, before = held.book, ...options } = {}) {
    const index = await commit({
      index: held.index,
      draft: withEdition(draft, { scale: book.scale, currency: book.settings.currency }),
      parts: changedParts(before, book),
      ...options,
    });
    held = { ...held, index, book };
    publish();
  }

  async function openIndex(index) {
    held = await loadForHome(storage, index, defaults());
    publish();
  }

  function openFound({ index = emptyIndex(emptyBook(defaults())), trouble }) {
    return trouble ? notify({ type: 'openFailed', trouble }) : openIndex(index);
  }

  const open = () => enqueue(async () => openFound(await finder.find()));

  /** Opens from the index's copy or, lacking one, starts again in slots that were never used. */
  const repair = () =>
    enqueue(async () => {
      const found = await finder.find();
      if (!found.trouble || found.trouble === 'newer') return openFound(found);

      const unusedSlot = Date.now();
      await finder.keepDamagedBytes(unusedSlot);
      const index = found.index ?? emptyIndex(emptyBook(defaults()), unusedSlot);
      await commit({ index, draft: index, parts: [] });
      await openIndex(index);
    });

  /** Resolves to whether any month is still unread. */
  async function loadNewestMonth() {
    const month = held.pending.map(monthOfPart).sort().at(-1);
    if (!month) return false;
    held = await loadParts(storage, held, (part) => monthOfPart(part) === month);
    onMonthLoaded(held.book, month);
    if (!held.pending.length) publish();
    return held.pending.length > 0;
  }

  /** Makes a job wait for the rest, which is read a month at a time with saves in between. */
  const whenLoaded =
    (job) =>
    async (...args) => {
      while (await enqueue(loadNewestMonth));
      return enqueue(async () => {
        // A restore that was undone meanwhile has left months to read again.
        await load(() => true);
        return job(...args);
      });
    };

  const loadAll = whenLoaded(() => ({ book: held.book, damaged: held.index.current.damaged }));

  const loadMonths = (range) =>
    enqueue(async () => {
      held = await loadParts(storage, held, (part) => touchesMonth(range, monthOfPart(part)));
      publish();
    });

  /** An edit that touches an unread month runs again once that is read. */
  async function storeEdit(edit, onProgress) {
    const book = edit(held.book);
    const months = changedParts(held.book, book).map(([part]) => monthOfPart(part));
    const isTouched = (part) => months.includes(monthOfPart(part));
    if (held.pending.some(isTouched)) {
      await load(isTouched);
      return storeEdit(edit, onProgress);
    }

    const finished = held.pending.length ? book : finishWhole(book);
    return finished === held.book ? null : store(finished, { onProgress });
  }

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
      await openIndex(await commit({ index: held.index, draft, parts: [] }));
    });

  /** Resolves to whether everything came back. */
  const retryDamaged = async () => {
    await whenLoaded(async () => {
      const { damaged } = held.index.current;
      const { book, recovered, partiallyRecovered } = await recoverParts(
        storage,
        held.book,
        damaged,
        defaults(),
      );
      const remaining = damaged.filter(
        (entry) => !recovered.includes(entry) && !partiallyRecovered.includes(entry),
      );
      const kept = [...held.index.kept, ...damagedKeys({ damaged: partiallyRecovered })];
      return store(finishWhole(book), {
        draft: withEdition({ ...held.index, kept }, { damaged: remaining }),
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
    change: (edit) => enqueue(() => storeEdit(edit)),
    changeWhole: whenLoaded(storeEdit),
    replace,
    swapEditions,
    retryDamaged,
    dismissDamage,
  };
}
