import { aBook, aSearch, aShift, aTrip } from '../support/records';
import { chooseSetting, logShift } from './support/errands';
import { expect, test } from './support/fixtures';
import { standInVoice } from './support/speech';

const monday = aShift('2026-05-11', 28_000, {
  startTime: '07:00',
  details: [{ key: 'Weather', value: 'Rain' }],
});
const friday = aShift('2027-03-19', 61_000, { startTime: '20:00', notes: 'Rain at the airport' });
const records = {
  shifts: [monday, friday],
  trips: [
    aTrip(monday, '08:10', 900, { pickupPlace: 'バスターミナル', dropoffPlace: 'Café Ginza' }),
    aTrip(friday, '21:00', 2400, { pickupPlace: 'Ginza', dropoffPlace: 'Haneda Airport' }),
    aTrip(friday, '01:30', 9800, { pickupPlace: 'Haneda Airport', fareSource: 'stand' }),
  ],
};

const searchFor = (driver, words) => driver.find('searchbox').fill(words);

test('results follow the typed words, and narrow to shifts or trips', async ({ driver }) => {
  await driver.launch({ book: aBook(records) });
  await driver.goTo('Search');
  await driver.see('2 shifts · 3 trips');

  for (const [words, count] of [
    ['ＲＡＩＮ', '2 shifts · 0 trips'],
    ['ばす cafe', '0 shifts · 1 trip'],
    ['はす', '0 shifts · 0 trips'],
    ['airport', '1 shift · 2 trips'],
  ]) {
    await searchFor(driver, words);
    await driver.see(count);
  }
  await driver.choose('Shifts');
  await driver.seeRows(['Fri, Mar 19, 2027 ¥61,000 8:00 PM – Rain at the airport']);
  await driver.choose('Trips');
  await driver.seeRows([
    'Ginza → Haneda Airport ¥2,400 Fri, Mar 19, 2027 · 9:00 PM · Hail',
    'Haneda Airport ¥9,800 Fri, Mar 19, 2027 · 1:30 AM +1 · Stand',
  ]);

  await searchFor(driver, 'snow');
  await driver.see(/^No matches/);
  await driver.tap('Clear search');
  await driver.see('2 shifts · 3 trips');
});

test('each filter narrows the results, and its chip takes it off', async ({ driver }) => {
  await driver.launch({ book: aBook(records) });
  await driver.goTo('Search');
  await driver.tap('Filters');
  await driver.pick('Date to', '2026-05-11');
  await driver.see('1 shift · 1 trip');
  await driver.tap('Clear');
  await driver.see('2 shifts · 3 trips');

  await driver.tick('Fri');
  await driver.see('1 shift · 2 trips');
  await driver.fillIn({ 'Time from': '2100', 'Time to': '0130' });
  await driver.see('0 shifts · 2 trips');
  await driver.fillIn({ 'Minimum amount': '9800', 'Maximum amount': '2400' });
  await driver.tap('Done');
  await driver.seeErrors('The minimum is above the maximum.');
  await driver.type('Maximum amount', '9800');
  await driver.see('0 shifts · 1 trip');
  await driver.type('Pickup place', 'ginza');
  await driver.choose('Stand');
  await driver.tap('Done', 'Remove filter: ¥9,800 – ¥9,800');
  await driver.see('0 shifts · 0 trips');

  await driver.tap('Remove filter: Pickup: ginza');
  await driver.see('0 shifts · 1 trip');
  await driver.tap(
    'Remove filter: Stand',
    'Remove filter: 9:00 PM – 1:30 AM',
    'Remove filter: Fri',
  );
  await driver.see('2 shifts · 3 trips');
});

test('a result far down the list opens, and Save returns to it', async ({ driver, page }) => {
  const trips = Array.from({ length: 50 }, (_, index) =>
    aTrip(friday, `21:${10 + index}`, 1000, { pickupPlace: `Gate ${index}` }),
  );
  await driver.launch({ book: aBook({ shifts: [friday], trips }) });
  await driver.goTo('Search');
  await searchFor(driver, 'gate');
  await driver.text('0 shifts · 50 trips').hover();

  const result = driver.text('Gate 25');
  await expect(result).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await result.count()).toBe(1);
  }).toPass({ intervals: [50] });
  await result.click({ trial: true });
  const place = await result.boundingBox();

  await result.click();
  await driver.type('Fare', '1500');
  await driver.tap('Save');
  await expect(driver.find('button', /^Gate 25 ¥1,500/)).toBeInViewport();
  expect(await result.boundingBox()).toEqual(place);
  await expect(driver.find('searchbox')).toHaveValue('gate');
});

test('a saved search is run, renamed, made automatic and deleted', async ({ driver }) => {
  await driver.launch({ book: aBook(records) });
  await driver.goTo('Search');
  await searchFor(driver, 'airport');
  await driver.tap('Save');
  await driver.see('Save search');
  await driver.tap('Save', 'Clear text', 'airport');
  await driver.see('1 shift · 2 trips');

  await driver.tap('History', 'Rename');
  await driver.type('Name (optional)', 'Flights');
  await driver.tap('Save');
  await driver.see('History', 'Flights');
  await driver.toggle('Automatic');
  await driver.tap('Close');
  await driver.goTo('Home');
  await driver.tap('Flights 3', 'Clear text', 'Delete');
  await driver.seeNo('Flights');
  await driver.tap('Undo');
  await expect(driver.find('group', 'Flights').getByRole('switch')).toBeChecked();
});

test('a full history drops an unnamed search, and asks about a named one', async ({ driver }) => {
  async function saveAs(name) {
    await driver.tap('Save');
    await driver.type('Name (optional)', name);
    await driver.tap('Save');
  }

  const savedSearches = Array.from({ length: 30 }, (_, index) =>
    aSearch({ text: `word ${index}` }, { name: index === 7 ? '' : `Search ${index}` }),
  );
  await driver.launch({ book: aBook({ savedSearches }) });
  await driver.goTo('Search');
  await searchFor(driver, 'rain');
  await saveAs('Wet');
  await driver.see('Saved to history');
  await saveAs('Wetter');
  await driver.see('It holds 30 searches. To make room, this goes: Search 0');

  await driver.tap('Remove and save', 'History');
  await expect(driver.find('button', 'Rename')).toHaveCount(30);
  await driver.see('Wet', 'Wetter', 'Search 1');
  await driver.seeNo('word 7', 'Search 0');
});

test('a badge stays across restarts until its search is opened', async ({ driver }) => {
  const search = aSearch({ amountMin: 60_000 }, { name: 'Big days', auto: true, lastCount: 1 });
  await driver.launch({ book: aBook({ ...records, savedSearches: [search] }) });
  await logShift(driver, { Revenue: '60000' });
  await logShift(driver, { Revenue: '59999' });
  await driver.returnAt('2027-03-21T09:00');
  await driver.see('1 new');

  await driver.restart();
  await driver.tap('Big days 2 1 new');
  await driver.see('2 shifts · 0 trips');
  await driver.goTo('Home');
  await expect(driver.find('button', 'Big days 2')).toBeVisible();
  await driver.restart();
  await expect(driver.find('button', 'Big days 2')).toBeVisible();
});

test('results are read aloud, where the language has a voice', async ({ driver, page }) => {
  const voice = await standInVoice(page);
  await driver.launch({ book: aBook(records) });
  await driver.goTo('Search');
  await searchFor(driver, 'airport');
  await driver.see('1 shift · 2 trips');

  await driver.tap('Read aloud');
  for (const sentence of [
    'Found 1 shift and 2 trips.',
    'The shift on Friday, March 19, 2027 took ¥61,000.',
    'On Friday, March 19, 2027 at 9:00 PM, a trip from Ginza to Haneda Airport for ¥2,400.',
    'On Friday, March 19, 2027 at 1:30 AM, a trip from Haneda Airport for ¥9,800.',
  ]) {
    await expect.poll(voice.saying).toBe(sentence);
    await voice.finishSentence();
  }

  for (const interrupt of [() => driver.tap('Stop'), () => driver.goTo('Settings')]) {
    await driver.tap('Read aloud');
    await expect.poll(voice.saying).toBe('Found 1 shift and 2 trips.');
    await interrupt();
    await expect.poll(voice.saying).toBeUndefined();
  }

  await chooseSetting(driver, 'Language', '日本語');
  await driver.goTo('検索');
  await driver.see('この端末は読み上げに対応していません');
  await driver.seeNo('読み上げ');
});
