import { z } from 'zod';

const needed = (shape: RegExp, what: string) => z.string(`is not set. It is ${what}.`).regex(shape, `must be ${what}.`);

const list = (entry: z.ZodType<string, string>) =>
  z
    .string()
    .default('')
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entry));

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
);
const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins, such as https://example.com.' })
  .transform(url => new URL(url).origin);
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must list SHA-256 fingerprints: 32 pairs each, such as 14:6D:E9:…');
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'] as const;

const settings = z.object({
  DATABASE_URL: needed(/^postgres(ql)?:\/\//, "PostgreSQL's address, such as postgres://baytill@localhost/baytill"),
  SMTP_URL: needed(/^smtps?:\/\/./, "the mail server's address, such as smtps://user:password@mail.example.com"),
  MAIL_FROM: needed(/.@./, 'the sender of passcodes, such as "Baytill <no-reply@example.com>"'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535.').int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY: list(proxy),
  CORS_ORIGINS: list(origin),
  PASSKEY_DOMAIN: z.hostname('must be a bare domain, such as baytill.example.com.').toLowerCase().optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits, such as A1B2C3D4E5.')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: list(fingerprint),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}.`).default('info'),
});

export type Config = z.infer<typeof settings>;

/** A setting that is left blank counts as not set. */
function read<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined])),
  );
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}`).join('\n'));
  }
  return parsed.data;
}

export const readConfig = (env: NodeJS.ProcessEnv) => read(settings, env);

export const readDatabaseUrl = (env: NodeJS.ProcessEnv) =>
  read(settings.pick({ DATABASE_URL: true }), env).DATABASE_URL;
