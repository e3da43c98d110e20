// react-hook-form rules for the limits that the API contract sets.
import { parseDecimal } from './numbers';

export const limitLength = (value) => ({ maxLength: { value, message: `Use at most ${value} characters.` } });

export const NAME_RULES = limitLength(200);
export const TEXT_RULES = limitLength(5000);

export const EMAIL_RULES = {
  ...NAME_RULES,
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: 'Enter a valid e-mail address.' },
};

/** Adds to `rules` that the value is neither missing nor blank. */
export function requireValue(message, rules = {}) {
  return {
    ...rules,
    validate: { isPresent: (value) => String(value ?? '').trim() !== '' || message, ...rules.validate },
  };
}

/** A number of 0 or more with at most `scale` decimals, or blank. */
export function getDecimalRules(scale) {
  const message = `Enter a number with at most ${scale} decimals, such as 2.5.`;
  return {
    validate: { isDecimal: (value) => !value?.trim() || parseDecimal(value, scale) !== null || message },
  };
}
