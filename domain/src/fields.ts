import {
  array,
  boolean,
  number,
  object,
  setLocale,
  string,
  type BooleanSchema,
  type ISchema,
  type NumberSchema,
  type Schema,
  type StringSchema,
} from 'yup';
import { isCalendarDate } from './dates';
import { LIMITS } from './limits';
import { formatInteger } from './numbers';
import { parseNaira } from './salary';
import { defineStrings, type Enumeration } from './strings';
import { cleanLine, cleanText } from './text';

const t = defineStrings('fields', {
  required: 'Fill this in',
  wrongType: 'This must be of type {{type}}',
  notInList: 'Choose one of the options',
  tooLong: 'Use {{maximum}} characters or fewer',
  tooMany: 'Add no more than {{maximum}}',
  tooSmall: 'Enter {{minimum}} or more',
  tooLarge: 'Enter {{maximum}} or less',
  notInteger: 'Enter a whole number',
  notAmount: 'Enter an amount such as 250,000 or 250k',
  notEmail: 'Enter an e-mail address such as ada@example.com',
  notDate: 'Use a real date such as 2027-03-01',
  notMonth: 'Use a month such as 2027-03',
  notId: 'This link is not valid',
});

setLocale({
  mixed: {
    required: () => t('required'),
    defined: () => t('required'),
    notNull: () => t('required'),
    notType: ({ type }: { type: string }) => t('wrongType', { type }),
    oneOf: () => t('notInList'),
  },
  string: { max: ({ max }) => t('tooLong', { maximum: formatInteger(max) }) },
  array: { max: ({ max }) => t('tooMany', { maximum: max }) },
  number: {
    min: ({ min }) => t('tooSmall', { minimum: min }),
    max: ({ max }) => t('tooLarge', { maximum: max }),
    integer: () => t('notInteger'),
  },
});

/** Error messages keyed by field path. */
export type FieldErrors = Record<string, string>;

/** Wraps `convert` as a yup transform that leaves non-string input to the type check. */
export function transformString(
  convert: (text: string) => unknown,
): (value: unknown, original: unknown) => unknown {
  return (value, original) => (typeof original === 'string' ? convert(original) : value);
}

export function createTextSchema(maxLength: number): StringSchema {
  return string().transform(transformString(cleanText)).max(maxLength);
}

/** An optional integer. Empty text becomes null. */
export function createIntegerSchema(
  minimum: number,
  maximum: number,
): NumberSchema<number | null | undefined> {
  return number()
    .transform(transformString((text) => (cleanLine(text) === '' ? null : Number(cleanLine(text)))))
    .typeError(() => t('notInteger'))
    .integer()
    .min(minimum)
    .max(maximum)
    .nullable();
}

export function createChoiceSchema<Value extends string>(
  list: Enumeration<Value>,
): StringSchema<Value | undefined> {
  return string<Value>().oneOf(list.values);
}

/** An optional array. Its length is checked before its items, so an oversized one fails quickly. */
export function createListSchema<Item>(
  itemSchema: ISchema<Item>,
  maxCount: number,
): Schema<Item[] | undefined> {
  return array(itemSchema)
    .transform((value: unknown) => (Array.isArray(value) ? value.slice(0, maxCount + 1) : value))
    .max(maxCount);
}

/** An optional set of an enumeration's values. Duplicates are removed. */
export function createMultiChoiceSchema<Value extends string>(
  list: Enumeration<Value>,
): Schema<Value[] | undefined> {
  return createListSchema(
    createChoiceSchema(list).defined() as Schema<Value>,
    list.values.length,
  ).transform((value: unknown) => (Array.isArray(value) ? [...new Set<unknown>(value)] : value));
}

export const lineSchema = string().transform(transformString(cleanLine)).max(LIMITS.lineLength);

export const flagSchema: BooleanSchema = boolean();

export const idSchema = string()
  .required()
  .matches(/^[1-9]\d{0,17}$/, { message: () => t('notId') });

/** A client-generated identifier, such as an idempotency key or a device id. */
export const tokenSchema = string().matches(/^[\w-]{1,64}$/, { message: () => t('notId') });

export const emailSchema = string()
  .transform(transformString((text) => cleanLine(text).toLowerCase()))
  .required(() => t('notEmail'))
  .max(LIMITS.lineLength)
  .email(() => t('notEmail'))
  .matches(/\.[a-z][a-z\d-]{1,62}$/, { message: () => t('notEmail') });

/** An optional amount in naira. Empty text and zero mean that no amount is stated. */
export const nairaSchema = number()
  .transform(
    transformString((text) => (cleanLine(text) === '' ? null : parseNaira(cleanLine(text)))),
  )
  .transform((value: unknown) => (value === 0 ? null : value))
  .typeError(() => t('notAmount'))
  .integer()
  .min(1)
  .max(LIMITS.salaryNgn)
  .nullable();

export const dateSchema = string()
  .transform(transformString((text) => text.trim() || null))
  .nullable()
  .test(
    'date',
    () => t('notDate'),
    (value) => !value || isCalendarDate(value),
  );

export const monthSchema = string()
  .transform(transformString((text) => text.trim() || null))
  .nullable()
  .matches(/^(19|20)\d\d-(0[1-9]|1[0-2])$/, { message: () => t('notMonth') });

export const idInputSchema = object({ id: idSchema });

export const pageInputSchema = object({ cursor: lineSchema.nullable() });
