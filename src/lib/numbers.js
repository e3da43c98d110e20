// Quantities and money are decimal strings. Calculate with big.js; `Number` is only for display.
import { Big } from 'big.js';

const LOCALE = 'en-GB';
const quantityFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 3 });

/** Reads "1,5" or "1.5" as "1.5". Returns null unless `text` is 0 or more with at most `scale` decimals. */
export function parseDecimal(text, scale) {
  const normalized = String(text ?? '')
    .trim()
    .replace(',', '.');
  if (!/^(\d{1,9}\.?\d*|\.\d+)$/.test(normalized)) return null;
  const value = new Big(normalized);
  return value.round(scale).eq(value) ? value.toFixed() : null;
}

/** "1,240" or "7.5". */
export const formatNumber = (value) => quantityFormat.format(Number(value));

// On Hermes, each new `Intl.NumberFormat` creates a native formatter, which is too slow for every row.
const moneyFormatsByKey = new Map();

function getMoneyFormat(options) {
  const key = JSON.stringify(options);
  if (!moneyFormatsByKey.has(key))
    moneyFormatsByKey.set(key, new Intl.NumberFormat(LOCALE, { style: 'currency', ...options }));
  return moneyFormatsByKey.get(key);
}

/** "£27.83", or "£28" with `isRounded`. `maxDecimals` keeps the digits of a small price: "£0.035". */
export function formatMoney(value, currency, { isRounded = false, maxDecimals } = {}) {
  const digits = isRounded
    ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
    : maxDecimals && { maximumFractionDigits: maxDecimals };
  return getMoneyFormat({ currency, ...digits }).format(Number(value));
}

/** "1 day" or "3 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${Number(count) === 1 ? singular : plural}`;
}
