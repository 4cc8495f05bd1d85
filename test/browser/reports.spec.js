import { aBook, aShift, aTrip } from '../support/records';
import { expect, test } from './support/fixtures';

const lastYear = aShift('2026-05-12', 90_000);
const tuesday = aShift('2027-03-16', 40_000, {
  startTime: '18:00',
  endTime: '03:00',
  notes: '<b>&',
  details: [{ key: 'Car', value: '305' }],
});
const friday = aShift('2027-03-19', 60_000, { startTime: '18:00', notes: '=1+1' });
const book = aBook({
  settings: { goalPerPeriod: 400_000, commissionRate: 60 },
  shifts: [lastYear, tuesday, friday],
  trips: [
    aTrip(tuesday, '01:10', 6000, { pickupPlace: '羽田空港', fareSource: 'stand' }),
    aTrip(tuesday, '23:05', 1000, { pickupPlace: 'Ginza', passengers: 2 }),
    aTrip(friday, '23:40', 3000, { pickupPlace: 'Ginza', dropoffPlace: 'Ueno, east exit' }),
  ],
});

test.beforeEach(async ({ driver }) => {
  await driver.launch({ book });
  await driver.goTo('Reports');
});

test('periods are stepped through and jumped to, and all time ranks them', async ({ driver }) => {
  await driver.seeFigures({
    Revenue: '¥100,000, 25% of the goal',
    Shifts: '2',
    'Estimated gross pay': '¥60,000',
  });
  await driver.tap('Previous period');
  await driver.see('Feb 16 – Mar 15', /^No shifts in this period/);

  await driver.open('Go to a period');
  await driver.tap('Previous year');
  await driver.choose('May');
  await driver.see('Apr 16 – May 15', /^This chart needs pickup times/);
  await driver.seeRows(['1 Tue, May 12 ¥90,000'], 'Rankings');

  await driver.tap('Current period');
  await driver.see('Mar 16 – Apr 15');
  await driver.choose('All time');
  await driver.tap('3 Tue, Mar 16, 2027 ¥40,000');
  await driver.type('Revenue', '90000');
  await driver.tap('Save');
  await driver.seeRows(
    ['1 Tue, Mar 16, 2027 ¥90,000', '1 Tue, May 12, 2026 ¥90,000', '3 Fri, Mar 19, 2027 ¥60,000'],
    'Rankings',
  );
});

test('a tap on a chart gives the exact figure and its count', async ({ driver }) => {
  for (const [title, axisLabel, readout] of [
    ['Cumulative revenue', 'Mar 16', 'Tue, Mar 16 · Revenue ¥40,000'],
    ['Revenue per shift', 'Mar 19', 'Fri, Mar 19 · ¥60,000 · 1 trip'],
    ['Average by weekday', 'Tue', 'Tuesday · ¥40,000 · 1 shift'],
    ['Average by pickup hour', '11pm', '11pm · ¥2,000 · 2 trips'],
    ['Average by pickup hour', '12am', '12am · No records'],
  ]) {
    const chart = driver.find('img', new RegExp(`^${title};`));
    const label = await chart.getByText(axisLabel, { exact: true }).boundingBox();
    const { x, height } = await chart.boundingBox();
    await chart.tap({ position: { x: label.x + label.width / 2 - x, y: height / 2 } });
    await driver.see(readout);
  }
  await expect(driver.find('img', /^Average by pickup hour/)).toHaveAccessibleName(
    'Average by pickup hour; 11pm · ¥2,000 · 2 trips; 12am · No records; 1am · ¥6,000 · 1 trip',
  );
});

test('a place or a fare source opens its trips in Search', async ({ driver }) => {
  await driver.seeRows(
    ['羽田空港 ¥6,000 1 trip · Average ¥6,000', 'Ginza ¥4,000 2 trips · Average ¥2,000'],
    'Top pickup places',
  );
  await driver.open('Ginza');
  await driver.see('0 shifts · 2 trips', 'Pickup: Ginza', 'Mar 16, 2027 – Apr 15, 2027');

  await driver.goTo('Reports');
  await driver.open('Stand · 60%');
  await driver.seeRows(['羽田空港 ¥6,000 Tue, Mar 16, 2027 · 1:10 AM +1 · Stand']);
});

test('the PDF holds the range, with its trips or without', async ({ driver, page }) => {
  const printed = page.frameLocator('#print-frame');
  const body = printed.locator('body');

  await driver.tap('Export PDF', 'Print');
  for (const words of ['Mar 16, 2027 – Apr 15, 2027', '¥100,000', '<b>&', 'Car: 305', '羽田空港']) {
    await expect(body).toContainText(words);
  }

  await driver.choose('Any dates');
  await driver.pick('From', '2026-05-01');
  await driver.toggle('Include trips');
  await driver.tap('Share');
  await expect(body).toContainText('¥190,000');
  await expect(body).not.toContainText('羽田空港');
  await expect(printed.locator('title')).toHaveJSProperty(
    'text',
    'Rooflamp_Work-record_2026-05-01_2027-04-15',
  );
});

test('CSV files suit a spreadsheet, and an empty range is blocked', async ({ driver }) => {
  const linesOf = ({ buffer }) => buffer.toString().trimEnd().split('\r\n');

  await driver.tap('Export PDF');
  const shifts = await driver.sharedFile(() => driver.tap('Shifts CSV'));
  expect(shifts.name).toBe('Rooflamp_Shifts_2027-03-16_2027-04-15.csv');
  expect(linesOf(shifts)).toEqual([
    '\ufeffDate,Start time,End time,Revenue,Dispatched pickups,Trip count,Notes,Details',
    '2027-03-16,18:00,03:00,40000,0,2,<b>&,Car: 305',
    `2027-03-19,18:00,,60000,0,1,"'=1+1",`,
  ]);
  const trips = await driver.sharedFile(() => driver.tap('Trips CSV'));
  expect(linesOf(trips).slice(1)).toEqual([
    '2027-03-16,2027-03-16,23:05,Ginza,,Hail,2,1000,',
    '2027-03-16,2027-03-17,01:10,羽田空港,,Stand,,6000,',
    '2027-03-19,2027-03-19,23:40,Ginza,"Ueno, east exit",Hail,,3000,',
  ]);

  await driver.choose('Last period');
  await driver.seeErrors('No records in this range');
  for (const name of ['Print', 'Share', 'Shifts CSV', 'Trips CSV']) {
    await expect(driver.find('button', name)).toBeDisabled();
  }
});
