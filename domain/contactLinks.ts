// A French ten-digit number, an international one, or a short code such as 115 or 3949.
const PHONE_PATTERNS = [/^0[1-9]\d{8}$/, /^(\+|00)\d{8,15}$/, /^(1\d{1,2}|[13]\d{3}|11[68]\d{3})$/];
// Such as "24h/24", "7j/7", "24/7", "9h30" or "10:00", whose digits are not part of the number.
const OPENING_HOURS_PATTERN = /\b(24 ?h?\/24|7 ?j?\/7|24\/7|\d{1,2} ?h\d{0,2}|\d{1,2}:\d\d)\b/gi;

/** The `tel:` URL of the first number in `phone`, or undefined when it cannot be dialled as is. */
export function buildPhoneUrl(phone: string): string | undefined {
  const text = phone.replace(OPENING_HOURS_PATTERN, ';').replace(/\s*\(0\)\s*/, ' ');
  const firstNumber = /\+?\d(?:[\s.-]?\d)*/.exec(text)?.[0] ?? '';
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
