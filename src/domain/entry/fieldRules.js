import * as v from 'valibot';
import { CURRENCIES } from '../../constants/currencies';
import { ENTRY_LIMITS } from '../../constants/limits';
import { latestDate } from '../dates';
import { readNumber, readTime } from './typedText';

/**
 * The rule for each kind of field, from typed text to stored value.
 * A field is required unless it says what `blank` stands for.
 * `explain(error, values)` words an error in the driver's language.
 */
export function fieldRules({ scale, currency, decimalMark, today, explain }) {
  const typed = (read, blank) =>
    v.pipe(
      v.string(),
      v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
        const isBlank = text.trim() === '';
        if (isBlank && blank !== undefined) return blank;
        const { value, error, limit } = isBlank ? { error: 'required' } : read(text);
        if (!error) return value;
        addIssue({ message: explain(error, { limit }) });
        return NEVER;
      }),
    );

  const number = ({ digits, signs, limit, divisor = 1, blank }) =>
    typed((text) => {
      const { value, error } = readNumber(text, { digits, decimalMark, signs });
      if (error) return { error };
      return value > limit * 10 ** digits
        ? { error: 'tooLarge', limit }
        : { value: value / divisor };
    }, blank);

  const textUpTo = (limit) =>
    v.check(
      (text) => text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit),
      () => explain('tooLong', { limit }),
    );

  return {
    amount: ({ limit = ENTRY_LIMITS.amount, blank } = {}) =>
      number({ digits: scale, signs: [currency, ...CURRENCIES[currency].signs], limit, blank }),
    count: ({ limit, blank }) => number({ digits: 0, limit, blank }),
    percent: ({ blank } = {}) =>
      number({ digits: 2, signs: ['%'], limit: 100, divisor: 100, blank }),
    distance: () => number({ digits: 2, limit: ENTRY_LIMITS.distance, divisor: 100, blank: null }),
    time: ({ blank } = {}) => typed(readTime, blank),
    date: () => v.pipe(v.string(), v.maxValue(latestDate(today), explain('tooFarAhead'))),
    longText: () => v.pipe(v.string(), textUpTo(ENTRY_LIMITS.longText)),
    shortText: () => v.pipe(v.string(), v.trim(), textUpTo(ENTRY_LIMITS.shortText)),

    /** A rule over several fields, whose error shows under the first. */
    across: (names, holds, error) =>
      v.forward(
        v.partialCheck(
          names.map((name) => [name]),
          holds,
          explain(error),
        ),
        [names[0]],
      ),
  };
}

/** What a field holds so far, or null while it is blank or wrong. */
export function valueSoFar(rule, text) {
  const result = v.safeParse(rule, text);
  return result.success ? result.output : null;
}
