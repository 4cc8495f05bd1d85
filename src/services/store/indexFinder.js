import { INDEX_COPY_KEY, INDEX_KEY, parseIndex } from './storeIndex';

export function createIndexFinder(storage) {
  // What each key last gave, so that a read which fails during a repair loses nothing.
  const texts = new Map();
  // After a failed read, iOS gives null for the same key. That is no fresh install.
  let hasReadFailed = false;

  async function read(key) {
    try {
      const text = await storage.load(key);
      if (text !== null) texts.set(key, text);
    } catch {
      hasReadFailed = true;
    }
    return parseIndex(texts.get(key));
  }

  return {
    /**
     * Gives { index, trouble }. A fresh install has neither. The trouble is 'newer', 'unreadable',
     * or 'repairable', in which case the index is the copy.
     */
    async find() {
      const main = await read(INDEX_KEY);
      if (main.index) return main;

      const copy = await read(INDEX_COPY_KEY);
      if (main.isNewer || copy.isNewer) return { trouble: 'newer' };
      if (copy.index) return { index: copy.index, trouble: 'repairable' };
      return hasReadFailed || texts.size ? { trouble: 'unreadable' } : {};
    },

    async keepDamagedBytes(slot) {
      for (const [key, text] of texts) {
        if (!parseIndex(text).index) await storage.save(`${key}.${slot}`, text);
      }
    },
  };
}
