import sharp from 'sharp';
import { aBook, aShift, aTrip } from '../support/records';
import { backUp, chooseSetting, deleteRecord, logShift, logTrip, restore } from './support/errands';
import { expect, test } from './support/fixtures';
import { day } from './support/names';

const NO_SHIFTS = 'No shifts yet – add your first shift.';

test('1. safety notice', async ({ driver }) => {
  await driver.launch();
  await driver.see('Safety notice', /only when parked/, /Traffic law/, /for reference only/);
  await expect(driver.find('tab')).toHaveCount(0);

  await driver.tap('I understand');
  await driver.see(NO_SHIFTS);
  await driver.restart();
  await driver.see(NO_SHIFTS);
});

test('2. period bounds', async ({ driver }) => {
  await driver.launch({
    book: aBook({ settings: { periodStartDay: 1 } }),
    now: '2027-03-20T14:00',
  });
  await driver.see('Mar 1 – Mar 31');

  await driver.goTo('Settings');
  await driver.open('Period start day');
  await driver.choose('16');
  await driver.tap('Save');
  await driver.goTo('Home');
  await driver.see('Mar 16 – Apr 15');
});

test('3. period figures', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await logShift(driver, { Revenue: '40000' });
  await logShift(driver, { Revenue: '60000' });

  await driver.goTo('Settings');
  await driver.open('Monthly goal');
  await driver.type('Revenue goal for each period', '600000');
  await driver.tap('Save');
  await driver.open('Commission rate');
  await driver.type('Commission rate (%)', '50');
  await driver.tap('Save');

  await driver.goTo('Calendar');
  await driver.tap('Plan days', day('March 22'), day('March 24'), day('March 26'), 'Done');

  await driver.goTo('Home');
  await driver.seeFigures({
    Revenue: '¥100,000',
    Shifts: '2 done · 3 planned',
    Average: '¥50,000',
    'Needed average': '¥166,667',
    'Estimated gross pay': '¥50,000',
  });
});

test('4. goal reached', async ({ driver }) => {
  const shifts = [aShift('2027-03-17', 70_000)];
  await driver.launch({ book: aBook({ settings: { goalPerPeriod: 100_000 }, shifts }) });
  await driver.seeFigures({ 'Needed average': 'No planned shifts left' });

  await logShift(driver, { Revenue: '50000' });
  await driver.seeFigures({ 'Needed average': '¥0, Goal reached' });
  await driver.see('120% of ¥100,000');
  await expect(driver.find('progressbar', 'Goal progress')).toHaveAttribute('aria-valuenow', '100');
});

test('5. trip and place suggestions', async ({ driver }) => {
  await driver.launch({ book: aBook({ shifts: [aShift('2027-03-17', 40_000)] }) });
  await driver.open('Wed, Mar 17');
  await logTrip(driver, { 'Pickup place': 'Central Station', Fare: '2,400' });
  await driver.seeFigures({ 'Trip sum': '¥2,400' });

  await driver.tap('Add trip');
  await driver.see('Trip sum ¥2,400 · 1 trip');
  await driver.tapIn('Suggestions', 'Central Station');
  await driver.seeFields({ 'Pickup place': 'Central Station' });
});

test('6. invalid revenue', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('New shift');
  await driver.type('Revenue', '−5');
  await driver.tap('Save');
  await driver.seeErrors('Enter 0 or more.');

  await driver.tap('Back', 'Discard');
  await driver.see(NO_SHIFTS);
});

test('7. shift on a day off', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.goTo('Calendar');
  await driver.tap(day('March 18'));
  await driver.choose('Day off');
  await driver.seeDays({ 'March 18': 'Day off' });

  await driver.tap(day('March 18'), 'New shift');
  await driver.type('Revenue', '30000');
  await driver.tap('Save');
  await driver.see('Work on a day off?');
  await driver.tap('Save as workday');

  await driver.seeDays({ 'March 18': '¥30,000' });
  await driver.tap(day('March 18'));
  await expect(driver.find('radio', 'Workday')).toBeChecked();
});

test('8. automatic search', async ({ driver }) => {
  const friday = aShift('2027-03-19', 40_000, { startTime: '17:00' });
  await driver.launch({ book: aBook({ shifts: [friday], trips: [aTrip(friday, '21:00', 1800)] }) });
  await driver.goTo('Search');
  await driver.tap('Filters');
  await driver.tick('Fri');
  await driver.fillIn({ 'Time from': '20:00', 'Time to': '02:00' });
  await driver.tap('Done', 'Save');
  await driver.type('Name (optional)', 'Friday nights');
  await driver.toggle('Automatic');
  await driver.tap('Save');
  await driver.goTo('Home');
  await expect(driver.find('button', 'Friday nights 1')).toBeVisible();

  await driver.open('Fri, Mar 19');
  await logTrip(driver, { 'Pickup time': '01:30', Fare: '3200' });
  await driver.tap('Back');
  await expect(driver.find('button', 'Friday nights 2 1 new')).toBeVisible();
});

test('9. rankings', async ({ driver }) => {
  const shifts = [
    aShift('2027-03-16', 30_000),
    aShift('2027-03-17', 70_000),
    aShift('2027-03-18', 50_000),
  ];
  await driver.launch({ book: aBook({ shifts }) });
  await driver.goTo('Reports');
  await driver.seeRows(
    ['1 Wed, Mar 17 ¥70,000', '2 Thu, Mar 18 ¥50,000', '3 Tue, Mar 16 ¥30,000'],
    'Rankings',
  );
});

test('10. backup and restore', async ({ driver }) => {
  const shifts = [
    aShift('2027-03-17', 40_000, { notes: '𠮷野家 🚕' }),
    aShift('2027-03-19', 60_000),
  ];
  await driver.launch({ book: aBook({ shifts, trips: [aTrip(shifts[0], '21:15', 2400)] }) });
  await driver.goTo('Settings');
  const file = await backUp(driver);
  await driver.tap('Yes, it is stored');

  await driver.goTo('Home');
  for (const date of ['Wed, Mar 17', 'Fri, Mar 19']) {
    await driver.open(date);
    await deleteRecord(driver, 'shift');
    await driver.tap('Dismiss');
  }
  await driver.see(NO_SHIFTS);

  await driver.goTo('Settings');
  await restore(driver, file);
  await driver.restart();
  await driver.seeRows(['Fri, Mar 19 ¥60,000', 'Wed, Mar 17 ¥40,000 𠮷野家 🚕'], 'Recent shifts');
  await driver.open('Wed, Mar 17');
  await driver.seeRows(['Hail ¥2,400 9:15 PM']);
});

test('11. corrupt backup', async ({ driver }) => {
  await driver.launch({ book: aBook({ shifts: [aShift('2027-03-17', 40_000)] }) });
  await driver.goTo('Settings');
  const { name, buffer } = await backUp(driver);
  await driver.tap('Not yet');
  const before = await driver.storage.read();

  await driver.pickFile('Restore', { name, buffer: buffer.subarray(0, -100) });
  await driver.see('This file is not a valid backup', /cut short/);
  await driver.tap('OK');
  await driver.goTo('Home');
  await driver.seeFigures({ Revenue: '¥40,000' });
  expect(await driver.storage.read()).toEqual(before);
});

test('12. theme-matched image', async ({ driver }) => {
  await driver.launch({ book: aBook({ shifts: [aShift('2027-03-17', 40_000)] }) });

  for (const [theme, ground, bar] of [
    ['Dark', '2d2d2dff', '90caf9ff'],
    ['Light', 'f8f9faff', '1565c0ff'],
  ]) {
    await driver.goTo('Settings');
    await chooseSetting(driver, 'Theme', theme);
    await driver.goTo('Reports');
    const file = await driver.sharedFile(() => driver.tapIn('Revenue per shift', 'Share image'));

    const image = sharp(file.buffer);
    const { format, width } = await image.metadata();
    const pixels = (await image.ensureAlpha().raw().toBuffer()).toString('hex').match(/.{8}/g);
    expect(format).toBe('png');
    expect((await image.stats()).isOpaque).toBe(true);
    for (const corner of [0, width - 1, -width, -1]) expect(pixels.at(corner)).toBe(ground);
    expect(pixels.filter((pixel) => pixel === bar).length).toBeGreaterThan(1000);
  }
});
