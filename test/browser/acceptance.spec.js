import { aBook, aShift, workdays } from '../support/records';
import { expect, test } from './support/fixtures';

test('3. period figures', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      settings: { goalPerPeriod: 600_000, commissionRate: 50 },
      shifts: [aShift('2027-03-17', 40_000), aShift('2027-03-19', 60_000)],
      dayPlans: workdays('2027-03-22', '2027-03-24', '2027-03-26'),
    }),
  });
  await expect(driver.find('group', 'Average, ¥50,000')).toBeVisible();
  await expect(driver.find('group', /^Needed average, ¥166,667/)).toBeVisible();
  await driver.tap('Estimated gross pay, ¥50,000', 'Close', 'New shift');
  await driver.type('Revenue', '5');
  await driver.tap('Back', 'Discard');
  await expect(driver.text('2 done · 3 planned')).toBeVisible();
});
