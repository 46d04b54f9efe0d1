// The app imports this module. phone.ts would add libphonenumber to its download.

/** Formats a Nigerian E.164 number as "0803 123 4567". Any other text is returned unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+234(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3');
}
