import { normalizePhoneNumber } from '@portal/domain/phone';
import { defineStrings } from '@portal/domain/strings';
import { FieldValidationError } from '../../errors';

const t = defineStrings('phoneField', {
  notPhone: 'Enter a mobile number such as 0803 123 4567',
});

// Not part of profileSchema, which would add libphonenumber to the app's download.
export function parsePhoneField(text: string | null): string | null {
  if (!text) return null;
  const phone = normalizePhoneNumber(text);
  if (!phone) throw new FieldValidationError({ phone: t('notPhone') });
  return phone;
}
