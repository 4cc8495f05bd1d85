import countryToCurrency from 'country-to-currency';

/** A browser tells only its languages, so the rest follows from the first one's region. */
function read() {
  const preferred = new Intl.Locale(navigator.language).maximize();
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  // Not every browser has week information. It counts from Monday 1 to Sunday 7.
  const week = preferred.getWeekInfo?.();
  return {
    languageTags: [...navigator.languages],
    currency: countryToCurrency[preferred.region] ?? null,
    region: preferred.region ?? null,
    firstWeekday: week ? week.firstDay % 7 : null,
    uses24HourClock: !hour12,
  };
}

export const locale = { read };
