import { readTime } from '../../../src/domain/entry/typedText';
import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { forAll } from '../support/forAll';
import { anyTime } from '../support/plainCalendar';
import { wordingIn } from '../support/typing';

test.each([
  ['2340', '23:40'],
  ['9:05', '09:05'],
  ['２３：４０', '23:40'],
  ['11:40 pm', '23:40'],
  ['25:30', '01:30'],
  ['905', '09:05'],
  ['9', '09:00'],
  ['0005', '00:05'],
  ['2400', '00:00'],
  ['23.40', '23:40'],
  ['23h40', '23:40'],
  ['12am', '00:00'],
  ['12:15 PM', '12:15'],
  ['1140p', '23:40'],
  ['11:40\u202fp. m.', '23:40'],
  ['23:40 PM', '23:40'],
  ['9時5分', '09:05'],
  ['9時半', '09:30'],
  ['25時', '01:00'],
  ['午後0:30', '12:30'],
  ['午後11時', '23:00'],
  ['오후 11시 40분', '23:40'],
  ['9시 반', '09:30'],
  ['下午3點半', '15:30'],
  ['23:40 Uhr', '23:40'],
  ['23 h', '23:00'],
  ['11:40 nachm.', '23:40'],
  ['12:05 vorm.', '00:05'],
])('%j is %s', (text, value) => expect(readTime(text)).toEqual({ value }));

test.each([
  '9:5',
  '9:60',
  '2360',
  '36:00',
  '30',
  '12345',
  '13:00 am',
  '25:30 pm',
  '9 pm am',
  '-1:00',
  '9:',
  'pm',
  'noon',
])('%j is not a time', (text) => expect(readTime(text)).toEqual({ error: 'notTime' }));

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  test.each([12, 24])('a time on the %i-hour clock reads back the same', (hours) => {
    const { write } = wordingIn({ language, currency: 'JPY', uses24HourClock: hours === 24 });
    forAll([anyTime], (value) => expect(readTime(write.time(value))).toEqual({ value }));
  });
});
