import { resolve } from 'node:path';

import { z } from 'zod';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected addresses or CIDR ranges, separated by commas',
);

const environmentSchema = z
  .object({
    NODE_ENV: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    SECRET_KEY: z.string().min(32).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().default('Planner <planner@localhost>'),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((proxy) => proxy.trim()))
      .pipe(z.array(proxySchema))
      .optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(12_000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .refine((env) => env.NODE_ENV !== 'production' || !env.DATABASE_URL || env.SECRET_KEY, {
    path: ['SECRET_KEY'],
    error: 'Required in production with DATABASE_URL, as every process needs the same key',
  });

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Error(`Invalid settings\n${z.prettifyError(parsed.error)}`);
  const env = parsed.data;
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secretKey: env.SECRET_KEY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustedProxies: env.TRUSTED_PROXIES,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    /** The test purchase and the sample banks. */
    sampleProviders: env.NODE_ENV !== 'production',
  };
}

export type Settings = ReturnType<typeof readSettings>;
