import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Formats an E.164 number with spaces: "0803 123 4567", or "+44 7911 123456" outside Nigeria. */
export function formatPhoneNumber(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.format(phoneNumber.country === 'NG' ? 'NATIONAL' : 'INTERNATIONAL') ?? phone;
}
