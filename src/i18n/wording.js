import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { dateFormats } from './dateFormats';
import { LANGUAGE_TABLES, supportedLanguage } from './languages';
import { numberFormats } from './numberFormats';

/**
 * Everything that puts records into words: `t` for sentences, `format` for values, and `write`
 * for a value as the driver would type it. `phone` is what the locale service reads.
 */
export function createWording({ language: tag, currency, scale, phone }) {
  const language = supportedLanguage([tag, ...phone.languageTags]);
  const { conventions, strings } = LANGUAGE_TABLES[language].load();

  const i18next = createInstance();
  i18next.init({
    lng: language,
    resources: { [language]: { translation: strings } },
    initAsync: false,
    // React and the PDF writer escape for themselves.
    interpolation: { escapeValue: false },
  });
  const t = i18next.getFixedT(language);

  // A phone in the same language knows the region's week: Monday in Britain, Sunday in the US.
  const isPhoneLanguage = phone.languageTags[0]?.startsWith(language.slice(0, 2));
  const firstWeekday = (isPhoneLanguage ? phone.firstWeekday : null) ?? conventions.firstWeekday;
  const is24Hour = phone.uses24HourClock ?? conventions.uses24HourClock;

  const { typedAmount, typedNumber, ...numbers } = numberFormats({
    language,
    currency,
    scale,
    conventions,
  });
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
    firstWeekday,
    is24Hour,
    decimalMark: conventions.decimalMark,
    usesPhoneFont: conventions.usesPhoneFont,
  };
}

/** Short facts on one line, leaving out those that are absent. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
