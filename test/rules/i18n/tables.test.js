import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { stringsOf, withoutPluralForm, wordingIn } from './support';

const english = stringsOf('en');
const inEnglish = (key) => english[key] ?? english[`${withoutPluralForm(key)}_other`];

const PLACEHOLDER = /{{.*?}}/g;
const placeholdersIn = (text) => (text.match(PLACEHOLDER) ?? []).sort();
const wordsIn = (text) => text.replace(PLACEHOLDER, ' ').match(/\p{L}+/gu) ?? [];

describe.each(LANGUAGE_CODES)('the %s table', (language) => {
  const strings = stringsOf(language);
  const keysWhere = (holds) => Object.keys(strings).filter((key) => holds(strings[key], key));

  test('has the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = Object.keys(english).flatMap((key) => {
      const stem = withoutPluralForm(key);
      return stem === key ? key : pluralCategories.map((form) => `${stem}_${form}`);
    });
    expect(new Set(Object.keys(strings))).toEqual(new Set(expected));
  });

  test('has the English placeholders', () => {
    const differs = (text, key) =>
      placeholdersIn(text).join() !== placeholdersIn(inEnglish(key)).join();
    expect(keysWhere(differs)).toEqual([]);
  });

  test('has no blank string or stray brace', () => {
    const isBroken = (text) => !text.trim() || /[{}]/.test(text.replace(PLACEHOLDER, ''));
    expect(keysWhere(isBroken)).toEqual([]);
  });

  test.each([
    [/^tab\./, 8],
    [/^running\.(start|addFare)$/, 7],
    [/^figure\./, 13],
  ])('keeps the words of %s within %i letters', (keys, longest) => {
    const isTooLong = (text, key) =>
      keys.test(key) && wordsIn(text).some((word) => word.length > longest);
    expect(keysWhere(isTooLong)).toEqual([]);
  });

  test.each([
    ['search.noHistory', 'common.save'],
    ['restore.undoMessage', 'restore.redo'],
    ['restore.redoMessage', 'restore.undo'],
    ['unopened.repairable', 'unopened.repair'],
    ['home.setInSettings', 'tab.Settings'],
    ['damage.setAside', 'tab.Settings'],
  ])('has %s name the control %s as it is labelled', (message, control) => {
    expect(strings[message]).toContain(strings[control]);
  });

  test.each(['tab', 'fareSource', 'category', 'mark', 'figure', 'range', 'currency'])(
    'gives each %s its own name',
    (group) => {
      const names = keysWhere((_, key) => key.startsWith(`${group}.`)).map((key) => strings[key]);
      expect([...new Set(names)]).toEqual(names);
    },
  );
});

test.each([
  ['de', ['Rooflamp', 'OK', 'Optional', 'App', 'km', 'mi', 'Euro']],
  ['es', ['Rooflamp', 'h', 'min', 'App', 'Plan', 'Total', 'km', 'mi', 'Euro']],
])('%s repeats an English string only where its own word is the same', (language, sharedWords) => {
  const words = Object.entries(stringsOf(language))
    .filter(([key, text]) => text === inEnglish(key))
    .flatMap(([, text]) => wordsIn(text));
  expect(new Set(words)).toEqual(new Set(sharedWords));
});

test.each(['ja', 'ko', 'zh-TW'])('%s has Latin letters only in names and units', (language) => {
  const NAMES_AND_UNITS = /Rooflamp|App|OK|PDF|CSV|JSON|UTF|zip|MB|km|UAE/g;
  const leftInEnglish = Object.values(stringsOf(language)).filter((text) =>
    /[a-z]/i.test(text.replace(PLACEHOLDER, '').replace(NAMES_AND_UNITS, '')),
  );
  expect(leftInEnglish).toEqual([]);
});

test.each([
  ['en', '0 trips', '1 trip', '2 trips', '1,000,000 trips'],
  ['de', '0 Fahrten', '1 Fahrt', '2 Fahrten', '1.000.000 Fahrten'],
  ['es', '0 carreras', '1 carrera', '2 carreras', '1.000.000 de carreras'],
  ['ja', '営業0回', '営業1回', '営業2回', '営業1,000,000回'],
  ['ko', '운행 0건', '운행 1건', '운행 2건', '운행 1,000,000건'],
  ['zh-TW', '0趟', '1趟', '2趟', '1,000,000趟'],
])('%s counts with its plural forms', (language, ...expected) => {
  const { t } = wordingIn(language);
  expect([0, 1, 2, 1e6].map((count) => t('count.trips', { count }))).toEqual(expected);
});

test('Japanese uses drivers’ words', () => {
  expect(stringsOf('ja')).toMatchObject({
    'search.shifts': '乗務',
    'figure.revenue': '営収',
    'mark.work': '出番',
    'mark.off': '公休',
    'mark.rest': '明け',
    'calendar.end': '締め日',
    'settings.rate': '歩率',
    'shift.startTime': '出庫',
    'shift.endTime': '帰庫',
    'trip.pickupPlace': '乗車地',
    'trip.dropoffPlace': '降車地',
    'shift.dispatchCount': '迎車回数',
    'fareSource.hail': '流し',
    'fareSource.dispatch': '無線',
    'fareSource.stand': '付け待ち',
    'fareSource.app': 'アプリ',
    'fareSource.reservation': '予約',
    'fareSource.other': 'その他',
  });
});
