import { getCalendars, getLocales } from 'expo-localization';

/** The phone's regional settings. Whatever it does not tell is null. */
function read() {
  const locales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    currency: locales[0].currencyCode,
    region: locales[0].regionCode,
    // The library counts from Sunday 1, the app from Sunday 0.
    firstWeekday: firstWeekday ? firstWeekday - 1 : null,
    uses24HourClock: uses24hourClock,
  };
}

export const locale = { read };
