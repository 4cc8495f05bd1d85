import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { fillStorage } from '../../../dev/sample/fillWithSample';
import { createMemoryStorage } from '../../support/memoryStorage';
import { browserStorage } from './browserStorage';
import { createChecks } from './checks';
import { startingWith } from './names';

const NOW = '2027-03-20T14:00';
const inTokyo = (wallClock) => new Date(`${wallClock}:00+09:00`);

async function storedEntries(book) {
  const storage = createMemoryStorage();
  await fillStorage(storage, book, NOW.slice(0, 10));
  return [...storage.entries];
}

/** Uses the app as a driver does: by the roles and names of what is on top. */
export function createDriver(page) {
  const storage = browserStorage(page);
  const top = page.locator('#root, [role=dialog], [role=alertdialog]').last();
  const find = (role, name) => top.getByRole(role, { name, exact: true });
  // A screen under an editor may stay laid out, hidden only from screen readers.
  const uncovered = page.locator(':not([aria-hidden=true] *)');
  const text = (words) =>
    top.getByText(words, { exact: true }).and(uncovered).filter({ visible: true });
  const setClock = (wallClock) => page.clock.setSystemTime(inTokyo(wallClock));
  const firstScreen = () => find('button').first().waitFor();

  async function reloadApp() {
    await page.reload();
    await firstScreen();
  }

  let taps = 0;
  function press(target) {
    taps += 1;
    return target.click();
  }
  const pressEach =
    (role) =>
    async (...names) => {
      for (const name of names) await press(find(role, name));
    };
  const tap = pressEach('button');

  return {
    ...createChecks({ find, text }),
    storage,
    find,
    text,
    setClock,

    /** Without a book, this is a fresh install. */
    async launch({ book, now = NOW } = {}) {
      await setClock(now);
      if (book) {
        // Any page of the origin can reach its database.
        await page.goto('/metadata.json');
        await storage.write(await storedEntries(book));
      }
      await page.goto('/');
      await firstScreen();
    },

    /**
     * Restarts with no editor open. A closed editor removes its draft asynchronously, and a reload
     * before that commits would open the draft dialog over Home.
     */
    async restart() {
      await expect.poll(storage.read).not.toHaveProperty('draft');
      await reloadApp();
    },

    /** Restarts from an open editor, once the stored draft contains `expectedText`. */
    async restartWithDraft(expectedText) {
      await expect
        .poll(storage.read)
        .toHaveProperty('draft', expect.stringContaining(expectedText));
      await reloadApp();
    },

    /** Brings the app to the foreground at a later time. */
    async returnAt(wallClock) {
      await setClock(wallClock);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },

    tap,
    choose: pressEach('radio'),
    tick: pressEach('checkbox'),
    toggle: pressEach('switch'),
    goTo: pressEach('tab'),
    /** Taps the row whose name begins with these words. */
    open: (words) => tap(startingWith(words)),
    tapIn: (card, name) => press(find('group', card).getByRole('button', { name })),
    type: (name, words) => find('textbox', name).fill(words),

    async fillIn(fields) {
      for (const [name, words] of Object.entries(fields)) await this.type(name, words);
    },

    /** Sets a date or a time in the picker that the named button opens. */
    async pick(button, value) {
      await this.open(button);
      await top.locator('input[type=date], input[type=time]').fill(value);
      await tap('Done');
    },

    async countTaps(steps) {
      const before = taps;
      await steps();
      return taps - before;
    },

    /** The { name, buffer } that `steps` hands to the share sheet. */
    async sharedFile(steps) {
      const [download] = await Promise.all([page.waitForEvent('download'), steps()]);
      return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
    },

    /** Answers the file picker that the named button opens. */
    async pickFile(button, { name, buffer }) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), this.open(button)]);
      await chooser.setFiles({ name, buffer, mimeType: 'application/zip' });
    },
  };
}
