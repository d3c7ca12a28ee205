import { countCharacters } from '../typed-input';

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 40;

export function isValidDisplayName(name: string): boolean {
  const length = countCharacters(name);
  return length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH;
}
