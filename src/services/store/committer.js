import { paddedJson } from './padding';
import { encodePart, slotKey } from './parts';
import { INDEX_COPY_KEY, INDEX_KEY, spareSlot, withEdition } from './storeIndex';

/** Writes a change so that a kill or a failure at any step leaves the old state or the new. */
export function createCommitter(storage) {
  // After a failure, or a kill in the last run, the stored index or its copy may name slots that
  // look spare from here. Both are brought into line before any slot is touched.
  let isSettled = false;

  async function settle(index) {
    if (isSettled) return;
    await storage.save(INDEX_KEY, paddedJson(index));
    await storage.save(INDEX_COPY_KEY, paddedJson(index));
    isSettled = true;
  }

  async function removeAll(keys) {
    for (const key of keys) await storage.remove(key);
  }

  async function rollBack(index, writtenKeys) {
    await settle(index);
    await removeAll(writtenKeys);
  }

  /**
   * Saves `parts` to slots that `index` leaves spare, then `draft` with those slots named.
   * Gives the new index, and `tidy` to call afterwards.
   */
  return async function commit({ index, draft, parts, obsoleteKeys = [], onProgress }) {
    const live = { ...draft.current.live };
    const obsolete = [...obsoleteKeys];
    const written = [];

    try {
      await settle(index);
      for (const [position, [part, value]] of parts.entries()) {
        if (part in live) obsolete.push(slotKey(part, live[part]));
        delete live[part];
        if (value === undefined) continue;

        const text = encodePart(part, value);
        live[part] = spareSlot(index, part);
        written.push(slotKey(part, live[part]));
        await storage.remove(written.at(-1));
        await storage.save(written.at(-1), text);
        onProgress?.((position + 1) / parts.length);
      }

      const next = withEdition(draft, { live });
      const nextText = paddedJson(next);
      isSettled = false;
      await storage.save(INDEX_KEY, nextText);

      // The old slots outlive the old copy of the index, so that either index can be opened.
      const tidy = async () => {
        await storage.save(INDEX_COPY_KEY, nextText);
        isSettled = true;
        await removeAll(obsolete);
      };
      return { index: next, tidy };
    } catch (error) {
      // The driver is told of the first failure; what this leaves undone, the next commit does.
      await rollBack(index, written).catch(() => {});
      throw error;
    }
  };
}
