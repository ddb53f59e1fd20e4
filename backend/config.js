import { createSecretKey } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';
import { isLoopbackUrl } from './utils/isLoopbackUrl.js';
import { StartupError } from './utils/StartupError.js';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).optional(),
  JWT_SECRET: z.string().min(32, 'must have 32 characters or more'),
  PUBLIC_URL: httpUrlSchema.pipe(
    z
      .string()
      .refine(
        (url) => url.startsWith('https:') || isLoopbackUrl(url),
        'must use https unless its host is loopback',
      ),
  ),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  SUPPORT_EMAIL: z.email().optional(),
  SMS_GATEWAY_URL: httpUrlSchema.optional(),
  TRANSLATION_URL: httpUrlSchema.optional(),
  TRANSLATION_MODEL: z.string().optional(),
  TRANSLATION_API_KEY: z.string().optional(),
});

const serverSettingsSchema = settingsSchema.refine(
  ({ PUBLIC_URL, TRUST_PROXY_HOPS }) =>
    !PUBLIC_URL.startsWith('https:') || TRUST_PROXY_HOPS !== undefined,
  { path: ['TRUST_PROXY_HOPS'] },
);

/** The error names each invalid setting and omits its value, which may be a secret. */
function parseSettings(schema, environment) {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    name in settings ? `${name}: ${message}` : `${name}: is required`,
  );
  throw new StartupError(['Invalid settings:', ...problems].join('\n  '));
}

export function readDatabaseUrl(environment) {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readConfig(environment) {
  const settings = parseSettings(serverSettingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    // jsonwebtoken verifies about 40 times faster with a KeyObject than with a string.
    secretKey: createSecretKey(Buffer.from(settings.JWT_SECRET)),
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    mediaDirectory: path.resolve(settings.MEDIA_DIRECTORY),
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    trustProxyHops: settings.TRUST_PROXY_HOPS ?? 0,
    host: settings.HOST,
    port: settings.PORT,
    supportEmail: settings.SUPPORT_EMAIL,
    smsGatewayUrl: settings.SMS_GATEWAY_URL,
    translationUrl: settings.TRANSLATION_URL,
    translationModel: settings.TRANSLATION_MODEL,
    translationApiKey: settings.TRANSLATION_API_KEY,
  };
}
