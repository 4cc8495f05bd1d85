import { startDayInWords } from '../../../src/i18n/phrases';
import { wordingIn } from './support';

const TUESDAY = '2027-03-16';

test.each([
  ['en', 'Mar 16', 'Tue, Mar 16', 'Mar 16, 2027', 'Tue, Mar 16, 2027', 'Mar 16'],
  ['de', '16. März', 'Di., 16. März', '16.03.2027', 'Di., 16.03.2027', '16.3.'],
  ['es', '16 mar', 'mar 16 mar', '16 mar 2027', 'mar, 16 mar 2027', '16 mar'],
  ['ja', '3月16日', '3月16日(火)', '2027年3月16日', '2027年3月16日(火)', '3/16'],
  ['ko', '3월 16일', '3월 16일(화)', '2027. 3. 16.', '2027년 3월 16일(화)', '3/16'],
  ['zh-TW', '3月16日', '3月16日(二)', '2027/3/16', '2027年3月16日(二)', '3/16'],
])('%s writes a date in each style', (language, ...expected) => {
  const { format } = wordingIn(language);
  const styles = ['day', 'dayOfWeek', 'dayInYear', 'full', 'axisDay'];
  expect(styles.map((style) => format.date(TUESDAY, style))).toEqual(expected);
});

test.each([
  ['en', 'March 2027', 'Mar', '2027', 'Sun', 'Saturday'],
  ['de', 'März 2027', 'Mär', '2027', 'So.', 'Samstag'],
  ['es', 'marzo de 2027', 'mar', '2027', 'dom', 'sábado'],
  ['ja', '2027年3月', '3月', '2027年', '日', '土曜日'],
  ['ko', '2027년 3월', '3월', '2027년', '일', '토요일'],
  ['zh-TW', '2027年3月', '3月', '2027年', '週日', '星期六'],
])('%s names months, years and weekdays', (language, ...expected) => {
  const { date, month, weekday } = wordingIn(language).format;
  const months = [month('2027-03'), date('2027-03-01', 'monthOnly'), date('2027-03-01', 'year')];
  expect([...months, weekday(0), weekday(6, 'wide')]).toEqual(expected);
});

test.each([
  ['en', 16, '16th to 15th · Mar 16 – Apr 15'],
  ['en', 22, '22nd to 21st · Feb 22 – Mar 21'],
  ['en', 1, '1st to month end · Mar 1 – Mar 31'],
  ['de', 16, '16. bis 15. · 16. März – 15. Apr.'],
  ['es', 16, 'Del 16 al 15 · 16 mar – 15 abr'],
  ['ja', 16, '16日〜15日締め · 4月度 3月16日〜4月15日'],
  ['ja', 1, '1日〜月末締め · 3月度 3月1日〜3月31日'],
  ['ko', 16, '16일 ~ 15일 마감 · 3월 16일 ~ 4월 15일'],
  ['zh-TW', 16, '16日至次月15日 · 3月16日～4月15日'],
])('%s shows start day %i as %s', (language, day, expected) => {
  expect(startDayInWords(wordingIn(language), day, '2027-03-20')).toBe(expected);
});

describe.each([
  ['en', ['12:05 AM', '12:00 PM', '11:40 PM'], '11pm', '23:00'],
  ['de', ['12:05 AM', '12:00 PM', '11:40 PM'], '23 Uhr', '23 Uhr'],
  ['es', ['12:05 a.m.', '12:00 p.m.', '11:40 p.m.'], '11pm', '23 h'],
  ['ja', ['午前0:05', '午後0:00', '午後11:40'], '23時', '23時'],
  ['ko', ['오전 12:05', '오후 12:00', '오후 11:40'], '23시', '23시'],
  ['zh-TW', ['上午12:05', '下午12:00', '下午11:40'], '23時', '23時'],
])('times and chart hours in %s', (language, twelveHourTimes, twelveHourLabel, dayHourLabel) => {
  const TIMES = ['00:05', '12:00', '23:40'];

  test('follow a phone on the 12-hour clock', () => {
    const { time, hour } = wordingIn(language, 'JPY', { uses24HourClock: false }).format;
    expect([...TIMES.map(time), hour(23)]).toEqual([...twelveHourTimes, twelveHourLabel]);
  });

  test('follow a phone on the 24-hour clock', () => {
    const { time, hour } = wordingIn(language, 'JPY', { uses24HourClock: true }).format;
    expect([...TIMES.map(time), hour(23)]).toEqual([...TIMES, dayHourLabel]);
  });
});

test.each([
  ['en', '10:30 AM – 1:15 AM', '14 h 45 min'],
  ['de', '10:30 – 01:15', '14 Std. 45 Min.'],
  ['es', '10:30 – 01:15', '14 h 45 min'],
  ['ja', '10:30〜01:15', '14時間45分'],
  ['ko', '오전 10:30 ~ 오전 1:15', '14시간 45분'],
  ['zh-TW', '上午10:30～上午1:15', '14小時45分'],
])('%s writes a shift past midnight as %s, %s', (language, ...expected) => {
  const { hours, onDuty } = wordingIn(language).format;
  const shift = { startTime: '10:30', endTime: '01:15' };
  expect([hours(shift), onDuty(shift)]).toEqual(expected);
});

test.each([
  ['10:30', null, '10:30 –'],
  [null, '01:15', '– 01:15'],
  [null, null, ''],
])('a shift from %p to %p reads %p and has no length', (startTime, endTime, expected) => {
  const { hours, onDuty } = wordingIn('de').format;
  expect([hours({ startTime, endTime }), onDuty({ startTime, endTime })]).toEqual([expected, '']);
});
