import { getCalendars, getLocales } from 'expo-localization';

import { locale } from '../../src/services/device/locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test('reads the languages in order and counts weekdays from Sunday 0', () => {
  getLocales.mockReturnValue([
    { languageTag: 'ja-JP', currencyCode: 'JPY', regionCode: 'JP' },
    { languageTag: 'en-US', currencyCode: 'USD', regionCode: 'US' },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: true }]);

  expect(locale.read()).toEqual({
    languageTags: ['ja-JP', 'en-US'],
    currency: 'JPY',
    region: 'JP',
    firstWeekday: 0,
    uses24HourClock: true,
  });
});

test('what the phone does not tell stays null', () => {
  getLocales.mockReturnValue([{ languageTag: 'es', currencyCode: null, regionCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null }]);

  expect(locale.read()).toEqual({
    languageTags: ['es'],
    currency: null,
    region: null,
    firstWeekday: null,
    uses24HourClock: null,
  });
});
