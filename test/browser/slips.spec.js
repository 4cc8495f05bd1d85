import { aBook, aShift, aTrip, workdays } from '../support/records';
import { expect, test } from './support/fixtures';

test('End shift misses neither a fare on the keypad nor one added in the editor', async ({
  driver,
}) => {
  await driver.launch({ book: aBook() });
  await driver.tap('Start shift', '9', '00', 'Add fare');
  await driver.see('¥900 added');
  await driver.tap('3', '4', '00', 'End shift');
  await driver.see('Add ¥3,400 first?');
  await driver.tap('Add fare');
  await driver.seeFields({ Revenue: '4300' });

  const addDispatchedTrip = async () => {
    await driver.tap('Add trip');
    await driver.type('Fare', '5000');
    await driver.choose('Dispatch');
    await driver.tap('Save');
  };
  await addDispatchedTrip();
  await driver.seeFields({ Revenue: '9300', 'Dispatched pickups': '1' });

  await driver.type('Revenue', '20000');
  await addDispatchedTrip();
  await driver.seeFields({ Revenue: '20000', 'Dispatched pickups': '2' });
});

test('a second tap on Undo removes no second fare', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('Start shift', '4', '00', 'Add fare', '5', '00', 'Add fare');
  await driver.see(/^2 trips/);
  await driver.tap('Undo last fare');
  await driver.see(/^1 trip/, 'Trip deleted');
  await expect(driver.find('button', 'Undo last fare')).toBeDisabled();

  await driver.tap('6', '00', 'Add fare');
  await expect(driver.find('button', 'Undo last fare')).toBeEnabled();
});

test('undoing a discard replaces an empty shift started since', async ({ driver }) => {
  await driver.launch({ book: aBook() });
  await driver.tap('Start shift', '4', '00', 'Add fare');
  await driver.see(/^1 trip/);
  await driver.tap('Discard shift', 'Discard', 'Start shift');
  await driver.see(/^0 trips/);
  await driver.tap('Undo');
  await driver.see(/^1 trip/);
  await driver.tap('End shift', 'Save');
  await driver.see('Start shift');
});

test("after the cutoff, a running shift's forecast stays off the new period's card", async ({
  driver,
}) => {
  await driver.launch({
    book: aBook({
      shifts: [
        aShift('2027-03-10', 40_000),
        aShift('2027-03-15', 0, { startTime: '18:00', running: true }),
      ],
      dayPlans: workdays('2027-03-15'),
    }),
    now: '2027-03-16T01:00',
  });
  await driver.see('Heading for ¥80,000 by Mar 15');
  await expect(driver.find('group', 'This period')).not.toContainText('Heading for');
});

test('a top place opens its own trips, not those of places with longer names', async ({
  driver,
}) => {
  const shift = aShift('2027-03-17', 9000);
  const trips = ['Shibuya', 'Shibuya Station'].map((pickupPlace) =>
    aTrip(shift, '21:00', 1000, { pickupPlace }),
  );
  await driver.launch({ book: aBook({ shifts: [shift], trips }) });
  await driver.goTo('Reports');
  await driver.open('Shibuya ¥1,000');
  await driver.see('0 shifts · 1 trip');
  await driver.tap('Filters');
  await driver.type('Pickup place', 'Shibu');
  await driver.see('0 shifts · 2 trips');
});

test('looking at another pay template loses nothing typed under the first', async ({ driver }) => {
  await driver.launch({
    book: aBook({
      settings: {
        commissionRate: 55,
        payRule: { fixed: 190_000, tiers: [{ from: 400_000, rate: 60 }] },
      },
    }),
  });
  await driver.goTo('Settings');
  await driver.open('Pay rules');
  await driver.choose('Daily lease', 'Base pay plus a share');
  await driver.seeFields({
    'Fixed pay per period': '190000',
    'Commission rate (%)': '55',
    'Tier 1 from': '400000',
  });
});
