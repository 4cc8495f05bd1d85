import { aBook, aShift, aTrip, workdays } from '../support/records';
import { logTrip } from './support/errands';
import { expect, test } from './support/fixtures';

test('each wrong field says why, and full-width digits put it right', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('New shift', 'Save');
  await driver.see('Use only when safely parked');
  await driver.seeErrors('Fill this in.');

  await driver.pick('Date', '2028-03-21');
  await driver.fillIn({
    'Start time': '9:75',
    Revenue: '10000001',
    'Dispatched pickups': '201',
    Notes: '🚕'.repeat(2001),
  });
  await driver.tap('Save');
  await driver.seeErrors(
    'Dates cannot be more than one year ahead.',
    'Enter a time such as 2340 or 9:05.',
    'Enter 10,000,000 or less.',
    'Enter 200 or less.',
    'Use 2,000 characters or fewer.',
  );

  await driver.choose('Today');
  await driver.fillIn({
    'Start time': '２３：４０',
    Revenue: '１２．５',
    'Dispatched pickups': '２００',
    Notes: 'Rain',
  });
  await driver.seeErrors('Too many decimals: enter a whole number.');
  await driver.type('Revenue', '２４００円');
  await driver.see('¥2,400');
  await driver.seeFields({ Revenue: '２４００円' });
  await driver.tap('Save');
  await driver.seeRows(['Sat, Mar 20 ¥2,400 11:40 PM – Rain'], 'Recent shifts');
});

test('times are typed or picked, and a moved shift takes its trips along', async ({ driver }) => {
  await driver.launch({
    book: aBook({ dayPlans: workdays('2027-03-19') }),
    now: '2027-03-20T09:00',
  });
  await driver.tap('New shift');
  await expect(driver.find('radio', 'Yesterday')).toBeChecked();
  await driver.pick('Pick: Start time', '10:30');
  await driver.fillIn({ 'End time': '25:15', Revenue: '52000' });
  await driver.seeFields({ 'Start time': '10:30 AM' });
  await driver.see('1:15 AM', '14 h 45 min');
  await logTrip(driver, { 'Pickup time': '11:40 pm', Fare: '900' });
  await driver.tap('Save');

  await driver.open('Fri, Mar 19 ¥52,000 10:30 AM – 1:15 AM');
  await driver.pick('Date', '2027-02-10');
  await driver.tap('Save');
  await driver.seeFigures({ Revenue: '¥0', Average: '—' });

  await driver.restart();
  await driver.open('Wed, Feb 10 ¥52,000');
  await driver.seeRows(['Hail ¥900 11:40 PM']);
});

test('a paper sheet is copied into a new shift', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('New shift');
  await driver.fillIn({ 'Start time': '1800', 'End time': '0400', Revenue: '9000' });
  await driver.seeNo('Use trip sum');

  await driver.tap('Add trip', 'Save and add another');
  await driver.seeErrors('Fill this in.');
  await driver.fillIn({
    'Pickup time': '0130',
    Fare: '5200',
    'Pickup place': 'Ginza',
    'Drop-off place': 'Meguro',
    Note: 'Left an umbrella',
  });
  await driver.choose('Stand');
  await driver.tap('More passengers', 'More passengers', 'Save and add another');

  await driver.see('Trip sum ¥5,200 · 1 trip');
  await driver.seeFields({ Fare: '', 'Pickup place': '', Note: '' });
  await driver.fillIn({ 'Pickup time': '2340', Fare: '2400' });
  await driver.tap('Meguro', 'Ginza', 'Save and add another');
  await driver.see('Trip sum ¥7,600 · 2 trips');
  await driver.fillIn({ 'Pickup time': '1755', Fare: '800', 'Pickup place': 'gin' });
  await expect(driver.find('group', 'Suggestions')).toHaveText('Ginza');
  await driver.tap('Ginza', 'Save');

  const asDriven = [
    'Ginza ¥800 5:55 PM · Hail',
    'Meguro → Ginza ¥2,400 11:40 PM · Hail',
    'Ginza → Meguro ¥5,200 1:30 AM +1 · Stand Left an umbrella',
  ];
  await driver.seeRows(asDriven);
  await driver.see('The trip sum and the revenue differ by ¥600.');
  await driver.tap('Save');
  await driver.seeFigures({ Revenue: '¥9,000' });

  await driver.open('Sat, Mar 20');
  await driver.seeRows(asDriven);
  await driver.open('Ginza → Meguro');
  await driver.see('2');
  await driver.type('Fare', '5300');
  await driver.tap('Save', 'Use trip sum');
  await driver.seeNo(/differ by/);
  await driver.tap('Save');
  await driver.seeFigures({ Revenue: '¥8,500' });
});

test('details suggest earlier names, and empty rows are dropped', async ({ driver }) => {
  const earlier = aShift('2027-03-17', 40_000, { details: [{ key: 'Car', value: '12' }] });
  await driver.launch({ book: aBook({ shifts: [earlier] }) });
  await driver.tap('New shift');
  await driver.type('Revenue', '0');
  await driver.tap('Add detail');
  await driver.tapIn('Suggestions', 'Car');
  await driver.type('Value', '305');
  await driver.tap('Add detail', 'Save');

  await driver.open('Sat, Mar 20 ¥0 Car: 305');
  await driver.seeFields({ 'Detail name': 'Car', Value: '305' });
  await driver.tap('Remove detail', 'Save');
  await driver.seeRows(['Sat, Mar 20 ¥0', 'Wed, Mar 17 ¥40,000 Car: 12'], 'Recent shifts');
});

test('leaving asks only where input would be lost, and Discard is final', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('New shift', 'Back', 'New shift', 'Add trip');
  await driver.type('Fare', '700');
  await driver.tap('Back');
  await driver.see('Discard your changes?');
  await driver.tap('Keep editing', 'Save');
  await driver.seeFigures({ 'Trip sum': '¥700' });

  await driver.tap('Back', 'Discard');
  await driver.see(/^No shifts yet/);
  await expect.poll(driver.storage.read).not.toHaveProperty('draft');
  await driver.tap('New shift');
  await driver.see('Add trip');
  await driver.seeNo('Trip sum');
});

test('a double tap on Save stores one record', async ({ driver }) => {
  // Both taps land before the screen changes, as they do on a slow phone.
  const doubleTap = (name) =>
    driver.find('button', name).evaluate((button) => {
      button.click();
      button.click();
    });

  await driver.launch({ book: aBook() });
  await driver.tap('New shift');
  await driver.type('Revenue', '40000');
  await doubleTap('Save');
  await driver.open('Sat, Mar 20');
  await driver.tap('Add trip');
  await driver.fillIn({ 'Pickup time': '0900', Fare: '700' });
  await doubleTap('Save and add another');
  await driver.seeFields({ Fare: '' });
  await driver.fillIn({ 'Pickup time': '1000', Fare: '900' });
  await doubleTap('Save');

  await driver.seeRows(['Hail ¥700 9:00 AM', 'Hail ¥900 10:00 AM']);
  await driver.tap('Back');
  await driver.seeRows(['Sat, Mar 20 ¥40,000'], 'Recent shifts');
});

test('declining to work on a day off saves nothing and keeps the form', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      shifts: [aShift('2027-03-17', 40_000)],
      dayPlans: [{ date: '2027-03-19', kind: 'off' }],
    }),
  });
  await driver.open('Wed, Mar 17');
  await driver.choose('Yesterday');
  await driver.type('Revenue', '41000');
  await driver.tap('Save');
  await driver.see(/^Fri, Mar 19 is planned as a day off/);
  await driver.tap('Cancel');
  await driver.seeFields({ Revenue: '41000' });

  await driver.tap('Back', 'Discard');
  await driver.seeDays({ 'March 17': '¥40,000', 'March 19': 'Day off' });
});

test('a failed save says why and keeps the input for another try', async ({ driver }) => {
  async function failThenSave(fields) {
    await driver.storage.whileFull(async () => {
      await driver.fillIn(fields);
      await driver.tap('Save');
      await driver.see('Not saved', /The disk is full/);
    });
    await driver.tap('OK');
    await driver.seeFields(fields);
    await driver.tap('Save');
  }

  const shift = aShift('2027-03-17', 40_000);
  await driver.launch({ book: aBook({ shifts: [shift], trips: [aTrip(shift, '09:00', 700)] }) });
  await driver.open('Wed, Mar 17');
  await driver.open('Hail ¥700');
  await failThenSave({ Fare: '750', Note: 'Toll' });
  await driver.seeRows(['Hail ¥750 9:00 AM Toll']);
  await failThenSave({ Revenue: '41000', Notes: 'Rain' });
  await driver.seeRows(['Wed, Mar 17 ¥41,000 Rain'], 'Recent shifts');
});
