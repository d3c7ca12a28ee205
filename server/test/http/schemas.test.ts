import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextSchema, inputTimestampSchema } from '../../src/http/schemas.ts';

const textSchema = createTextSchema(2, 5);

test('text length is counted in code points', () => {
  const characters = fc.array(fc.constantFrom('a', 'م', '😀', '𝑥'), { maxLength: 12 });
  const property = fc.property(characters, (array) => {
    expect(textSchema.safeParse(array.join('')).success).toBe(
      array.length >= 2 && array.length <= 5,
    );
  });
  fc.assert(property);
});

test('text is trimmed before it is counted', () => {
  expect(textSchema.parse('   فيزيا \n')).toBe('فيزيا');
});

test('a refusal names the limits', () => {
  expect(textSchema.safeParse('a').error.issues[0].message).toBe('must have 2 to 5 characters');
});

test.each(['a\0b', 'a\ud83db', 'a\ude00b'])('%j cannot be stored and is refused', (text) => {
  expect(textSchema.safeParse(text).success).toBe(false);
});

test('a timestamp is converted to UTC', () => {
  expect(inputTimestampSchema.parse('2027-01-11T02:00:00+03:00')).toBe('2027-01-10T23:00:00.000Z');
});

test.each(['0000-01-01T00:00:00Z', '2027-02-30T00:00:00Z', '2027-01-11'])(
  'the timestamp %s is refused',
  (text) => {
    expect(inputTimestampSchema.safeParse(text).success).toBe(false);
  },
);
