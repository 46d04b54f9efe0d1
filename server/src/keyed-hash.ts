import { createHmac } from 'node:crypto';
import type { Context } from './context';

/** Returns an HMAC of `value` under SESSION_SECRET. `purpose` separates the hashes' domains. */
export function createKeyedHash(ctx: Context, purpose: string, value: string): string {
  return createHmac('sha256', ctx.settings.sessionSecret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
