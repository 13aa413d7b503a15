import { z } from 'zod';

const needed = (what: string) => z.string(`is not set. It is ${what}.`).min(1, `is empty. It is ${what}.`);

const settings = z.object({
  DATABASE_URL: needed("PostgreSQL's address, such as postgres://baytill@localhost/baytill"),
  SMTP_URL: needed("the mail server's address, such as smtps://user:password@mail.example.com"),
  MAIL_FROM: needed('the sender of passcodes, such as "Baytill <no-reply@example.com>"'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent']).default('info'),
});

export type Config = z.infer<typeof settings>;

function read<T>(schema: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const parsed = schema.safeParse(env);
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  }
  return parsed.data;
}

export const readConfig = (env: NodeJS.ProcessEnv) => read(settings, env);

export const readDatabaseUrl = (env: NodeJS.ProcessEnv) =>
  read(settings.pick({ DATABASE_URL: true }), env).DATABASE_URL;
