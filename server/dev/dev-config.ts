import path from 'node:path';
import { type Config, type Environment, parseConfig } from '../src/config.ts';

/** The configuration, with the defaults that only development and tests may use. */
export function parseDevConfig(environment: Environment): Config {
  return parseConfig({
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../media'),
    SIGNING_SECRET: 'development-only-signing-secret-value',
    TRUSTED_PROXY_COUNT: '0',
    ...environment,
  });
}
