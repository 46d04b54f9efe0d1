import { getScreenParameterName } from '@portal/domain/page-paths';
import { router, useLocalSearchParams } from 'expo-router';
import type { AnyObjectSchema, InferType, Schema } from 'yup';

type ParameterValue = string | number | boolean | (string | number)[] | null | undefined;

function parseParameter(schema: Schema, text: string): unknown {
  const value = schema.type === 'array' ? text.split(',') : text;
  return schema.isValidSync(value) ? schema.cast(value) : undefined;
}

/** Converts values to URL parameters. An empty value removes its parameter. */
export function formatUrlParameters(
  values: Record<string, ParameterValue>,
): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      getScreenParameterName(name),
      value === false ? undefined : String(value ?? '') || undefined,
    ]),
  );
}

/** Keeps the fields of `schema` in the URL. An invalid parameter is ignored. */
export function useUrlState<StateSchema extends AnyObjectSchema>(
  schema: StateSchema,
): [
  Partial<InferType<StateSchema>>,
  (changes: Partial<InferType<StateSchema>> & Record<string, ParameterValue>) => void,
] {
  const parameters = useLocalSearchParams();
  const entries = Object.entries(schema.fields as Record<string, Schema>)
    .map(([name, fieldSchema]) => {
      const text = parameters[getScreenParameterName(name)];
      return [name, text ? parseParameter(fieldSchema, String(text)) : undefined] as const;
    })
    .filter(([, value]) => value !== undefined);
  return [
    Object.fromEntries(entries) as Partial<InferType<StateSchema>>,
    (changes) => router.setParams(formatUrlParameters(changes)),
  ];
}
