import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPermissionFixture } from './support/permission-fixture';
import { callProcedure, PROCEDURES } from './support/raw-call';
import { startTestServer } from './support/test-server';

const RUNS_PER_FIELD = 8;

const server = await startTestServer();
const { callers, entries } = await createPermissionFixture(server);

const scalar = fc.oneof(
  fc.constantFrom(
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 31,
    1e21,
    1e308,
    -1e308,
    5e-324,
    '9223372036854775808',
    'NaN',
    'Infinity',
  ),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    "'; --",
    '%_\\',
    '&|!:*()',
    '{{x}}',
    '😀'.repeat(120),
    'constructor',
  ),
  fc.constantFrom(
    '1_1',
    '99999999999999_1',
    '0_0_0',
    '_',
    'e30',
    '0000-00-00',
    '9999-12-31',
    '25:61',
  ),
  fc.string({ unit: 'binary' }),
);
const invalidValue = fc.oneof(
  { weight: 5, arbitrary: scalar },
  { weight: 2, arbitrary: fc.array(scalar, { maxLength: 2 }) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      {},
      [[]],
      { constructor: 1 },
      { toString: null },
      JSON.parse('{"__proto__":{}}'),
    ),
  },
);

/** Lists the path of every field that `schema` describes, nested ones included. */
function listFieldPaths(schema, path = []) {
  const children = schema.innerType ? [[0, schema.innerType]] : Object.entries(schema.fields ?? {});
  return [path, ...children.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

function replaceValue(input, [key, ...remainingPath], value) {
  if (key === undefined) return value;
  const child = replaceValue(input?.[key], remainingPath, value);
  return key === 0 ? [child] : { ...input, [key]: child };
}

const pathsWithInput = Object.keys(PROCEDURES).filter(
  (path) => PROCEDURES[path]._def.inputs.length > 0,
);
pathsWithInput.sort((first, second) => (entries[first].order ?? 0) - (entries[second].order ?? 0));

test.each(pathsWithInput)('%s answers invalid input without a server error', async (path) => {
  const { allow, input } = entries[path];
  const fieldPaths = listFieldPaths(PROCEDURES[path]._def.inputs[0].schema);
  await server.db.deleteFrom('rateLimits').execute();

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldPaths), invalidValue, async (fieldPath, value) => {
      const response = await callProcedure(
        callers[allow[0]],
        path,
        replaceValue(input, fieldPath, value),
      );
      expect(response.status, await response.text()).toBeLessThan(500);
    }),
    // A seed for each procedure, so that they do not all receive the same few values.
    { numRuns: RUNS_PER_FIELD * fieldPaths.length, seed: pathsWithInput.indexOf(path) },
  );
});
