import { dateOf } from '../../src/domain/dates';
import { supportedLanguage } from '../../src/i18n/languages';
import { createStore } from '../../src/services/store/createStore';
import { INDEX_KEY } from '../../src/services/store/storeIndex';
import { sampleBook } from './sampleBook';

/** Stores a book in empty storage through the app's own store. */
export async function fillStorage(storage, book, today) {
  const store = createStore({
    storage,
    defaults: () => ({ ...book.settings, today }),
    notify() {},
    onMonthLoaded() {},
  });
  await store.open();
  await store.change(() => book);
  await store.loadAll();
}

export async function fillWithSample(storage, { years, seed = 1, services }) {
  if (await storage.load(INDEX_KEY)) return;
  const today = dateOf(new Date());
  const language = supportedLanguage(services.locale.read().languageTags);
  await fillStorage(storage, sampleBook({ years, seed, today, language }), today);
}
