import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCode, normalizeCode } from '../../src/features/codes/code-text.ts';

test.each(['k7m2p-xq9rd', ' K7M2P XQ9RD\n', 'K٧M٢P–XQ٩RD', '\u2066K7M2P-XQ9RD\u2069'])(
  'normalizes %j to K7M2PXQ9RD',
  (typedCode) => {
    expect(normalizeCode(typedCode)).toBe('K7M2PXQ9RD');
  },
);

test('normalizing a formatted code restores it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-HJ-NP-Z2-9]{10}$/), (code) => {
      expect(normalizeCode(formatCode(code).toLowerCase())).toBe(code);
    }),
  );
});
