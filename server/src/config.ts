import { z } from 'zod';

const EnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  APPLE_BUNDLE_ID: z.string().default('com.pawpact.app'),
  DATABASE_POOL_SIZE: z.coerce.number('must be a connection count').int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.infer<typeof EnvironmentSchema>;

function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} is invalid: ${message}` : `${name} is missing`;
  });
  throw new Error(['Invalid configuration:', ...problems].join('\n  '));
}

/** Throws an error that names every missing or invalid setting. An empty value is missing. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(EnvironmentSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(EnvironmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
