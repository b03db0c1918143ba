const DEFAULT_CURRENCY_CODE = 'GBP';
export const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;

/** The picker's choices. Hermes has no `Intl.DisplayNames`, so the names are listed here. */
const CURRENCY_NAMES = {
  GBP: 'British pound',
  EUR: 'Euro',
  USD: 'US dollar',
  AED: 'UAE dirham',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EGP: 'Egyptian pound',
  GHS: 'Ghanaian cedi',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  KES: 'Kenyan shilling',
  KRW: 'South Korean won',
  MAD: 'Moroccan dirham',
  MXN: 'Mexican peso',
  MYR: 'Malaysian ringgit',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PHP: 'Philippine peso',
  PKR: 'Pakistani rupee',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  UAH: 'Ukrainian hryvnia',
  VND: 'Vietnamese dong',
  ZAR: 'South African rand',
};

/** The device's currency, or the default for a locale without a region. */
export function resolveCurrencyCode(deviceCurrencyCode) {
  return CURRENCY_CODE_PATTERN.test(deviceCurrencyCode)
    ? deviceCurrencyCode
    : DEFAULT_CURRENCY_CODE;
}

/** `{ value, label }` options that start with `preferredCodes`, listed here or not. */
export function listCurrencyOptions(preferredCodes) {
  const currencyCodes = new Set([...preferredCodes, ...Object.keys(CURRENCY_NAMES)]);
  return [...currencyCodes].map((code) => ({
    value: code,
    label: CURRENCY_NAMES[code] ? `${code} · ${CURRENCY_NAMES[code]}` : code,
  }));
}
