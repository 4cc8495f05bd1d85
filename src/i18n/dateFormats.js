import { format } from 'date-fns/format';
import { cacheByText } from '../domain/caches';
import { dayInMonth, toLocalDate } from '../domain/dates';
import { minutesOnDuty, onPlainDay, timeAt, timeOf } from '../domain/times';

const LONG_MONTH = '2001-01';

export function dateFormats({ t, conventions: { dateLocale, patterns }, is24Hour }) {
  const styled = (moment, style) => format(moment, patterns[style], { locale: dateLocale });
  const date = (text, style = 'day') => styled(toLocalDate(text), style);
  const time = cacheByText((text) => (is24Hour ? text : styled(onPlainDay(text), 'time12')));
  const span = (from, to) => t('common.span', { from, to }).trim();
  const range = ({ start, end }, style) => span(date(start, style), date(end, style));
  /** Empty in a language whose `patterns.periodName` is empty. */
  const formatPeriodName = (period) => patterns.periodName && date(period.end, 'periodName');

  const duration = (minutes) =>
    t('common.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });

  return {
    date,
    time,
    span,
    range,
    duration,
    timeInShift: (text, isNextDay) => time(text) + (isNextDay ? ' +1' : ''),
    instant: (iso) => `${styled(new Date(iso), 'dayInYear')} ${time(timeOf(new Date(iso)))}`,
    periodName: formatPeriodName,
    period: (period) => [formatPeriodName(period), range(period)].join(' ').trim(),
    month: (month) => date(dayInMonth(month, 1), 'month'),
    dayOfMonth: (day) => date(dayInMonth(LONG_MONTH, day), 'dayOfMonth'),
    weekday: (weekday, width = 'abbreviated') => dateLocale.localize.day(weekday, { width }),
    hour: (hour) => styled(onPlainDay(timeAt(hour * 60)), is24Hour ? 'hour24' : 'hour12'),
    hours: ({ startTime, endTime }) =>
      startTime || endTime
        ? span(startTime ? time(startTime) : '', endTime ? time(endTime) : '')
        : '',
    onDuty: (shift) => (minutesOnDuty(shift) ? duration(minutesOnDuty(shift)) : ''),
  };
}
