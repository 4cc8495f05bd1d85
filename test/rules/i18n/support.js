import { CURRENCIES } from '../../../src/constants/currencies';
import { LANGUAGE_TABLES } from '../../../src/i18n/languages';
import { createWording } from '../../../src/i18n/wording';

const SILENT_PHONE = { languageTags: [], region: null, firstWeekday: null, uses24HourClock: null };

/** Wording on a phone that tells nothing about itself but what is given. */
export const wordingIn = (language, currency = 'JPY', { scale, ...phone } = {}) =>
  createWording({
    language,
    currency,
    scale: scale ?? CURRENCIES[currency].digits,
    phone: { ...SILENT_PHONE, ...phone },
  });

export const phoneSetTo = (tag) => ({ languageTags: [tag], region: tag.split('-').at(-1) });

/** Versions of Intl differ in which space and which apostrophe they write. */
export const plain = (text) => text.replace(/[\u00a0\u202f]/g, ' ').replace(/’/g, "'");

const entriesUnder = (group, prefix) =>
  Object.entries(group).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : entriesUnder(value, `${prefix}${name}.`),
  );

/** A language's strings by dotted key. */
export const stringsOf = (language) =>
  Object.fromEntries(entriesUnder(LANGUAGE_TABLES[language].load().strings, ''));

export const withoutPluralForm = (key) => key.replace(/_[a-z]+$/, '');
