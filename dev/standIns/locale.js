import countryToCurrency from 'country-to-currency';

/** A browser tells only its languages, so the rest follows from the first one's region. */
function read() {
  const preferred = new Intl.Locale(navigator.language).maximize();
  // Not every browser has these two. The week counts from Monday 1 to Sunday 7.
  const clock = preferred.getHourCycles?.()[0];
  const week = preferred.getWeekInfo?.();
  return {
    languageTags: [...navigator.languages],
    currency: countryToCurrency[preferred.region] ?? null,
    region: preferred.region ?? null,
    firstWeekday: week ? week.firstDay % 7 : null,
    uses24HourClock: clock ? clock === 'h23' : null,
  };
}

export const locale = { read };
