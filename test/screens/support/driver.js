import { fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { pass } from './phone';
import { App } from '../../../App';
import { fillStorage } from '../../../dev/sample/fillWithSample';
import { dateOf } from '../../../src/domain/dates';
import { deviceServices } from '../../../src/services/device';
import { createLogbook } from '../../../src/services/logbook';
import { createMemoryStorage } from '../../support/memoryStorage';

const SATURDAY_AFTERNOON = new Date(2027, 2, 20, 15, 0);
const TEXT_HOSTS = ['Text', 'TextInput'];

let complaints;

// Any console error or warning fails the test that caused it.
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(format(...words).slice(0, 500)));
  }
});
afterEach(() => expect(complaints).toEqual([]));

/** For a test that expects complaints. */
export const takeComplaints = () => complaints.splice(0);

// A phone refuses text outside Text, which both a browser and the test renderer let through.
function strayText(node) {
  if (typeof node === 'string') return [node];
  if (!node || TEXT_HOSTS.includes(node.type)) return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(strayText);
}

async function settle() {
  // Commits pending renders first, so that the timers their effects start also elapse.
  await pass(0);
  await pass();
  expect(strayText(screen.toJSON())).toEqual([]);
}

export async function storageWith(book) {
  const storage = createMemoryStorage();
  if (book) await fillStorage(storage, book, dateOf(SATURDAY_AFTERNOON));
  return storage;
}

/** Starts the whole app on the phone's real services, but for the storage. */
export async function launchOn(storage, now = SATURDAY_AFTERNOON) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
  render(<App services={{ ...deviceServices, storage }} />);
  await settle();
  return storage;
}

export const launch = async (book, now) => launchOn(await storageWith(book), now);

/** What a restart would find. */
export async function storedBook(storage) {
  const logbook = createLogbook({
    storage: createMemoryStorage(storage.entries),
    preferences: { language: 'en', currency: 'JPY' },
    notify() {},
  });
  await logbook.open();
  return (await logbook.loadAll()).book;
}

const isTappable = (element) =>
  Boolean(element) && (Boolean(element.props.onClick) || isTappable(element.parent));

/** The topmost control with this label or text. A query by role takes many times as long. */
function control(name) {
  const found =
    screen.queryAllByText(name).findLast(isTappable) ??
    screen.queryAllByLabelText(name).findLast(isTappable);
  if (!found) throw new Error(`There is no control named ${name}`);
  return found;
}

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(control(name));
    await settle();
  }
}

/** Taps `firstName`, and 150 ms later `secondName`, the control that has replaced it. */
export async function doubleTap(firstName, secondName) {
  fireEvent.press(control(firstName));
  await pass(150);
  await tap(secondName);
}

export const field = (label) =>
  screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');

export async function type(label, text) {
  fireEvent.changeText(field(label), text);
  await settle();
}

export const shown = (text) => screen.queryAllByText(text).at(-1) ?? null;

/** The title of a screen, a sheet, a dialog or a card. */
export const heading = (text) =>
  screen.queryAllByText(text).findLast(({ props }) => props.role === 'heading') ?? null;
