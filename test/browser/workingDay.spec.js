import { aBook, aShift, aTrip, workdays } from '../support/records';
import { backUp, chooseSetting, restore } from './support/errands';
import { expect, test } from './support/fixtures';
import { day } from './support/names';

test('an overnight shift runs across the cutoff and a restart', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      settings: { goalPerPeriod: 50_000 },
      shifts: [aShift('2027-03-10', 40_000)],
      dayPlans: workdays('2027-03-15'),
    }),
    now: '2027-03-15T18:00',
  });

  const taps = await driver.countTaps(async () => {
    await driver.tap('Start shift');
    await driver.see('Use only when safely parked', "Today's target ¥10,000");
    await expect(driver.find('button', 'Add fare')).toBeInViewport({ ratio: 1 });
    await expect(driver.find('textbox')).toHaveCount(0);

    await driver.returnAt('2027-03-15T18:25');
    await driver.tap('2', '4', '00', 'Add fare');
    await driver.see('1 trip · 0 h 25 min', '¥7,600 to go');
    await driver.seeFigures({ Revenue: '¥40,000', Average: '¥40,000' });

    await driver.returnAt('2027-03-16T00:02');
    await driver.choose('Dispatch');
    await driver.tap('5 minutes earlier', '9', '00', 'Add fare');
    await driver.see('2 trips · 6 h 2 min');

    await driver.setClock('2027-03-16T01:30');
    await driver.restart();
    await driver.see('Mar 16 – Apr 15', "Today's target ¥10,000", '¥6,700 to go');
    await driver.tap('7', '1', '00', 'Add fare');
    await driver.see('¥10,400', 'Target met');

    await driver.returnAt('2027-03-16T03:10');
    await driver.tap('End shift');
    await driver.seeFields({
      'Start time': '6:00 PM',
      'End time': '3:10 AM',
      Revenue: '10400',
      'Dispatched pickups': '1',
    });
    await driver.seeRows([
      'Hail ¥2,400 6:25 PM',
      'Dispatch ¥900 11:57 PM',
      'Hail ¥7,100 1:30 AM +1',
    ]);
    await driver.tap('Save');
  });
  // Start, End and Save; one for each of three fares; their eight keys; two optional chips.
  expect(taps).toBe(3 + 3 + 8 + 2);

  await driver.seeDays({ 'March 15': '¥10,400', 'March 16': 'Today' });
  await driver.seeFigures({ Revenue: '¥0' });
  await driver.goTo('Reports');
  await driver.tap('Previous period');
  await driver.seeFigures({ Revenue: '¥50,400', Shifts: '2' });
});

test('the keypad takes cents, and no fare is lost or doubled', async ({ driver }) => {
  const meter = driver.find('group', 'On shift').getByRole('status');
  await driver.launch({ book: aBook({ settings: { currency: 'USD' } }) });
  await driver.tap('Start shift', 'Add fare', '1', '2', 'Decimal point', '5', '9', '9');
  await expect(meter).toHaveText('$12.59');
  await driver.seeNo('00');

  await driver.storage.whileFull(async () => {
    await driver.tap('Erase last digit', 'Add fare');
    await driver.see('Not saved');
  });
  await driver.tap('OK');
  await driver.see(/^0 trips/);
  await expect(meter).toHaveText('$12.50');
  await driver.find('button', 'Add fare').dblclick();
  await driver.tap('8', 'Add fare');
  await driver.seeRows(['Hail $8.00 2:00 PM', 'Hail $12.50 2:00 PM'], 'Last trips');

  await driver.tap('Undo last fare');
  await driver.see(/^1 trip/);
  await driver.open('Hail $12.50');
  await driver.tap('Delete', 'Delete');
  await driver.see(/^0 trips/);
  await driver.tap('Undo', 'Undo');
  await driver.open('Hail $12.50');
  await driver.type('Pickup place', 'Midtown');
  await driver.tap('Save');
  await driver.seeRows(['Hail $8.00 2:00 PM', 'Midtown $12.50 2:00 PM · Hail'], 'Last trips');
});

test('a running shift is searchable, survives a backup, and can be discarded', async ({
  driver,
}) => {
  await driver.launch({ book: aBook() });
  await driver.tap('Start shift', '7', '00', 'Add fare');
  await driver.goTo('Search');
  await driver.choose('Trips');
  await driver.seeRows(['Hail ¥700 Sat, Mar 20, 2027 · 2:00 PM']);
  await driver.goTo('Settings');
  await chooseSetting(driver, 'Currency', 'US dollar');
  const file = await backUp(driver);
  await driver.tap('Yes, it is stored');

  await driver.goTo('Home');
  await driver.tap('Discard shift');
  await driver.see('Discard this shift?', 'Its 1 trip goes with it.');
  await driver.tap('Discard');
  await driver.see(/^No shifts yet/, 'Start shift');

  await driver.tap('Dismiss');
  await driver.goTo('Settings');
  await restore(driver, file);
  await driver.goTo('Home');
  await driver.seeRows(['Hail $700.00 2:00 PM'], 'Last trips');
});

test('a shift forgotten for over 24 hours asks for its end time', async ({ driver }) => {
  await driver.launch({ book: aBook(), now: '2027-03-18T07:00' });
  await driver.tap('Start shift', '9', '00', 'Add fare');
  await driver.returnAt('2027-03-19T07:00');
  await driver.see('1 trip · 24 h 0 min');
  await driver.seeNo('Enter end time');

  await driver.returnAt('2027-03-19T07:01');
  await driver.see(/^Your shift of Thu, Mar 18 has been running for over 24 hours/);
  await driver.tap('Enter end time', 'Save');
  await driver.seeErrors('Fill this in.');
  await driver.type('End time', '1630');
  await driver.tap('Save');
  await driver.seeRows(['Thu, Mar 18 ¥900 7:00 AM – 4:30 PM'], 'Recent shifts');
});

test('"Around now" names the places that paid best at this hour and weekday', async ({
  driver,
}) => {
  const fridays = ['2027-02-26', '2027-03-05', '2027-03-12'].map((date) => aShift(date, 50_000));
  const fares = { Ueno: 1000, Ginza: 5000, Ebisu: 2000, Roppongi: 4000 };
  const trips = fridays.flatMap((shift) =>
    Object.entries(fares).map(([pickupPlace, fare]) =>
      aTrip(shift, '23:30', fare, { pickupPlace }),
    ),
  );
  const luckyFare = aTrip(fridays[0], '23:30', 20_000, { pickupPlace: 'Haneda' });
  await driver.launch({
    book: aBook({ shifts: fridays, trips: [...trips, luckyFare] }),
    now: '2027-03-19T23:00',
  });

  await driver.tap('Start shift');
  const card = driver.find('group', 'Around now');
  await expect(card.getByRole('group')).toHaveText([
    'Ginza¥5,000',
    'Roppongi¥4,000',
    'Ebisu¥2,000',
  ]);
  await expect(card.getByText('3 trips')).toHaveCount(3);
  await driver.choose('Ginza');
  await driver.tap('6', '00', 'Add fare');
  await driver.seeRows(['Ginza ¥600 11:00 PM · Hail'], 'Last trips');

  await driver.returnAt('2027-03-20T00:30');
  await driver.see('1 trip · 1 h 30 min', 'Around now');
  await driver.returnAt('2027-03-20T00:31');
  await driver.seeNo('Around now');
});

test('the forecast adds each planned day at its weekday’s mean', async ({ driver }) => {
  const shifts = [
    aShift('2027-03-05', 50_000),
    aShift('2027-03-12', 60_000),
    aShift('2027-03-17', 20_000),
    aShift('2027-03-19', 70_000),
  ];
  await driver.launch({ book: aBook({ settings: { goalPerPeriod: 180_000 }, shifts }) });
  await driver.seeFigures({ Revenue: '¥90,000' });
  await driver.seeNo(/^Heading for/);

  // The three Fridays average 60,000.
  await driver.goTo('Calendar');
  await driver.tap(day('March 26'));
  await driver.choose('Workday');
  await driver.goTo('Home');
  await driver.see('Heading for ¥150,000 by Apr 15', '¥30,000 short of your goal');

  // No Saturday has been worked, so today takes the overall mean of 50,000.
  await driver.tap(day('March 20'));
  await driver.choose('Workday');
  await driver.see('Heading for ¥200,000 by Apr 15', 'On course: ¥20,000 over your goal');
  await driver.goTo('Reports');
  await driver.see(
    'Revenue ¥90,000',
    'Forecast ¥200,000',
    'Goal ¥180,000',
    'Previous period ¥110,000',
  );
});
