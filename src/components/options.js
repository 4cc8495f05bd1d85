import { EXPENSE_CATEGORIES, FARE_SOURCES, DAY_MARKS } from '../constants/choices';
import { EXPENSE_ICONS, FARE_SOURCE_ICONS, MARK_LOOKS } from '../constants/icons';
import { monthOf } from '../domain/dates';
import { monthsOfYear } from '../domain/periods';

/** `chosen` is one value, or a list where several can be on. */
export const choiceRoles = (chosen) =>
  Array.isArray(chosen)
    ? { groupRole: 'group', role: 'checkbox', isChosen: (value) => chosen.includes(value) }
    : { groupRole: 'radiogroup', role: 'radio', isChosen: (value) => chosen === value };

/** Options for values that the string tables name under `group`. */
export const optionsOf = (t, group, values, icons = {}) =>
  values.map((value) => ({ value, label: t(`${group}.${value}`), icon: icons[value] }));

export const fareSourceOptions = (t) => optionsOf(t, 'fareSource', FARE_SOURCES, FARE_SOURCE_ICONS);
export const categoryOptions = (t) => optionsOf(t, 'category', EXPENSE_CATEGORIES, EXPENSE_ICONS);

export const markOptions = (t) =>
  DAY_MARKS.map((value) => ({ value, label: t(`mark.${value}`), icon: MARK_LOOKS[value].icon }));

export const monthOptions = (format, year) =>
  monthsOfYear({ start: `${year}-01-01` }).map(({ start }) => ({
    value: monthOf(start),
    label: format.date(start, 'monthOnly'),
  }));
