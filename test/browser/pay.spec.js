import { aBook, anExpense, aShift } from '../support/records';
import { deleteRecord, logShift } from './support/errands';
import { expect, test } from './support/fixtures';
import { day } from './support/names';

test('a tiered scheme gives the way to the next tier, and its working', async ({ driver }) => {
  await driver.launch({ book: aBook({ shifts: [aShift('2027-03-17', 590_000)] }) });
  await driver.goTo('Settings');
  await driver.open('Pay rules');
  await driver.choose('Tiers');
  await driver.tap('Add tier');
  await driver.fillIn({
    'Commission rate (%)': '55',
    'Tier 1 from': '470000',
    'Tier 1 rate (%)': '57.9',
    'Tier 2 from': '470000',
    'Tier 2 rate (%)': '60.8',
    'Tax included in fares (%)': '10',
    'Revenue in a period': '792000',
  });
  await driver.tap('Save');
  await driver.seeErrors('Each tier needs its own amount, above zero.');
  await driver.type('Tier 2 from', '550000');
  await driver.see('¥792,000 of revenue pays ¥437,760');
  await driver.seeErrors();
  await driver.tap('Save');

  // 57.9% of 590,000 ÷ 1.1 is 310,555, and 60.8% of 550,000 is 334,400.
  await driver.goTo('Home');
  await driver.seeFigures({ 'Estimated gross pay': '¥310,555' });
  await driver.see('¥15,000 more reaches 60.8%', 'That adds ¥23,845 to your pay');

  await logShift(driver, { Revenue: '202000' });
  await driver.seeNo(/more reaches/);
  await driver.open('Estimated gross pay, ¥437,760');
  await driver.seeFigures({
    'Before 10% tax': '¥720,000',
    '60.8% of ¥720,000': '¥437,760',
  });
  await driver.see('Overtime, tax withheld and insurance are left out.');
});

test('new terms apply from this period, or to all periods', async ({ driver }) => {
  async function changeRate(rate, reach) {
    await driver.goTo('Settings');
    await driver.open('Commission rate');
    await driver.type('Commission rate (%)', rate);
    await driver.tap('Save', reach);
    await driver.goTo('Reports');
  }

  const shifts = [aShift('2027-03-10', 100_000), aShift('2027-03-17', 200_000)];
  await driver.launch({ book: aBook({ settings: { commissionRate: 50 }, shifts }) });
  await changeRate('60', 'From this period');
  await driver.seeFigures({ 'Estimated gross pay': '¥120,000' });
  await driver.tap('Previous period');
  await driver.seeFigures({ 'Estimated gross pay': '¥50,000' });

  await changeRate('55', 'All periods');
  await driver.seeFigures({ 'Estimated gross pay': '¥55,000' });
  await driver.tap('Next period');
  await driver.seeFigures({ 'Estimated gross pay': '¥110,000' });
});

test('a lease week takes home its fares and tips less its costs', async ({ driver }) => {
  async function logExpense(category, amount) {
    await driver.tap('Add expense');
    await driver.type('Amount', amount);
    await driver.choose(category);
    await driver.tap('Save');
    await driver.seeNo('New expense');
  }

  await driver.launch({ book: aBook({ settings: { currency: 'USD', periodStartDay: 1 } }) });
  await driver.goTo('Settings');
  await driver.toggle('Expenses', 'Tips');
  await driver.goTo('Calendar');
  await driver.tap(day('March 15'));
  await logExpense('Lease', '750');
  await driver.goTo('Reports');
  await driver.seeFigures({ 'Take-home': '-$750.00' });

  await driver.goTo('Calendar');
  for (const [date, fields] of [
    ['March 16', { Revenue: '412.30', Tips: '60' }],
    ['March 17', { Revenue: '455.85', Tips: '71.50' }],
    ['March 18', { Revenue: '438.20', Tips: '58.25' }],
    ['March 19', { Revenue: '518.25', Tips: '80.25' }],
  ]) {
    await driver.tap(day(date));
    await logShift(driver, fields);
  }
  await driver.goTo('Home');
  await driver.open('Fri, Mar 19');
  await logExpense('Fuel', '149');
  await driver.seeRows(['Fuel $149.00']);
  await driver.tap('Back');

  await driver.goTo('Reports');
  await driver.seeFigures({
    Revenue: '$1,824.60',
    Tips: '$270.00',
    Expenses: '-$899.00',
    'Take-home': '$1,195.60',
  });
  await driver.tap('Export PDF');
  const { buffer } = await driver.sharedFile(() => driver.tap('Earnings CSV'));
  expect(buffer.toString()).toContain('2027-03-01,2027-03-31,4,1824.6,270,899,1195.6\r\n');
});

test('the year view runs month by month from the driver’s start date', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      settings: { currency: 'GBP', tracked: ['expenses'] },
      shifts: [
        aShift('2026-04-05', 100_00),
        aShift('2026-04-06', 250_00),
        aShift('2027-03-17', 300_00),
      ],
      expenses: [anExpense('2026-06-10', 80_00), anExpense('2027-03-17', 45_00)],
    }),
  });
  await driver.goTo('Reports');
  await driver.tap('Year view');
  await driver.seeFigures({ 'Take-home': '£255.00' });

  await driver.open('Year starts on');
  await driver.choose('Apr', '6');
  await driver.tap('Save');
  await driver.seeFigures({
    'Take-home': '£425.00',
    'Apr 6 – May 5': '£250.00',
    'May 6 – Jun 5': '—',
    'Jun 6 – Jul 5': '-£80.00',
    'Mar 6 – Apr 5': '£255.00',
  });
  await driver.tap('Previous year');
  await driver.see('Apr 6, 2025 – Apr 5, 2026');
  await driver.seeFigures({ 'Take-home': '£100.00' });

  await driver.tap('Back', '1 Wed, Mar 17 £300.00', 'Fuel £45.00');
  await deleteRecord(driver, 'expense');
  await driver.tap('Back');
  await driver.seeFigures({ 'Take-home': '£300.00' });
});

test('nothing optional shows until its switch is on', async ({ driver }) => {
  const switches = ['Expenses', 'Tips', 'Breaks', 'Trip count', 'Distance'];
  const fields = {
    Tips: '500',
    'Breaks (minutes)': '120',
    'Trip count': '20',
    'Distance (km)': '200',
    'Occupied (km)': '90',
  };
  async function seePlainReports() {
    await driver.goTo('Reports');
    await driver.see('Rankings');
    await driver.seeNo('Take-home', 'Year view', 'Revenue per hour', 'Occupied ratio');
  }

  const shift = aShift('2027-03-17', 40_000, { startTime: '08:00', endTime: '20:00' });
  await driver.launch({ book: aBook({ shifts: [shift] }) });
  await seePlainReports();
  await driver.open('1 Wed, Mar 17');
  await driver.see('Takings');
  await driver.seeNo('Add expense', ...Object.keys(fields));
  await driver.tap('Back');

  await driver.goTo('Settings');
  await driver.toggle(...switches);
  await driver.goTo('Reports');
  await driver.open('1 Wed, Mar 17');
  await driver.fillIn({ ...fields, 'Distance (km)': '20' });
  await driver.tap('Save');
  await driver.seeErrors('This cannot be more than the whole distance.');
  await driver.type('Distance (km)', '200');
  await driver.seeErrors();
  await driver.tap('Save');
  await driver.seeFigures({
    'Take-home': '¥40,500',
    'Revenue per hour': '¥4,000',
    'Revenue per trip': '¥2,000',
    'Occupied ratio': '45%',
  });

  await driver.goTo('Settings');
  await driver.toggle(...switches);
  await seePlainReports();
});
