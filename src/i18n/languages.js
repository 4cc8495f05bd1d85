import { de } from './de';
import { en } from './en';
import { ja } from './ja';

// Behind functions, so that start-up evaluates only the language in use.
export const LANGUAGE_TABLES = {
  en: { name: 'English', load: () => en },
  ja: { name: '日本語', load: () => ja },
  de: { name: 'Deutsch', load: () => de },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGE_TABLES);

const primaryTag = (tag) => tag.toLowerCase().split(/[-_]/)[0];

/** The first of these BCP 47 tags that the app speaks. */
export const supportedLanguage = (tags) =>
  tags
    .map((tag) => LANGUAGE_CODES.find((code) => primaryTag(code) === primaryTag(tag)))
    .find(Boolean) ?? 'en';
