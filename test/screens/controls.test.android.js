import { BackHandler, NativeModules } from 'react-native';
import { aBook } from '../support/records';
import { field, heading, launch, shown, storedBook, tap, type } from './support/driver';
import { pressAndroidBack } from './support/phone';

const { RNCDatePicker, RNCTimePicker } = NativeModules;

describe('the picker dialogs', () => {
  test('set the date and the time', async () => {
    const timestamp = new Date(2027, 2, 17, 21, 15).getTime();
    RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
    await launch(aBook());
    await tap('New shift', 'Sat, Mar 20, 2027', 'Pick: Start time');

    expect(new Date(RNCDatePicker.open.mock.lastCall[0].value).getDate()).toBe(20);
    expect(shown('Wed, Mar 17, 2027')).toBeOnTheScreen();
    expect(field('Start time')).toHaveDisplayValue('21:15');
  });

  test('change nothing when dismissed, and do not reopen', async () => {
    for (const { open } of [RNCDatePicker, RNCTimePicker]) {
      open.mockReset().mockResolvedValue({ action: 'dismissedAction' });
    }
    await launch(aBook());
    await tap('Search', 'Filters', 'Date from, Any', 'Pick: Time from');
    await type('Pickup place', 'Ginza');

    expect(shown(/Mar 20/)).not.toBeOnTheScreen();
    expect(field('Time from')).toHaveDisplayValue('');
    expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
    expect(RNCTimePicker.open).toHaveBeenCalledTimes(1);
  });
});

describe('the back button', () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  beforeEach(() => exitApp.mockClear());

  test('leaves an untouched editor, and only then the app', async () => {
    await launch(aBook());
    await tap('New shift');
    await pressAndroidBack();
    expect(heading('Rooflamp')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();

    await pressAndroidBack();
    expect(exitApp).toHaveBeenCalled();
  });

  test("asks before an editor's input is lost, and closes that question first", async () => {
    const storage = await launch(aBook());
    await tap('New shift');
    await type('Revenue', '48200');
    await pressAndroidBack();
    expect(heading('Discard your changes?')).toBeOnTheScreen();

    await pressAndroidBack();
    expect(heading('Discard your changes?')).not.toBeOnTheScreen();
    expect(field('Revenue')).toHaveDisplayValue('48200');

    await pressAndroidBack();
    await tap('Discard');
    expect(heading('Rooflamp')).toBeOnTheScreen();
    expect((await storedBook(storage)).shifts).toEqual({});
  });

  test("asks before a sheet's input is lost", async () => {
    await launch(aBook());
    await tap('Settings', 'Commission rate');
    await type('Commission rate (%)', '60');
    await pressAndroidBack();
    await tap('Keep editing');
    expect(field('Commission rate (%)')).toHaveDisplayValue('60');
  });

  test('closes a dialog, then a sheet, then the screen under them', async () => {
    const storage = await launch(aBook({ settings: { tracked: ['expenses'] } }));
    storage.faultAt = ({ method }) => method === 'save' && 'failBefore';
    await tap('Reports', 'Year view', 'Year starts on', 'Apr', 'Save');

    for (const title of ['Not saved', 'Year starts on', 'Year view']) {
      expect(heading(title)).toBeOnTheScreen();
      await pressAndroidBack();
      expect(heading(title)).not.toBeOnTheScreen();
    }
    expect(heading('Reports')).toBeOnTheScreen();
  });
});
