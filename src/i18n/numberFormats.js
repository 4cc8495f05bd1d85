import { divideRounded, toMajorText } from '../domain/money';

/** Each Intl formatter is made once, because making one is slow on Android. */
export function numberFormats({ locale, currency, scale, conventions }) {
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: scale,
    maximumFractionDigits: scale,
  });
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percent = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 });
  const decimalMark = number.format(0.5).includes(',') ? ',' : '.';
  const typedNumber = (value) => String(value).replace('.', decimalMark);

  // Hermes has no compact notation on iOS.
  function shortMoney(amount) {
    const major = amount / 10 ** scale;
    // What would round up to the next unit takes that unit: 999,500 is 1M.
    const [size, unit] = conventions.shortUnits.find(([from]) => major >= from * 0.9995) ?? [1, ''];
    const precision = major / size < 100 ? 10 : 1;
    return typedNumber(divideRounded(amount * precision, size * 10 ** scale) / precision) + unit;
  }

  return {
    money: (amount) => (amount === null ? '—' : money.format(amount / 10 ** scale)),
    shortMoney,
    number: (value) => number.format(value),
    percent: (value) => (value === null ? '—' : percent.format(value / 100)),
    typedAmount: (amount) => typedNumber(toMajorText(amount, scale)),
    typedNumber,
    decimalMark,
  };
}
