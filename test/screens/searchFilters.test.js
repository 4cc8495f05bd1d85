import { Keyboard } from 'react-native';
import { aBook, aShift, aTrip } from '../support/records';
import { launch, shown, tap, type } from './support/driver';

test('a place opened from Reports matches substrings after it is cleared and retyped', async () => {
  const shift = aShift('2027-03-17', 9000);
  const trips = ['Shibuya', 'Shibuya Station'].map((pickupPlace) =>
    aTrip(shift, '21:00', 1000, { pickupPlace }),
  );
  await launch(aBook({ shifts: [shift], trips }));
  await tap('Reports', 'Shibuya', 'Filters', 'Clear');
  await type('Pickup place', 'Shibuya');
  expect(shown('0 shifts · 2 trips')).toBeOnTheScreen();
});

test('typing a minimum above the maximum shows the field error', async () => {
  await launch(aBook());
  await tap('Search', 'Filters');
  await type('Maximum amount', '2500');
  await type('Minimum amount', '3000');
  expect(shown('The minimum is above the maximum.')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', async () => {
  await launch(aBook());
  await tap('Search');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await tap('Filters');
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
