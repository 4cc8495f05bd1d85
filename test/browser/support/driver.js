import { fillStorage } from '../../../dev/sample/fillWithSample';
import { browserStorage } from './browserStorage';

export const NOW = '2027-03-20T14:00';
const inTokyo = (wallClock) => new Date(`${wallClock}:00+09:00`);

async function storedEntries(book) {
  const entries = new Map();
  const storage = {
    load: async (key) => entries.get(key) ?? null,
    save: async (key, text) => entries.set(key, text),
    remove: async (key) => entries.delete(key),
  };
  await fillStorage(storage, book, NOW.slice(0, 10));
  return [...entries];
}

/** Uses the app as a driver does: by the roles and names of what is on top. */
export function createDriver(page) {
  const storage = browserStorage(page);
  const top = page.locator('#root, [role=dialog], [role=alertdialog]').last();
  const find = (role, name) => top.getByRole(role, { name, exact: true });

  return {
    storage,
    find,
    text: (text) => top.getByText(text, { exact: true }).filter({ visible: true }),
    setClock: (wallClock) => page.clock.setSystemTime(inTokyo(wallClock)),

    /** Without a book, this is a fresh install. */
    async launch({ book, now = NOW } = {}) {
      await this.setClock(now);
      if (book) {
        // Any page of the origin can reach its database.
        await page.goto('/metadata.json');
        await storage.write(await storedEntries(book));
      }
      await page.goto('/');
    },

    async tap(...names) {
      for (const name of names) await find('button', name).click();
    },
    choose: (name) => find('radio', name).click(),
    type: (name, text) => find('textbox', name).fill(text),
    goTo: (tab) => find('tab', tab).click(),
  };
}
