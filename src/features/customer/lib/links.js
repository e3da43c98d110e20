/**
 * Returns the `tel:` link of a phone number as people write it. The "(0)" of an international
 * number is not dialled, and neither is an extension or a second number.
 */
export function toPhoneUrl(phone) {
  const [number = ''] = phone.replace(/(\+\d+\s*)\(0\)/, '$1').match(/\+?\d[\d\s().\-/]*/) ?? [];
  return `tel:${number.split(/\s\/\s(?=[+0])/)[0].replace(/[^\d+]/g, '')}`;
}

export const toEmailUrl = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
