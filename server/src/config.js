import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './lib/errors.js';

function createIntegerSchema(defaultValue, minimum = 0) {
  return z.coerce.number().int().min(minimum).default(defaultValue);
}

const SHA256_FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const fingerprintListSchema = z
  .string()
  .toUpperCase()
  .transform(list => list.split(/\s*,\s*/))
  .pipe(
    z.array(
      z
        .string()
        .regex(
          SHA256_FINGERPRINT_PATTERN,
          'expected comma-separated SHA-256 fingerprints',
        ),
    ),
  );

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  // "none" limits calls to peers on one network, unless TURN_URL is set.
  STUN_URL: z
    .string()
    .regex(/^(stuns?:\S+|none)$/, 'expected stun:host:port')
    .transform(url => (url === 'none' ? null : url)),
  MEDIA_DIRECTORY: z.string().transform(directory => path.resolve(directory)),
  SUPPORT_EMAIL: z.email().optional(),
  SMS_SENDER_MODULE: z.string().optional(),
  PAYMENT_GATEWAY_MODULE: z.string().optional(),
  TURN_URL: z
    .string()
    .regex(/^turns?:\S+$/, 'expected turn:host:port')
    .optional(),
  TURN_SECRET: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'expected 10 capital letters or digits')
    .optional(),
  ANDROID_DOWNLOAD_URL: z.url({ protocol: /^https$/ }).optional(),
  IOS_DOWNLOAD_URL: z.url({ protocol: /^https$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.string().default('loopback'),
  DATABASE_POOL_SIZE: createIntegerSchema(10, 2),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  USER_REQUESTS_PER_MINUTE: createIntegerSchema(600, 1),
  IP_REQUESTS_PER_MINUTE: createIntegerSchema(6000, 1),
  REFERRAL_REWARD_COINS: createIntegerSchema(100),
  ACTIVITY_REWARD_COINS: createIntegerSchema(5),
  ACTIVITY_WEEKLY_CAP_COINS: createIntegerSchema(50),
  EXCHANGE_RATE_TTL_DAYS: createIntegerSchema(7, 1),
});

function parseEnvironment(schema, environment) {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const variables = Object.fromEntries(entries);
  const result = schema.safeParse(variables);
  if (!result.success) {
    const messages = result.error.issues.map(({ path: [name], message }) =>
      variables[name]
        ? `${name} is invalid (${message})`
        : `${name} is required`,
    );
    throw new StartupError(`Invalid configuration: ${messages.join('; ')}`);
  }
  return result.data;
}

export function loadConfig(environment) {
  return parseEnvironment(
    configSchema.refine(config => !config.TURN_URL || config.TURN_SECRET, {
      path: ['TURN_SECRET'],
    }),
    environment,
  );
}

/** For commands that need only the database. */
export function loadDatabaseUrl(environment) {
  return parseEnvironment(
    configSchema.pick({ DATABASE_URL: true }),
    environment,
  ).DATABASE_URL;
}
