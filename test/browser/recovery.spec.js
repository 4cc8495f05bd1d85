import { writeBackup } from '../../src/services/backup/writeBackup';
import { aBook, aShift, aTrip } from '../support/records';
import { backUp, chooseSetting, deleteRecord, logShift, logTrip, restore } from './support/errands';
import { expect, test } from './support/fixtures';

const shift = aShift('2027-03-17', 40_000);
const book = aBook({
  shifts: [shift],
  trips: [aTrip(shift, '09:00', 700), aTrip(shift, '10:00', 2400)],
});

async function killWhileTyping(driver, field, words) {
  await driver.type(field, words);
  await driver.restartWithDraft(words);
  await driver.see('Continue where you left off?');
}

test('a killed editor comes back with its unsaved and half-typed trips', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('New shift');
  await driver.fillIn({ Revenue: '52,0', Notes: 'Fireworks' });
  await logTrip(driver, { 'Pickup time': '0900', Fare: '700' });
  await driver.tap('Add trip');
  await driver.fillIn({ 'Pickup time': '1000', Fare: '24' });
  await killWhileTyping(driver, 'Pickup place', 'Shinag');

  await driver.tap('Continue');
  await driver.seeFields({ 'Pickup time': '1000', Fare: '24', 'Pickup place': 'Shinag' });
  await driver.type('Fare', '2400');
  await killWhileTyping(driver, 'Pickup place', 'Shinagawa');

  await driver.tap('Continue', 'Save');
  await driver.seeFields({ Revenue: '52,0', Notes: 'Fireworks' });
  await driver.type('Revenue', '52,000');
  await driver.tap('Save');
  await driver.seeFigures({ Revenue: '¥52,000' });

  await driver.restart();
  await driver.open('Sat, Mar 20');
  await driver.seeRows(['Hail ¥700 9:00 AM', 'Shinagawa ¥2,400 10:00 AM · Hail']);
  await killWhileTyping(driver, 'Notes', 'Never mind');
  await driver.tap('Discard');
  await driver.seeRows(['Sat, Mar 20 ¥52,000 Fireworks'], 'Recent shifts');
  await expect.poll(driver.storage.read).not.toHaveProperty('draft');
});

test('Undo brings back a deleted trip, and a shift with its trips', async ({ driver }) => {
  const bothTrips = ['Hail ¥700 9:00 AM', 'Hail ¥2,400 10:00 AM'];
  await driver.launch({ book });
  await driver.open('Wed, Mar 17');
  await driver.open('Hail ¥700');
  await deleteRecord(driver, 'trip');
  await driver.seeRows(['Hail ¥2,400 10:00 AM']);
  await driver.tap('Undo');
  await driver.seeRows(bothTrips);

  await driver.tap('Delete');
  await driver.see('Its 2 trips go with it.');
  await driver.tap('Cancel');
  await deleteRecord(driver, 'shift');
  await driver.see(/^No shifts yet/);
  await driver.storage.whileFull(async () => {
    await driver.tap('Undo');
    await driver.see('Not saved');
  });
  await driver.tap('OK', 'Undo');
  await driver.open('Wed, Mar 17 ¥40,000');
  await driver.seeRows(bothTrips);
});

test('a restore is undone after a restart, and redone', async ({ driver }) => {
  async function swap(label, revenue) {
    await driver.goTo('Settings');
    await driver.open(label);
    await driver.tap(label);
    await driver.goTo('Home');
    await driver.seeFigures({ Revenue: revenue });
  }

  await driver.launch({ book });
  await driver.goTo('Settings');
  const file = await backUp(driver);
  await driver.tap('Yes, it is stored');
  await chooseSetting(driver, 'Currency', 'US dollar');
  await driver.goTo('Home');
  await logShift(driver, { Revenue: '12.50' });

  await driver.goTo('Settings');
  await driver.pickFile('Restore', file);
  await expect(driver.find('heading')).toHaveText('Replace all data?');
  await driver.see(/^This backup was made on Mar 20, 2027/);
  await driver.tap('Cancel');
  await driver.see('US dollar (USD)');
  await restore(driver, file);

  await driver.restart();
  await driver.seeFigures({ Revenue: '¥40,000' });
  await swap('Undo restore', '$40,012.50');
  await swap('Redo restore', '¥40,000');
});

test('a second restore says that it deletes the records kept for undo', async ({ driver }) => {
  await driver.launch({ book });
  await driver.goTo('Settings');
  const file = await backUp(driver);
  await driver.tap('Yes, it is stored');
  await restore(driver, file);
  await driver.pickFile('Restore', file);
  await driver.see(/The records now kept for “Undo restore” will be deleted/);
});

test('a new phone restores from the first launch, and still shows the notice', async ({
  driver,
}) => {
  const bytes = await writeBackup({ book, missing: [], createdAt: shift.createdAt });
  await driver.launch();
  await restore(driver, { name: 'old-phone.zip', buffer: Buffer.from(bytes) }, 'Restore a backup');
  await driver.see('Safety notice', 'Japanese yen (JPY)');
  await driver.tap('I understand');
  await driver.seeFigures({ Revenue: '¥40,000' });
});

test('Home nudges after 30 days, and only a confirmed backup counts', async ({ driver }) => {
  const NUDGE = /gone 30 days without a backup/;
  await driver.launch({ book, now: '2027-04-15T14:00' });
  await driver.see('Cutoff today');
  await driver.seeNo(NUDGE);
  await driver.returnAt('2027-04-16T14:00');
  await driver.tap('Not now');
  await driver.seeNo(NUDGE);

  await driver.returnAt('2027-05-16T14:00');
  await driver.goTo('Settings');
  await backUp(driver);
  await driver.see('Backup file created');
  await driver.tap('Not yet');
  await driver.see('No backup yet');

  await driver.goTo('Home');
  await driver.see(NUDGE);
  const { name } = await driver.sharedFile(() => driver.tap('Back up now'));
  expect(name).toBe('Rooflamp_backup_2027-05-16_1400.zip');
  await driver.tap('Yes, it is stored');
  await driver.see('Recent shifts');
  await driver.seeNo(NUDGE);
  await driver.goTo('Settings');
  await driver.see('Last backup: May 16, 2027 2:00 PM');
});
