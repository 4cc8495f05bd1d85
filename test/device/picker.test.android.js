import { NativeModules } from 'react-native';

import { picker } from '../../src/services/device/picker';

const { RNCDatePicker, RNCTimePicker } = NativeModules;
const value = new Date(2027, 2, 16, 21, 15);
const chosen = new Date(2027, 2, 20, 1, 30);
const request = { mode: 'date', value, is24Hour: true, firstWeekday: 1 };

test('gives the date chosen in a dialog that has the first weekday', async () => {
  RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp: chosen.getTime() });

  expect(await picker.open(request)).toEqual(chosen);
  expect(RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
    value: value.getTime(),
    firstDayOfWeek: 1,
  });
});

test('gives the time chosen in a dialog that has the clock style', async () => {
  RNCTimePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp: chosen.getTime() });

  expect(await picker.open({ ...request, mode: 'time' })).toEqual(chosen);
  expect(RNCTimePicker.open.mock.lastCall[0]).toMatchObject({ is24Hour: true });
});

test('a dismissal gives null, not the value it opened with', async () => {
  RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });

  expect(await picker.open(request)).toBeNull();
});

test('a dialog that cannot open rejects', async () => {
  RNCDatePicker.open.mockRejectedValue(new Error('Not attached to an activity'));

  await expect(picker.open(request)).rejects.toThrow('Not attached to an activity');
});
