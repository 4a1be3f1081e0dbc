import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const APPLE_KEY_SETTINGS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

function isEllipticCurveKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

/** The address alone, from either `hello@example.com` or `Name <hello@example.com>`. */
function extractAddress(mailbox: string): string {
  return /<(.+)>/.exec(mailbox)?.[1] ?? mailbox.trim();
}

const MailboxSchema = z.string().regex(/\S@\S/, 'must contain an e-mail address');

const FingerprintSchema = z
  .string()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints, separated by commas');

const EnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: MailboxSchema,
  OPERATOR_EMAIL: MailboxSchema.optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
  APPLE_BUNDLE_ID: z.string().default('com.pawpact.app'),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    // Many hosts allow only one line in a variable.
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isEllipticCurveKey, 'must be the contents of the .p8 file')
    .optional(),
  ANDROID_PACKAGE: z.string().default('com.pawpact.app'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(z.array(FingerprintSchema))
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number('must be a connection count').int().min(2).default(10),
  DATABASE_TIMEOUT_MS: z.coerce.number('must be milliseconds').int().min(100).default(5000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const ConfigSchema = EnvironmentSchema.superRefine((settings, context) => {
  // APPLE_TEAM_ID can stand alone, for universal links.
  if (!settings.APPLE_KEY_ID && !settings.APPLE_PRIVATE_KEY) return;
  const missingNames = APPLE_KEY_SETTINGS.filter((name) => settings[name] === undefined);
  for (const name of missingNames) context.addIssue({ code: 'custom', path: [name] });
}).transform((settings) => ({
  ...settings,
  OPERATOR_EMAIL: extractAddress(settings.OPERATOR_EMAIL ?? settings.MAIL_FROM),
}));

export type Config = z.infer<typeof ConfigSchema>;

function parseEnvironment<Schema extends z.ZodType>(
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
  return parseEnvironment(ConfigSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(EnvironmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
