import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeTypedInput } from '../../src/lib/typed-input.ts';

const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'];
const DIRECTION_MARKS = ['', '\u200E', '\u200F', '\u061C', '\u202A', '\u2066'];

test('digits of any script, with direction marks between them, become Western digits', () => {
  const keystroke = fc.record({
    digit: fc.nat(9),
    digitSet: fc.constantFrom(...DIGIT_SETS),
    mark: fc.constantFrom(...DIRECTION_MARKS),
  });
  const property = fc.property(fc.array(keystroke), (keystrokes) => {
    const text = keystrokes.map(({ digit, digitSet, mark }) => mark + digitSet[digit]).join('');
    expect(normalizeTypedInput(text)).toBe(keystrokes.map(({ digit }) => digit).join(''));
  });
  fc.assert(property);
});

test('letters, signs and spaces are kept', () => {
  expect(normalizeTypedInput('+964 k7m2p-أحمد')).toBe('+964 k7m2p-أحمد');
});
