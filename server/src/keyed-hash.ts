import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import type { Context } from './context';

/** Returns an HMAC of `value` under SESSION_SECRET. `purpose` separates the hashes' domains. */
export function createKeyedHash(ctx: Context, purpose: string, value: string): string {
  return createHmac('sha256', ctx.settings.sessionSecret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

/** Compares in constant time. Hashing first gives both sides the same length. */
export function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}
