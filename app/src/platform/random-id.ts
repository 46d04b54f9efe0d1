import { getRandomBytes } from './random-bytes';

/** Returns 96 random bits as hex. Browsers withhold `randomUUID` from pages served over HTTP. */
export function createRandomId(): string {
  return Array.from(getRandomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
