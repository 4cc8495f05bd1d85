import { de } from './de';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import { ko } from './ko';
import { zhTW } from './zhTW';

// Behind functions, so that start-up evaluates only the language in use.
export const LANGUAGE_TABLES = {
  en: { name: 'English', load: () => en },
  ja: { name: '日本語', load: () => ja },
  ko: { name: '한국어', load: () => ko },
  'zh-TW': { name: '繁體中文', load: () => zhTW },
  es: { name: 'Español', load: () => es },
  de: { name: 'Deutsch', load: () => de },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGE_TABLES);

export const primaryTag = (tag) => tag.toLowerCase().split(/[-_]/)[0];

/** The first of these BCP 47 tags that the app speaks. Any Chinese gets the one that it has. */
export const supportedLanguage = (tags) =>
  tags
    .map((tag) => LANGUAGE_CODES.find((code) => primaryTag(code) === primaryTag(tag)))
    .find(Boolean) ?? 'en';
