import path from 'node:path';
import type { Config } from '../../config.ts';

export function getImagePath(config: Config, key: string): string {
  // The two-character prefix keeps any one directory small.
  return path.join(config.MEDIA_DIRECTORY, 'images', key.slice(0, 2), `${key}.webp`);
}
