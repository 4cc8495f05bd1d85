import { createDrafts } from '../../src/services/drafts';
import { createMemoryStorage } from '../support/memoryStorage';

const shiftEditor = (notes) => ({
  name: 'ShiftEditor',
  params: { id: 'shift' },
  input: notes && { values: { notes }, unsavedTrips: [{ fare: '12.5' }] },
});
const tripEditor = {
  name: 'TripEditor',
  params: { id: 'trip' },
  input: { values: { fare: '２４' } },
};

let storage, drafts;
beforeEach(() => {
  storage = createMemoryStorage([], { phone: 'ios' });
  drafts = createDrafts(storage);
});
const afterKill = () => createDrafts(createMemoryStorage(storage.entries)).recall();

test('input and unsaved trips outlive a kill', async () => {
  await drafts.keep(shiftEditor('雨 🚕'));
  expect(await afterKill()).toEqual([shiftEditor('雨 🚕')]);
});

test('an untouched editor is kept only under one with input', async () => {
  await drafts.keep(shiftEditor(null));
  expect(storage.calls).toEqual([]);
  await drafts.keep(tripEditor);
  expect(await afterKill()).toEqual([shiftEditor(null), tripEditor]);
  await drafts.drop('TripEditor');
  expect(await afterKill()).toEqual([]);
});

test('keystrokes during a write share the next one, and the last is kept', async () => {
  let last;
  storage.faultAt = ({ number }) => {
    if (number === 0)
      for (const notes of ['ab', 'abc', 'abcd']) last = drafts.keep(shiftEditor(notes));
  };
  await drafts.keep(shiftEditor('a'));
  await last;
  expect(storage.calls).toHaveLength(2);
  expect(await afterKill()).toEqual([shiftEditor('abcd')]);
});

test('on iOS, a kill as a long draft shrinks leaves the long one', async () => {
  const long = shiftEditor('a'.repeat(2000));
  await drafts.keep(long);
  storage.faultAt = () => 'kill';
  drafts.keep(shiftEditor('a'));
  await storage.killed;
  expect(await afterKill()).toEqual([long]);
});

test('a failed write stops neither the typing nor later writes', async () => {
  storage.faultAt = ({ number }) => number === 0 && 'failBefore';
  await drafts.keep(shiftEditor('a'));
  await drafts.keep(shiftEditor('ab'));
  expect(await afterKill()).toEqual([shiftEditor('ab')]);
});

test('a paste too large to read back leaves the draft from before it', async () => {
  await drafts.keep(shiftEditor('a'));
  await drafts.keep(shiftEditor('雨'.repeat(800_000)));
  expect(await afterKill()).toEqual([shiftEditor('a')]);
});

test('after a screen crashes the input comes back, even if it could not be stored', async () => {
  storage.faultAt = () => 'failBefore';
  await drafts.keep(shiftEditor('a'));
  expect(await drafts.recall()).toEqual([shiftEditor('a')]);
});

test('a draft that was offered stays until it is discarded', async () => {
  await drafts.keep(shiftEditor('a'));
  const nextLaunch = createDrafts(storage);
  await nextLaunch.recall();
  expect(await afterKill()).toHaveLength(1);
  await nextLaunch.discard();
  expect(await afterKill()).toEqual([]);
});

test.each(['[{"na', '{}', '[{"name":1}]'])('the damaged draft %s is not offered', async (text) => {
  storage.entries.set('draft', text);
  expect(await afterKill()).toEqual([]);
});
