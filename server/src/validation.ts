import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { createError, FieldValidationError } from './errors';

const MAX_REPORTED_ERROR_COUNT = 20;

interface InputParser<Schema extends AnyObjectSchema> {
  schema: Schema;
  parse: (input: unknown) => InferType<Schema>;
}

function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // yup throws a TypeError for keys that shadow Object.prototype, such as "constructor".
    if (!ValidationError.isError(error))
      throw createError('BAD_REQUEST', 'input: a key has a reserved name or is nested too deeply');
    // Reversed, so that a field's first error overwrites its later ones.
    const failures = error.inner.slice(0, MAX_REPORTED_ERROR_COUNT).reverse();
    throw new FieldValidationError(
      Object.fromEntries(failures.map(({ path, message }) => [path || 'input', message])),
    );
  }
}

/** Adapts a yup schema to a tRPC input parser that strips unknown keys and reports every field. */
export function validateInput<Schema extends AnyObjectSchema>(schema: Schema): InputParser<Schema> {
  return { schema, parse: (input) => parseInput(schema, input) };
}
