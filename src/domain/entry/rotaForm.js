import * as v from 'valibot';
import { DAY_MARKS } from '../../constants/choices';
import { ALTERNATE_DAYS, cycleFrom, nextRotaStart, ROTA_SPANS, weeklyCycle } from '../rota';

const ROTAS = {
  remembered: (_values, remembered) => remembered,
  weekdays: ({ start, weekdays }) => ({ anchor: start, cycle: weeklyCycle(weekdays, start) }),
  alternate: ({ start }) => ({ anchor: start, cycle: ALTERNATE_DAYS }),
  custom: ({ start, cycle }) => ({ anchor: start, cycle }),
};

export const rotaPatterns = (remembered) =>
  Object.keys(ROTAS).filter((pattern) => remembered || pattern !== 'remembered');

/** The rota that the form describes, or null while it has no workday. */
export function rotaOf(values, remembered) {
  const rota = ROTAS[values.pattern](values, remembered);
  return rota?.cycle.includes('work') ? rota : null;
}

export const rotaForm = (rules, remembered) =>
  v.pipe(
    v.object({
      pattern: v.picklist(rotaPatterns(remembered)),
      weekdays: v.array(v.number()),
      cycle: v.array(v.picklist(DAY_MARKS)),
      start: rules.date(),
      span: v.picklist(ROTA_SPANS),
    }),
    rules.across(['pattern'], (values) => Boolean(rotaOf(values, remembered)), 'noWorkday'),
  );

export function rotaAsOffered(book, today) {
  const { rota } = book.settings;
  const start = nextRotaStart(book, today);
  return {
    pattern: rota ? 'remembered' : 'weekdays',
    weekdays: [1, 2, 3, 4, 5],
    cycle: rota ? cycleFrom(rota, start) : [],
    start,
    span: 'period',
  };
}
