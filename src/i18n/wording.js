import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { cacheByText } from '../domain/caches';
import { dateFormats } from './dateFormats';
import { LANGUAGE_TABLES, primaryTag, supportedLanguage } from './languages';
import { numberFormats } from './numberFormats';

/**
 * A phone in the app's language knows how its region writes that language: weeks from Monday in
 * Britain, 1,234.50 in Mexico.
 */
function regionalHabits(language, { languageTags: [phoneTag = ''], region, firstWeekday }) {
  const primary = primaryTag(language);
  if (primaryTag(phoneTag) !== primary) return { locale: language };
  // Intl throws on a malformed region.
  const hasRegion = /^([A-Z]{2}|\d{3})$/.test(region);
  return { locale: hasRegion ? `${primary}-${region}` : language, firstWeekday };
}

/**
 * Everything that puts records into words: `t` for sentences, `format` for values, and `write`
 * for a value as the driver would type it. `phone` is what the locale service reads.
 */
export function createWording({ language: tag, currency, scale, phone }) {
  const language = supportedLanguage([tag, ...phone.languageTags]);
  const { conventions, strings } = LANGUAGE_TABLES[language].load();
  const { locale, firstWeekday } = regionalHabits(language, phone);

  const i18next = createInstance();
  i18next.init({
    lng: locale,
    resources: { [locale]: { translation: strings } },
    initAsync: false,
    // React and the PDF writer escape for themselves.
    interpolation: { escapeValue: false },
  });
  const plain = cacheByText((key) => i18next.t(key));
  const t = (key, values) => (values ? i18next.t(key, values) : plain(key));

  const is24Hour = phone.uses24HourClock ?? conventions.uses24HourClock;

  const { typedAmount, typedNumber, decimalMark, ...numbers } = numberFormats({
    locale,
    currency,
    scale,
    conventions,
  });
  // The built-in `number` format creates and retains an Intl.NumberFormat for each distinct `count`.
  i18next.services.formatter.add('number', numbers.number);
  const dates = dateFormats({ t, conventions, is24Hour });
  const orBlank = (toText) => (value) => ((value ?? null) === null ? '' : toText(value));

  return {
    t,
    format: { ...numbers, ...dates },
    write: {
      amount: orBlank(typedAmount),
      number: orBlank(typedNumber),
      time: orBlank(dates.time),
    },
    language,
    currency,
    scale,
    firstWeekday: firstWeekday ?? conventions.firstWeekday,
    is24Hour,
    decimalMark,
    usesPhoneFont: conventions.usesPhoneFont,
  };
}

/** Short facts on one line, leaving out those that are absent. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
