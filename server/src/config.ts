import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

const positiveIntegerSchema = z.coerce.number().int().positive();

export const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.min(4).default(12),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  LISTEN_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  MEDIA_DIRECTORY: z
    .string()
    .min(1)
    .transform((directory) => path.resolve(directory)),
  SIGNING_SECRET: z.string().min(32),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SENDS_PER_ADDRESS_PER_HOUR: positiveIntegerSchema.default(300),
  JOB_HEARTBEAT_TIMEOUT_SEC: positiveIntegerSchema.default(120),
  SHUTDOWN_TIMEOUT_SEC: positiveIntegerSchema.max(3600).default(20),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Parses `environment` with `schema`, or throws a StartupError naming each invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  // An empty variable counts as unset. Otherwise `PORT=` would be coerced to 0.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${variables[name] === undefined ? 'is not set' : issue.message}`;
  });
  throw new StartupError(
    `Invalid configuration. Set these in the environment or in server/.env:\n${lines.join('\n')}`,
  );
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
