import { act, screen } from '@testing-library/react-native';
import { Animated, Dimensions, StyleSheet, Switch } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { aBook, aShift } from '../support/records';
import { heading, launch, shown, tap, type } from './support/driver';
import { raiseKeyboard } from './support/phone';

// The library reads the phone's setting once, as it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const book = aBook({ shifts: [aShift('2027-03-19', 40_000)] });

test.each([
  ['slides in', false],
  ['appears at once with reduced motion', true],
])('an editor %s', async (_how, isReduced) => {
  useReducedMotion.mockReturnValue(isReduced);
  await launch(book);
  const animators = ['spring', 'timing'].map((name) => jest.spyOn(Animated, name).mockClear());
  await tap('Calendar', 'Rota');

  const moves = animators.some(({ mock }) => mock.calls.some(([, { duration }]) => duration !== 0));
  expect(heading('Rota')).toBeOnTheScreen();
  expect(moves).toBe(!isReduced);
});

describe('a screen reader', () => {
  beforeEach(() => launch(book));

  // React Native's Switch, unlike a browser's, makes nothing of aria-label.
  test('finds a name on every switch', async () => {
    await tap('Settings');
    const names = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual(['Expenses', 'Tips', 'Breaks', 'Trip count', 'Distance']);
  });

  test('cannot reach the screen behind a sheet', async () => {
    await tap(/^Friday, March 19/);
    expect(shown('Start shift')).not.toBeOnTheScreen();
    await tap('Close');
    expect(shown('Start shift')).toBeOnTheScreen();
  });

  test('cannot reach the screen behind a dialog', async () => {
    await tap('Fri, Mar 19', 'Delete');
    expect(shown('Save')).not.toBeOnTheScreen();
    await tap('Cancel');
    expect(shown('Save')).toBeOnTheScreen();
  });
});

describe('Save stays above the keyboard', () => {
  const { width, height } = Dimensions.get('window');
  const keyboard = { screenX: 0, screenY: height - 300, width, height: 300 };

  /** The most that a view around Save pads its foot, once each is told that it fills the window. */
  async function roomUnderSave() {
    const around = [];
    for (let view = shown('Save'); view; view = view.parent) {
      if (view.type === 'View') around.push(view);
    }
    const event = { nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} };
    await act(async () => around.forEach(({ props }) => props.onLayout?.(event)));
    return Math.max(
      ...around.map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom ?? 0),
    );
  }

  beforeEach(() => launch(book));

  test('in an editor', async () => {
    await tap('New shift');
    await raiseKeyboard(keyboard);
    expect(await roomUnderSave()).toBe(keyboard.height);
  });

  test('in the next trip, which opens with the keyboard already up', async () => {
    await tap('Fri, Mar 19', 'Add trip');
    await raiseKeyboard(keyboard);
    await type('Pickup time', '2115');
    await type('Fare', '2400');
    await tap('Save and add another');
    expect(await roomUnderSave()).toBe(keyboard.height);
  });

  test('in a sheet that opens with the keyboard already up', async () => {
    await tap('Search');
    await raiseKeyboard(keyboard);
    await type('Notes, details, places', 'Ginza');
    await tap('Save');
    expect(await roomUnderSave()).toBe(keyboard.height);
  });
});
