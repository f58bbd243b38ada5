import { createHash } from 'node:crypto';

/** 132 bits in base64url. */
const HASH_LENGTH = 22;

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** JSON with sorted keys, so that equal values give equal strings. */
export function serializeCanonically(value: object): string {
  return JSON.stringify(value, sortKeys);
}

export function computeHash(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('base64url').slice(0, HASH_LENGTH);
}
