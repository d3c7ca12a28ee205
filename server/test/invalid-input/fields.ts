import fc from 'fast-check';
import { z } from 'zod';

function listSchemaFields(schema, path, definitions) {
  if (schema.$ref) {
    return listSchemaFields(definitions[schema.$ref.split('/').at(-1)], path, definitions);
  }
  // The first member of a nullable value's union is the value's own schema.
  if (schema.anyOf) return listSchemaFields(schema.anyOf[0], path, definitions);

  const itemSchemas = schema.prefixItems ?? (schema.items ? [schema.items] : []);
  const children = Object.entries(schema.properties ?? itemSchemas);
  const type = [schema.type].flat()[0];
  return [
    { path, type, schema },
    ...children.flatMap(([key, child]) => listSchemaFields(child, [...path, key], definitions)),
  ];
}

/** Every declared input of an operation, at any depth, with a path such as `body.options.0`. */
export function listFields(operation) {
  return Object.entries(operation.schemas)
    .filter(([, schema]) => schema)
    .flatMap(([location, schema]) => {
      const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
      return listSchemaFields(jsonSchema, [location], jsonSchema.$defs);
    })
    .filter(({ path }) => path.length > 1 || path[0] === 'body');
}

/** A copy of `container` with `value` at `path`. */
export function replaceValue(container, [key, ...rest], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = rest.length > 0 ? replaceValue(container?.[key], rest, value) : value;
  return copy;
}

const word = fc.stringMatching(/^[a-z]{1,8}$/);
const surround = (text) => fc.tuple(word, word).map((words) => words.join(text));

const VALUES_BY_TYPE = {
  string: word,
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(word),
  object: fc.dictionary(word, word),
};
// Past PostgreSQL's integer and bigint, and past JavaScript's exact integers.
const HUGE_NUMBERS = [2 ** 31 + 1, -(2 ** 31) - 1, 2 ** 53, 2 ** 64, 1e308, -1e308];
// Above the longest text limit, and within the limit on a request line.
const LONG_TEXT = 'a'.repeat(5001);

/**
 * Arbitraries of values that no field of this type may accept. They depend on the declared type
 * only and not on its limits, so a field that lacks a limit fails the test.
 */
export function listInvalidValues({ path, type, schema }) {
  const isJson = path[0] === 'body';
  const jsonType = type === 'integer' ? 'number' : type;
  const arbitraries = [];

  if (isJson) {
    const wrongTypes = Object.keys(VALUES_BY_TYPE).filter((name) => name !== jsonType);
    arbitraries.push(...wrongTypes.map((name) => VALUES_BY_TYPE[name]));
  }
  // A repeated query parameter arrives as an array.
  if (path[0] === 'query') arbitraries.push(fc.tuple(word, word));
  if (jsonType === 'string') arbitraries.push(surround('\0'), fc.constant(LONG_TEXT));
  if (jsonType === 'string' && isJson) arbitraries.push(surround('\ud800'));
  if (schema.format || schema.enum || path.at(-1) === 'cursor') arbitraries.push(surround('?'));
  if (jsonType === 'number') arbitraries.push(...HUGE_NUMBERS.map((number) => fc.constant(number)));
  if (jsonType === 'number' && !isJson) arbitraries.push(word);
  if (type === 'integer') arbitraries.push(fc.integer({ min: 1, max: 3 }).map((n) => n + 0.5));
  if (type === 'array') arbitraries.push(fc.constant(Array(5000).fill(0)));
  return arbitraries;
}

const ID = '7b0e6a0c-8f4e-4c57-9d5b-3f1c2a9e6d10';
const SORT_KEYS = [['2027-01-11T03:00:00.000Z', ID], [1], [0, 'name', ID]];
const UNSTORABLE_VALUES = [
  ...[
    'a\0b',
    '\ud800',
    '0000-01-01T00:00:00.000Z',
    '2027-02-30T00:00:00.000Z',
    '9999-12-31T23:59:59-23:59',
  ],
  ...[0.5, 2 ** 31, 2 ** 63, 1e308, null, [], {}],
];

/** Well-formed cursors of each list, with one part of the sort key replaced by an extreme value. */
export const FORGED_CURSORS = SORT_KEYS.flatMap((sortKey) =>
  sortKey.flatMap((_, index) => UNSTORABLE_VALUES.map((value) => sortKey.with(index, value))),
).map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));
