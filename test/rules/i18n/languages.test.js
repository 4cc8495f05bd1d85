import { LANGUAGE_TABLES, supportedLanguage } from '../../../src/i18n/languages';
import { phoneSetTo, wordingIn } from './support';

test.each([
  [['zh-Hant-TW'], 'zh-TW'],
  [['zh-HK'], 'zh-TW'],
  [['zh-Hans-CN'], 'zh-TW'],
  [['es-MX'], 'es'],
  [['de-AT'], 'de'],
  [['ko_KR'], 'ko'],
  [['JA-jp'], 'ja'],
  [['fr-FR'], 'en'],
  [['fr-CH', 'de-CH', 'en-GB'], 'de'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('a phone in %j starts in %s', (tags, language) => {
  expect(supportedLanguage(tags)).toBe(language);
});

test('the chosen language wins over the phone’s, unless the app does not speak it', () => {
  expect(wordingIn('ko', 'JPY', phoneSetTo('de-AT')).language).toBe('ko');
  expect(wordingIn('fr', 'JPY', phoneSetTo('de-AT')).language).toBe('de');
});

test.each`
  language   | currency | decimalMark | firstWeekday | is24Hour | usesPhoneFont
  ${'en'}    | ${'USD'} | ${'.'}      | ${0}         | ${false} | ${false}
  ${'de'}    | ${'EUR'} | ${','}      | ${1}         | ${true}  | ${false}
  ${'es'}    | ${'EUR'} | ${','}      | ${1}         | ${true}  | ${false}
  ${'ja'}    | ${'JPY'} | ${'.'}      | ${0}         | ${true}  | ${false}
  ${'ko'}    | ${'KRW'} | ${'.'}      | ${0}         | ${false} | ${true}
  ${'zh-TW'} | ${'TWD'} | ${'.'}      | ${0}         | ${false} | ${true}
`('$language has its own conventions where the phone tells none', ({ currency, ...expected }) => {
  expect(wordingIn(expected.language)).toMatchObject(expected);
  expect(LANGUAGE_TABLES[expected.language].load().conventions.currency).toBe(currency);
});

test.each([
  ['en', 'en-GB', 1, 1],
  ['es', 'es-MX', 0, 0],
  ['zh-TW', 'zh-Hans-CN', 1, 1],
  ['de', 'de-AT', null, 1],
  ['de', 'en-US', 0, 1],
  ['ko', 'kok-IN', 1, 0],
])(
  '%s on a phone in %s with first weekday %p starts weeks on %i',
  (language, tag, firstWeekday, expected) => {
    const phone = { ...phoneSetTo(tag), firstWeekday };
    expect(wordingIn(language, 'JPY', phone).firstWeekday).toBe(expected);
  },
);
