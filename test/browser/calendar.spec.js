import { aBook, aShift, workdays } from '../support/records';
import { logShift } from './support/errands';
import { expect, test } from './support/fixtures';
import { day } from './support/names';

const MARKS = { W: 'Workday', R: 'Rest day', O: 'Day off' };

/** Consecutive days from a first one, each a letter of MARKS. */
const run = (month, firstDay, letters) =>
  Object.fromEntries(
    [...letters].map((mark, days) => [`${month} ${firstDay + days}`, MARKS[mark]]),
  );

test('the month shows totals, plans and the period, and a day opens', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      shifts: [aShift('2027-02-20', 33_000), aShift('2027-03-17', 40_000)],
      dayPlans: workdays('2027-03-17', '2027-03-22'),
    }),
  });
  await driver.goTo('Calendar');
  await driver.seeDays({
    'March 15': 'last day of the period',
    'March 16': 'first day of the period',
    'March 17': '¥40,000',
    'March 20': 'Today',
    'March 22': 'Workday',
  });

  await driver.tap(day('March 17'));
  await logShift(driver, { Revenue: '24000' });
  await driver.see('64k');
  await driver.seeFigures({ Revenue: '¥64,000', Shifts: '2 done · 1 planned' });
  await driver.tap(day('March 17'));
  await driver.seeRows(['Wed, Mar 17 ¥40,000', 'Wed, Mar 17 ¥24,000']);
  await driver.tap('Close', day('March 22'), 'Clear plan');
  await driver.seeDays({ 'March 22': '' });

  await driver.tap('Previous month');
  await driver.see('February 2027', 'Feb 16 – Mar 15');
  await driver.seeFigures({ Revenue: '¥33,000' });
  await driver.tap('This month');
  await driver.returnAt('2027-03-21T00:05');
  await driver.seeDays({ 'March 20': '', 'March 21': 'Today' });
});

test('plan mode paints a day with each tap', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.goTo('Calendar');
  await driver.tap('Plan days', day('March 22'), day('March 25'), day('March 26'), day('March 26'));
  await driver.choose('Rest day');
  await driver.tap(day('March 23'));
  await driver.choose('Day off');
  await driver.tap(day('March 24'));
  await driver.choose('Clear plan');
  await driver.tap(day('March 25'), 'Done');

  const painted = { ...run('March', 22, 'WRO'), 'March 25': '', 'March 26': '' };
  await driver.seeDays(painted);
  await driver.restart();
  await driver.goTo('Calendar');
  await driver.seeDays(painted);
});

test('a preset rota takes at most ten taps, spares shifts and is undone', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      shifts: [aShift('2027-03-20', 40_000)],
      dayPlans: [{ date: '2027-03-23', kind: 'off' }],
    }),
  });
  const taps = await driver.countTaps(async () => {
    await driver.goTo('Calendar');
    await driver.tap('Rota');
    await driver.tick('Mon', 'Sat');
    await driver.see('Mar 20, 2027 – Apr 15, 2027: 18 workdays');
    await driver.tap('Fill calendar');
  });
  expect(taps).toBeLessThanOrEqual(10);
  await driver.seeDays({ 'March 20': 'Today, ¥40,000', ...run('March', 21, 'OOWWWWWO') });
  await driver.seeFigures({ Shifts: '1 done · 18 planned' });

  await driver.tap('Undo');
  await driver.seeDays({ 'March 22': '', 'March 23': 'Day off', 'March 24': '' });

  await driver.tap('Rota');
  await driver.choose('Alternate days', 'A year');
  await driver.seeNo('Continue my rota');
  await driver.see('Mar 20, 2027 – Mar 19, 2028: 182 workdays');
  await driver.tap('Fill calendar');
  await driver.seeDays(run('March', 21, 'RWRW'));
});

test('an 11-day cycle is remembered and continues in phase', async ({ driver }) => {
  const cycle = 'WRWROWRWROO';
  await driver.launch({ book: aBook() });
  await driver.goTo('Calendar');
  await driver.tap('Rota');
  await driver.choose('Custom cycle');
  await driver.tap('Fill calendar');
  await driver.seeErrors('The pattern needs at least one workday.');

  await driver.tap(...[...cycle].map((mark) => `Add: ${MARKS[mark]}`));
  await driver.pick('Start date', '2027-03-21');
  await driver.see('Repeats every 11 days', 'Mar 21, 2027 – Apr 15, 2027: 10 workdays');
  await driver.tap('Fill calendar');
  await driver.seeDays(run('March', 21, cycle));

  await driver.returnAt('2027-04-14T09:00');
  await driver.tap('Rota');
  await expect(driver.find('radio', 'Continue my rota')).toBeChecked();
  await driver.see('Apr 16, 2027 – May 15, 2027: 11 workdays');
  await driver.tap('Fill calendar');
  // Cycles begin on March 21 and on April 1, 12 and 23.
  await driver.seeDays(run('April', 17, 'WRWROOWRWRO'));
});

test('the prefilled custom cycle stays in phase when the start date was changed', async ({
  driver,
}) => {
  const rota = { anchor: '2027-03-20', cycle: ['work', 'rest', 'off'] };
  await driver.launch({ book: aBook({ settings: { rota } }) });
  await driver.goTo('Calendar');
  await driver.tap('Rota');
  await driver.pick('Start date', '2027-03-22');
  await driver.choose('Custom cycle');
  await driver.tap('Fill calendar');
  await driver.seeDays(run('March', 22, 'OWRO'));
});
