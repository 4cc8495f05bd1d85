import * as v from 'valibot';
import { CURRENCIES } from '../../../src/constants/currencies';
import { fieldRules } from '../../../src/domain/entry/fieldRules';
import { createWording } from '../../../src/i18n/wording';

/** The field rules on 2027-03-20, with each error worded as its own name. */
export const rulesIn = (currency, decimalMark = '.', scale = CURRENCIES[currency].digits) =>
  fieldRules({ currency, scale, decimalMark, today: '2027-03-20', explain: (error) => error });

/** What a field or form would save; else a field's `error`, or a form's `errors` by field. */
export function entered(schema, input) {
  const { success, output, issues } = v.safeParse(schema, input);
  if (success) return output;
  if (!issues[0].path) return { error: issues[0].message };
  return { errors: Object.fromEntries(issues.map((one) => [v.getDotPath(one), one.message])) };
}

export const wordingIn = ({ language = 'en', currency, uses24HourClock = null }) =>
  createWording({
    language,
    currency,
    scale: CURRENCIES[currency].digits,
    phone: { languageTags: [], firstWeekday: null, uses24HourClock },
  });
