const whole = (...signs) => ({ digits: 0, signs });
const cents = (...signs) => ({ digits: 2, signs });

/**
 * Digits are fixed here because Intl's differ between phones, and stored amounts depend on them.
 * `signs` are what people type beside an amount.
 */
export const CURRENCIES = {
  JPY: whole('¥', '円', 'JP¥'),
  USD: cents('$', 'US$'),
  EUR: cents('€'),
  GBP: cents('£'),
  KRW: whole('₩', '원'),
  TWD: whole('$', 'NT$', '元'),
  AED: cents('د.إ'),
  ARS: cents('$'),
  AUD: cents('$', 'A$', 'AU$'),
  BRL: cents('R$'),
  CAD: cents('$', 'CA$'),
  CHF: cents('Fr.'),
  CLP: whole('$'),
  CNY: cents('¥', 'CN¥', '元'),
  COP: cents('$'),
  CZK: cents('Kč'),
  DKK: cents('kr', 'kr.'),
  HKD: cents('$', 'HK$', '元'),
  INR: cents('₹'),
  MXN: cents('$', 'MX$'),
  MYR: cents('RM'),
  NOK: cents('kr'),
  NZD: cents('$', 'NZ$'),
  PEN: cents('S/'),
  PHP: cents('₱'),
  PLN: cents('zł'),
  SEK: cents('kr'),
  SGD: cents('$', 'S$'),
  THB: cents('฿'),
  TRY: cents('₺'),
  VND: whole('₫', 'đ'),
  ZAR: cents('R'),
};

export const CURRENCY_CODES = Object.keys(CURRENCIES);
