import { mixed } from 'yup';
import { isString } from './fields.js';

const CURRENCY_SYMBOL_PATTERN = /^[$€£¥₹₩₫]|[$€£¥₹₩₫]$/g;
// Each pattern captures the whole units and the optional fraction. `1.200` matches none: it is ambiguous.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** Parses an amount as a user types it (`12`, `12.5`, `12,50`, `$1,200`). Returns cents, or NaN. */
export function parseAmountToCents(text) {
  const amount = text.trim().replace(CURRENCY_SYMBOL_PATTERN, '').trim();
  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match || !/\d/.test(amount)) {
    return NaN;
  }
  const [, wholeUnits, fraction = ''] = match;
  return Number(wholeUnits.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Formats cents as `$40` or `$12.50`. */
export function formatMoney(cents, currency) {
  const fractionDigitCount = cents % 100 === 0 ? 0 : 2;
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(cents / 100);
}

/** Formats cents as the initial text of an amount field: `40` or `12.50`. */
export function formatAmountInput(cents) {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

/** A form field that holds a typed amount and validates to cents. The API takes integer cents. */
export function buildAmountInputField({ maxCents, maxMessage }) {
  return mixed(Number.isInteger)
    .transform((value) => (isString(value) && value.trim() === '' ? null : value))
    .transform((value) => (isString(value) ? parseAmountToCents(value) : value))
    .nullable()
    .typeError('Enter an amount like 1200 or 12.50.')
    .test({ name: 'max', message: maxMessage, skipAbsent: true, test: (cents) => cents <= maxCents });
}
