import { Buffer } from 'node:buffer';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const IOS_INLINE_LIMIT = 1024;

/**
 * AsyncStorage as a phone has it, with faults on demand.
 *
 * A value over 2 MB saves and then cannot be read, as on Android. With `phone: 'ios'`, a key reads
 * as null after a failed read until it is saved again, and a save that is cut off loses a value that
 * was shrinking to 1,024 characters or fewer.
 *
 * Set `faultAt` to a function of { method, key, number } that gives nothing or a fault:
 * 'failBefore' and 'failAfter' reject before or after the call takes effect, and 'kill' ends the
 * app in mid-call: `killed` resolves, and no call is answered again. A new storage made from
 * `entries` is the phone after a restart.
 */
export function createMemoryStorage(entries = [], { phone = 'android' } = {}) {
  const stored = new Map(entries);
  const forgotten = new Set();
  let isKilled = false;
  let reportKill;

  function leaveHalfDone(method, key, value) {
    if (phone !== 'ios') return;
    if (method === 'load') forgotten.add(key);
    const shrinks = stored.get(key)?.length > IOS_INLINE_LIMIT && value?.length <= IOS_INLINE_LIMIT;
    if (shrinks) stored.delete(key);
  }

  const withFaults = (method, effect) => async (key, value) => {
    await null;
    if (isKilled) return new Promise(() => {});

    const call = { method, key, number: storage.calls.length };
    storage.calls.push(call);
    const fault = storage.faultAt?.(call);
    if (!fault) return effect(key, value);

    if (fault === 'failAfter' && method !== 'load') effect(key, value);
    else leaveHalfDone(method, key, value);
    if (fault !== 'kill') throw new Error(`Could not ${method} ${key}`);

    isKilled = true;
    reportKill();
    return new Promise(() => {});
  };

  const storage = {
    entries: stored,
    calls: [],
    faultAt: null,
    killed: new Promise((resolve) => {
      reportKill = resolve;
    }),

    load: withFaults('load', (key) => {
      if (forgotten.has(key) || !stored.has(key)) return null;
      if (Buffer.byteLength(stored.get(key)) > ANDROID_READ_LIMIT) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return stored.get(key);
    }),
    save: withFaults('save', (key, value) => {
      stored.set(key, value);
      forgotten.delete(key);
    }),
    remove: withFaults('remove', (key) => {
      stored.delete(key);
    }),
  };
  return storage;
}
