import { resolve } from 'node:path';
import { emailSchema } from '@crowd/core';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const commaList = z.string().transform((list) => list.split(/[\s,;]+/).filter(Boolean));
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be IP addresses, ranges such as 10.0.0.0/8, or loopback',
);

const environmentSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://host' }).optional(),
    MAIL_FROM: z.string().default('Live Venue Crowd <no-reply@localhost>'),
    MODERATOR_EMAILS: commaList.pipe(z.array(emailSchema)).default([]),
    TRUSTED_PROXIES: commaList.pipe(z.array(proxySchema)).default(['loopback']),
  })
  .transform((env) => ({
    production: env.NODE_ENV === 'production',
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    moderatorEmails: new Set(env.MODERATOR_EMAILS),
    trustedProxies: env.TRUSTED_PROXIES,
  }));

export type Settings = z.output<typeof environmentSchema>;

export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data: settings, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
    throw new OperatorError(`Check these settings:\n  ${problems.join('\n  ')}`);
  }
  if (settings.production && !(settings.databaseUrl && settings.smtpUrl)) {
    throw new OperatorError(
      'NODE_ENV=production needs DATABASE_URL and SMTP_URL: the built-in database does not sync ' +
        'to disk, and the local outbox would print sign-in codes.',
    );
  }
  return settings;
}
