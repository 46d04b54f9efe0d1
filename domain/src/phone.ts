import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns the E.164 form of a mobile number, Nigerian by default, or null if it is invalid. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^00(?=234)/, '+'), 'NG');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
