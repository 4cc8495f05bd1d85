import { aBook, aShift, aTrip } from '../support/records';
import { backUp, logShift, restore } from './support/errands';
import { expect, test } from './support/fixtures';

const GARBLED = '[{"id":"cut sho';
const UNREAD = 'shifts of March 2027, trips of March 2027';
const NOTICE = new RegExp(`^Could not read: ${UNREAD}\\.`);

const march = aShift('2027-03-17', 40_000);
const book = aBook({
  shifts: [aShift('2027-02-10', 30_000), march],
  trips: [aTrip(march, '09:00', 700)],
});
const FEBRUARY_ROW = 'Wed, Feb 10 ¥30,000';
const BOTH_ROWS = ['Wed, Mar 17 ¥40,000', FEBRUARY_ROW];

/** Garbles the stored keys that match and restarts. Gives the entries as they were. */
async function garble(driver, pattern) {
  const entries = Object.entries(await driver.storage.read()).filter(([key]) => pattern.test(key));
  await driver.storage.write(entries.map(([key]) => [key, GARBLED]));
  await driver.restart();
  return entries;
}
const garbleMarch = (driver) => garble(driver, /^shifts\.2027-03/);

test.beforeEach(async ({ driver }) => {
  await driver.launch({ book });
  await driver.seeRows(BOTH_ROWS, 'Recent shifts');
});

test('a damaged month is tried again, and merges with what was logged since', async ({
  driver,
}) => {
  const intact = await garbleMarch(driver);
  await driver.see(NOTICE);
  await driver.seeRows([FEBRUARY_ROW], 'Recent shifts');
  await logShift(driver, { Revenue: '5000' });
  await driver.tap('Try again');
  await driver.see('Some records still cannot be read');

  await driver.storage.write(intact);
  await driver.restart();
  await driver.tap('Try again');
  await driver.see('Your records are back');
  await driver.seeNo(NOTICE);
  await driver.seeRows(['Sat, Mar 20 ¥5,000', ...BOTH_ROWS], 'Recent shifts');
  await driver.goTo('Search');
  await driver.see('3 shifts · 1 trip');
});

test('going on without a month keeps its bytes, and a backup says it lacks it', async ({
  driver,
}) => {
  const lack = new RegExp(`This backup lacks what could not be read: ${UNREAD}\\.`);
  const [[key]] = await garbleMarch(driver);
  await driver.tap('Go on without it');
  await driver.seeNo(NOTICE);
  await logShift(driver, { Revenue: '5000' });

  await driver.goTo('Settings');
  await driver.see('Try unread records again', UNREAD);
  const file = await backUp(driver);
  await driver.see(lack);
  await driver.tap('Yes, it is stored');
  await driver.pickFile('Restore', file);
  await driver.see('Replace all data?', lack);
  await driver.tap('Replace');
  await driver.see('Backup restored');

  await driver.goTo('Home');
  await driver.seeRows(['Sat, Mar 20 ¥5,000', FEBRUARY_ROW], 'Recent shifts');
  expect((await driver.storage.read())[key]).toBe(GARBLED);
});

test('a backup brings back a damaged month, or records that cannot be opened', async ({
  driver,
}) => {
  await driver.goTo('Settings');
  const file = await backUp(driver);

  await garbleMarch(driver);
  await restore(driver, file, 'Restore a backup');
  await driver.seeRows(BOTH_ROWS, 'Recent shifts');
  await driver.seeNo(NOTICE);

  await garble(driver, /^index/);
  await driver.tap('Start empty');
  await driver.see(/^The unreadable records stay on the phone/);
  await driver.tap('Start empty');
  await restore(driver, file, 'Restore a backup');
  await driver.tap('I understand');
  await driver.seeRows(BOTH_ROWS, 'Recent shifts');
});

test('a damaged index is no fresh install, and is repaired from its copy', async ({ driver }) => {
  await garble(driver, /^index$/);
  await driver.tap('Try again');
  await driver.see('Your records could not be opened');
  await driver.tap('Repair');
  await driver.seeRows(BOTH_ROWS, 'Recent shifts');
  await driver.restart();
  await driver.seeRows(BOTH_ROWS, 'Recent shifts');
});
