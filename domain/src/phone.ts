import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns the E.164 form of a mobile number, Nigerian by default, or null if it is invalid. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^00(?=234)/, '+'), 'NG');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number with spaces: "0803 123 4567", or "+44 7911 123456" outside Nigeria. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.format(phoneNumber.country === 'NG' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
