import { createInstance } from 'i18next';

export const PRODUCT_NAME = 'Nigerian Job Portal';

export const i18n = createInstance();

// React and the mail templates escape their output, so i18next must not escape it again.
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type Translate<Strings> = (
  key: WithoutPluralSuffix<keyof Strings> & string,
  values?: Record<string, string | number>,
) => string;

/** Registers English `strings` with i18next and returns a translate function typed to their keys. */
export function defineStrings<Strings extends Record<string, string>>(
  namespace: string,
  strings: Strings,
): Translate<Strings> {
  i18n.addResourceBundle('en', namespace, strings);
  return (key, values) => i18n.t(key, { ...values, ns: namespace });
}

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface Enumeration<Value extends string> {
  values: Value[];
  getLabel: (value: Value) => string;
  getOptions: () => Option<Value>[];
}

export type ValueOf<List extends { values: string[] }> = List['values'][number];

/** Defines an ordered set of stored values, each with a translatable label. */
export function defineEnumeration<Value extends string>(
  namespace: string,
  labels: Record<Value, string>,
): Enumeration<Value> {
  const translate = defineStrings<Record<string, string>>(namespace, labels);
  const values = Object.keys(labels) as Value[];
  return {
    values,
    getLabel: (value) => translate(value),
    getOptions: () => values.map((value) => ({ value, label: translate(value) })),
  };
}
