import { aBook } from '../support/records';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

/** Relative to the card, because Playwright scrolls the page when it retries a click. */
async function getKeyOffset(driver) {
  const keyBox = await driver.find('button', '1').boundingBox();
  const cardBox = await driver.find('group', 'On shift').boundingBox();
  return keyBox.y - cardBox.y;
}

test('a toast covers neither the fare display nor the keys', async ({ driver, page }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('Start shift', '4', '00', 'Add fare', 'Undo last fare');
  await driver.see('Trip deleted');
  await driver
    .text('Use only when safely parked')
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const toastBox = await page.locator('[aria-live]', { hasText: 'Trip deleted' }).boundingBox();
  const displayBox = await driver.find('button', '5 minutes earlier').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(displayBox.y);
});

test('the largest fare does not move the keys', async ({ driver }) => {
  await driver.launch({ book: aBook(), now: '2027-03-20T22:48' });
  await driver.tap('Start shift');
  const expectedOffset = await getKeyOffset(driver);
  await driver.tap('1', '0', '00', '00', '00');
  await driver.see('¥10,000,000');
  expect(await getKeyOffset(driver)).toBe(expectedOffset);
});

test('a long confirmation does not move the keys', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('Start shift');
  const expectedOffset = await getKeyOffset(driver);
  await driver.tap('1', '2', '4', '0', '00', 'Add fare');
  await driver.see('¥124,000 added');
  expect(await getKeyOffset(driver)).toBe(expectedOffset);
});
