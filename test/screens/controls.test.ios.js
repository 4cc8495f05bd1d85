import { fireEvent, screen } from '@testing-library/react-native';
import { aBook } from '../support/records';
import { field, heading, launch, shown, tap } from './support/driver';

const MARCH_17_EVENING = new Date(2027, 2, 17, 21, 15);

function turnPicker(label, moment) {
  const picker = screen.getAllByLabelText(label).find(({ props }) => props.displayIOS);
  fireEvent(picker, 'change', { nativeEvent: { timestamp: moment.getTime() } });
}

beforeEach(() => launch(aBook()));

test('Done takes the date and the time from their sheets', async () => {
  await tap('New shift', 'Sat, Mar 20, 2027');
  turnPicker('Date', MARCH_17_EVENING);
  await tap('Done', 'Pick: Start time');
  turnPicker('Start time', MARCH_17_EVENING);
  await tap('Done');

  expect(shown('Wed, Mar 17, 2027')).toBeOnTheScreen();
  expect(field('Start time')).toHaveDisplayValue('21:15');
  expect(shown('Done')).not.toBeOnTheScreen();
});

test('Done takes the time that an unturned wheel shows', async () => {
  await tap('New shift', 'Pick: Start time', 'Done');
  expect(field('Start time')).toHaveDisplayValue('15:00');
});

test('closing the sheet changes nothing', async () => {
  await tap('New shift', 'Pick: Start time');
  turnPicker('Start time', MARCH_17_EVENING);
  await tap('Close');
  expect(field('Start time')).toHaveDisplayValue('');
});

test('a picker opens over another sheet and returns to it', async () => {
  await tap('Search', 'Filters', 'Date from, Any');
  turnPicker('Date from', MARCH_17_EVENING);
  await tap('Done');

  expect(heading('Filters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date from, Mar 17, 2027')).toBeOnTheScreen();
});
