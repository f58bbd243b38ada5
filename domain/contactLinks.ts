// A French ten-digit number, an international one, or a short code such as 115 or 3949.
const PHONE_PATTERNS = [/^0[1-9]\d{8}$/, /^(\+|00)\d{8,15}$/, /^\d{2,6}$/];

/** The `tel:` URL of the first number in `phone`, or undefined when it cannot be dialled as is. */
export function buildPhoneUrl(phone: string): string | undefined {
  const firstNumber = /\+?\d(?:[\s.-]?\d)*/.exec(phone.replace(/\s*\(0\)\s*/, ' '))?.[0] ?? '';
  const digits = firstNumber.replace(/[^\d+]/g, '');
  return PHONE_PATTERNS.some(pattern => pattern.test(digits)) ? `tel:${digits}` : undefined;
}

export function buildEmailUrl(email: string): string | undefined {
  const address = email.trim();
  return /^[\w.+'-]+@[\w-]+(\.[\w-]+)+$/.test(address) ? `mailto:${address}` : undefined;
}

/** Accepts an http(s) URL or a bare host name. Any other scheme gives undefined. */
export function buildWebsiteUrl(website: string): string | undefined {
  const address = website.trim();
  if (/^https?:\/\/\S+$/i.test(address)) return address;
  return /^[\w-]+(\.[\w-]+)+(\/\S*)?$/.test(address) ? `https://${address}` : undefined;
}
