// Half-typed work, kept so that it outlives a kill. It holds text and major units only, so it
// does not depend on the scale of stored amounts.
import * as v from 'valibot';
import { paddedJson } from './store/padding';
import { isTooLarge } from './store/parts';

const DRAFT_KEY = 'draft';

const draftShape = v.array(
  v.object({ name: v.string(), params: v.looseObject({}), input: v.nullable(v.looseObject({})) }),
);

export function createDrafts(storage) {
  // The open editors, from the bottom of the stack up.
  const editors = new Map();
  let writing = Promise.resolve();
  let isWriteWaiting = false;
  let mayBeStored = false;

  function unsavedStack() {
    const stack = [...editors.values()];
    return stack.some((editor) => editor.input) ? stack : null;
  }

  async function write() {
    isWriteWaiting = false;
    const stack = unsavedStack();
    if (stack) {
      const text = paddedJson(stack);
      // A huge paste must not replace a draft that can be read with one that cannot.
      if (isTooLarge(text)) return;
      mayBeStored = true;
      await storage.save(DRAFT_KEY, text);
    } else if (mayBeStored) {
      await storage.remove(DRAFT_KEY);
      mayBeStored = false;
    }
  }

  // Keystrokes that arrive during a write share the next one. A failure is not reported here:
  // the input is still on the screen, and Save says so if it cannot be stored.
  function writeSoon() {
    if (!isWriteWaiting) writing = writing.then(write).catch(() => {});
    isWriteWaiting = true;
    return writing;
  }

  return {
    /** `input` is null while the editor holds nothing unsaved. */
    keep({ name, params, input }) {
      editors.set(name, { name, params, input });
      return writeSoon();
    },

    drop(name) {
      editors.delete(name);
      return writeSoon();
    },

    /** The editors that were open when the app was killed or a screen crashed. */
    async recall() {
      await writing;
      const beforeCrash = unsavedStack();
      editors.clear();
      if (beforeCrash) return beforeCrash;
      try {
        const stack = v.parse(draftShape, JSON.parse(await storage.load(DRAFT_KEY)));
        mayBeStored = true;
        return stack;
      } catch {
        return [];
      }
    },

    discard: writeSoon,
  };
}
