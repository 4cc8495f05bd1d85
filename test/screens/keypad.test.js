import { act, screen } from '@testing-library/react-native';
import { aBook, aShift } from '../support/records';
import { launch, tap } from './support/driver';
import { pass } from './support/phone';

const TOUCH_EVENT = {
  persist() {},
  currentTarget: { measure() {} },
  nativeEvent: { pageX: 0, pageY: 0 },
};

/** Calls the key's responder handlers directly, so that React Native's Pressability runs. */
async function dispatchResponderEvents(keyLabel, ...handlerNames) {
  const { props } = screen.getByRole('button', { name: keyLabel });
  for (const handlerName of handlerNames) await act(async () => props[handlerName](TOUCH_EVENT));
}

const getFareDisplay = () => screen.getByRole('status');

beforeEach(async () => {
  await launch(aBook({ shifts: [aShift('2027-03-20', 0, { startTime: '08:00', running: true })] }));
  await tap('2');
});

test('a digit is displayed on touch-down', async () => {
  await dispatchResponderEvents('4', 'onResponderGrant');
  expect(getFareDisplay()).toHaveTextContent('¥24');
});

test('releasing a key enters its digit once', async () => {
  await dispatchResponderEvents('4', 'onResponderGrant', 'onResponderRelease');
  expect(getFareDisplay()).toHaveTextContent('¥24');
});

test('a touch that becomes a scroll enters no digit', async () => {
  await dispatchResponderEvents('4', 'onResponderGrant', 'onResponderTerminate');
  expect(getFareDisplay()).toHaveTextContent('¥2');
});

test('a digit stays displayed while its key is held right after another key', async () => {
  await dispatchResponderEvents('4', 'onResponderGrant', 'onResponderRelease');
  await dispatchResponderEvents('5', 'onResponderGrant');
  await pass(200);
  expect(getFareDisplay()).toHaveTextContent('¥245');
});
