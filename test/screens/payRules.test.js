import { aBook } from '../support/records';
import { field, launch, shown, storedBook, tap, type } from './support/driver';

const LEASE_SETTINGS = { commissionRate: 100, payRule: { perShift: -10_000 } };

test('deleting a pay rule also clears its commission rate', async () => {
  const storage = await launch(aBook({ settings: LEASE_SETTINGS }));
  await tap('Settings', 'Pay rules', 'Delete', 'Delete');
  const { settings } = await storedBook(storage);
  expect(settings).toMatchObject({ commissionRate: null, payRule: null });
});

test('the commission rate is required while a pay rule exists', async () => {
  await launch(aBook({ settings: LEASE_SETTINGS }));
  await tap('Settings', 'Commission rate');
  await type('Commission rate (%)', '');
  await tap('Save');
  expect(shown('Fill this in.')).toBeOnTheScreen();
});

test('returning to a template keeps the tax that was typed under another', async () => {
  await launch(aBook());
  await tap('Settings', 'Pay rules', 'Daily lease');
  await type('Tax included in fares (%)', '10');
  await tap('Flat share');
  expect(field('Tax included in fares (%)')).toHaveDisplayValue('10');
});
