// The driver fails a test on any console complaint, and on any text outside Text.
import { aBook, anExpense, aSearch, aShift, aTrip, workdays } from '../support/records';
import { heading, launch, launchOn, shown, storageWith, tap, type } from './support/driver';

/** With an `amount` of 0 and `words` blank, a careless `&&` would leave them on the screen. */
function bookOf({ amount, words }) {
  const shift = aShift('2027-03-19', amount, {
    notes: words,
    details: [{ key: 'Car', value: words }],
    tips: amount,
    tripCount: amount,
    distance: amount,
    occupiedDistance: amount,
  });
  return aBook({
    shifts: [shift],
    trips: [aTrip(shift, '21:15', amount, { pickupPlace: words, note: words })],
    expenses: [anExpense('2027-03-19', amount, { note: words })],
    dayPlans: workdays('2027-03-20', '2027-03-22'),
    savedSearches: [aSearch({ amountMin: 0 }, { name: words, auto: true })],
    settings: {
      goalPerPeriod: amount * 100,
      commissionRate: amount && 50,
      payRule: { fixed: amount, perShift: amount, tiers: [{ from: 400_000, rate: 60 }] },
      tracked: ['expenses', 'tips', 'breaks', 'tripCount', 'distance'],
      theme: amount ? 'light' : 'dark',
    },
  });
}

async function open(name, title = name) {
  await tap(name);
  expect(heading(title)).toBeOnTheScreen();
}

async function openAndClose(name, title) {
  await open(name, title);
  await tap('Close');
}

test('a first launch, and every tab with no records', async () => {
  await launch();
  expect(heading('Safety notice')).toBeOnTheScreen();
  await openAndClose('Language');
  await openAndClose('Currency');

  await tap('I understand');
  expect(shown(/^No shifts yet/)).toBeOnTheScreen();
  for (const tab of ['Calendar', 'Search', 'Reports', 'Settings']) await open(tab);
});

describe.each([
  ['ordinary records', bookOf({ amount: 2400, words: 'Ginza' })],
  ['zeros and blanks', bookOf({ amount: 0, words: '' })],
])('with %s', (_name, book) => {
  test('Home, the pay working and a running shift', async () => {
    await launch(book);
    await openAndClose('Estimated gross pay', 'How pay is worked out');
    await tap('Start shift', '9', '00');
    await open('Add fare', 'Last trips');
  });

  test('the shift, trip and expense editors', async () => {
    await launch(book);
    await open('Fri, Mar 19', 'Edit shift');
    await open(/21:15/, 'Edit trip');
    await tap('Back');
    await open('Fuel', 'Edit expense');
  });

  test('the Calendar, a day and the rota', async () => {
    await launch(book);
    await open('Calendar');
    await openAndClose(/^Friday, March 19/, 'Fri, Mar 19, 2027');
    await open('Rota');
    await tap('Custom cycle');
    await open('Add: Workday', 'Preview');
  });

  test('Search and its sheets', async () => {
    await launch(book);
    await open('Search');
    await openAndClose('Filters');
    await open('History');
    await openAndClose('Rename');
    await tap('Close');
    await type('Notes, details, places', 'Ginza');
    await open('Save', 'Save search');
  });

  test('Reports, its sheets and the year', async () => {
    await launch(book);
    await open('Reports', 'Average by pickup hour');
    await openAndClose(/^Go to a period/);
    await openAndClose('Export PDF');
    await open('Year view', 'Take-home by month');
  });

  test('Settings, its sheets and the pay rules', async () => {
    await launch(book);
    await open('Settings');
    await openAndClose('Period start day');
    await openAndClose('Monthly goal');
    await openAndClose('Commission rate');
    await openAndClose('Theme');
    await openAndClose('Distance unit');
    await openAndClose('Year starts on');
    await open('Pay rules', 'How are you paid?');
  });
});

test('the notice of a damaged month', async () => {
  const storage = await storageWith(aBook({ shifts: [aShift('2027-03-19', 40_000)] }));
  storage.faultAt = ({ key }) => key.startsWith('shifts.') && 'failBefore';
  await launchOn(storage);
  expect(shown(/^Could not read: shifts of March 2027/)).toBeOnTheScreen();
});

test('the screen for records that cannot be opened, and its way out', async () => {
  const storage = await storageWith(aBook({ shifts: [aShift('2027-03-19', 40_000)] }));
  storage.faultAt = () => 'failBefore';
  await launchOn(storage);
  expect(heading('Your records could not be opened')).toBeOnTheScreen();

  storage.faultAt = null;
  await tap('Try again');
  expect(shown('¥40,000')).toBeOnTheScreen();
});
