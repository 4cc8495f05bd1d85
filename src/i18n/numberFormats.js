import { toMajorText } from '../domain/money';

/** Each Intl formatter is made once, because making one is slow on Android. */
export function numberFormats({ language, currency, scale, conventions }) {
  const money = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: scale,
    maximumFractionDigits: scale,
  });
  const number = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const percent = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 2 });
  const typedNumber = (value) => String(value).replace('.', conventions.decimalMark);

  // Hermes has no compact notation on iOS.
  function shortMoney(amount) {
    const major = Math.round((amount / 10 ** scale) * 10) / 10;
    const [size, unit] = conventions.shortUnits.find(([from]) => major >= from * 0.9995) ?? [1, ''];
    const precision = major / size < 100 ? 10 : 1;
    return typedNumber(Math.round((major * precision) / size) / precision) + unit;
  }

  return {
    money: (amount) => (amount === null ? '—' : money.format(amount / 10 ** scale)),
    shortMoney,
    number: (value) => number.format(value),
    percent: (value) => (value === null ? '—' : percent.format(value / 100)),
    typedAmount: (amount) => typedNumber(toMajorText(amount, scale)),
    typedNumber,
  };
}
