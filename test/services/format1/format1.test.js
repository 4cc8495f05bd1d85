// These files are what version 1.0 wrote, and what drivers' phones hold. Never regenerate them.
import { readFileSync } from 'node:fs';
import { bookFromLists } from '../../../src/domain/book/book';
import { freezeDate, launch, listsOf, recordsOf } from '../../support/storedBooks';
import { readBytes } from '../backup/backupFiles';
import records from './records.json';
import stored from './stored.json';

freezeDate();

const whole = listsOf(bookFromLists(records));

describe('stored format 1', () => {
  let app;
  beforeEach(async () => {
    app = await launch(Object.entries(stored));
  });

  test('opens with every field', async () => {
    expect(await recordsOf(app)).toEqual(whole);
  });

  test('gives back a part that was set aside at another scale', async () => {
    expect(app.shown.damaged).toMatchObject([{ part: 'expenses.2024-06', dismissed: true }]);
    await app.logbook.retryDamaged();
    expect(app.shown.book.expenses['2024-06']).toMatchObject([{ amount: 1500 }]);
  });

  test('gives back the book that a restore replaced', async () => {
    await app.logbook.undoRestore();
    expect(await recordsOf(app)).toMatchObject({
      scale: 2,
      settings: { currency: 'USD' },
      shifts: [{ date: '2027-03-02', revenue: 30_041 }],
    });
  });
});

test('backup format 1 opens with every field', async () => {
  const bytes = Uint8Array.from(readFileSync(require.resolve('./backup.zip')));
  const { book, ...manifest } = await readBytes(bytes);
  expect(listsOf(book)).toEqual(whole);
  expect(manifest).toEqual({
    createdAt: '2027-03-01T00:00:00.000Z',
    missing: ['expenses.2024-06'],
  });
});
