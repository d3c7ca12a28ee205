import { randomInt } from 'node:crypto';
import { normalizeTypedInput } from '../../lib/typed-input.ts';

// Upper-case letters and digits without 0, O, 1 and I.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Converts typed input to the stored form: `k7m2p-xq9rd` becomes `K7M2PXQ9RD`. */
export function normalizeCode(text: string): string {
  return normalizeTypedInput(text)
    .replace(/[\s\p{Dash}]/gu, '')
    .toUpperCase();
}

export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
