import path from 'node:path';
import { isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';
import { validate } from '@election-platform/contract/errors';
import { flag, integer, webUrl } from '@election-platform/contract/fields';
import { LANGUAGES } from '@election-platform/contract/languages';
import { UsageError } from './platform/refusal.js';
import { errorText } from './platform/words.js';

// Express takes a count of proxies or a list of their addresses. "true" means one proxy, since trusting
// every hop would let a client choose its own address.
function trustedProxies(value) {
  if (/^\d+$/.test(value)) return Number(value);
  const on = flag.safeParse(value);
  return on.success ? Number(on.data) : value;
}

const country = z.string().toUpperCase().refine(isSupportedCountry);
const listOf = (item) => z.preprocess((value) => value.split(/[\s,]+/).filter(Boolean), z.array(item));

export const Settings = z.object({
  PORT: integer(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional(),
  SQLITE_MAX_PAGES: integer(1, 2 ** 32 - 2).optional(),
  PUBLIC_URL: webUrl.optional(),
  TRUST_PROXY: z.string().transform(trustedProxies).default(0),
  DEFAULT_COUNTRY: country.optional(),
  LANGUAGES: listOf(z.enum(Object.keys(LANGUAGES))).default(Object.keys(LANGUAGES)),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  METRICS_TOKEN: z.string().min(16).regex(/^\S+$/).optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .optional(),
  APP_UPDATE_URL: webUrl.optional(),
  PUSH: flag.default(true),
  EXPO_BASE_URL: webUrl.default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  FEED_ALLOWED_ADDRESSES: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'bad_email').optional(),
  SMS_GATEWAY_URL: webUrl.optional(),
  SMS_COUNTRIES: listOf(country).optional(),
  CODES_PER_DAY: integer(1, 100_000_000).default(10_000),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/)
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/)
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
  ).optional(),
  S3_ENDPOINT: webUrl.optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

function objectStoreOf(settings) {
  const needed = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'];
  const missing = needed.filter((name) => !settings[name]);
  if (missing.length === needed.length) return undefined;
  if (missing.length) throw new UsageError(`The object store also needs ${missing.join(', ')}.`);
  const [endpoint, bucket, accessKeyId, secretAccessKey] = needed.map((name) => settings[name]);
  return {
    url: `${endpoint.replace(/\/+$/, '')}/${bucket}`,
    region: settings.S3_REGION,
    accessKeyId,
    secretAccessKey,
  };
}

function refuseHalfOf(settings, pair) {
  const [given, missing] = settings[pair[0]] ? pair : pair.toReversed();
  if (settings[given] && !settings[missing]) throw new UsageError(`${given} also needs ${missing}.`);
}

function codesOf(settings) {
  const { SMTP_URL: smtpUrl, SMS_GATEWAY_URL: smsUrl, SMS_COUNTRIES, DEFAULT_COUNTRY } = settings;
  refuseHalfOf(settings, ['SMTP_URL', 'MAIL_FROM']);
  const smsCountries = SMS_COUNTRIES ?? [DEFAULT_COUNTRY].filter(Boolean);
  // Texts to any country would let a stranger run up the operator's bill on premium numbers.
  if (smsUrl && !smsCountries.length)
    throw new UsageError('SMS_GATEWAY_URL also needs DEFAULT_COUNTRY or SMS_COUNTRIES.');
  return {
    channels: [smtpUrl && 'email', smsUrl && 'phone'].filter(Boolean),
    smtpUrl,
    mailFrom: settings.MAIL_FROM,
    smsUrl,
    smsCountries,
    perDay: settings.CODES_PER_DAY,
  };
}

function phoneAppsOf(settings) {
  refuseHalfOf(settings, ['ANDROID_PACKAGE', 'ANDROID_CERT_SHA256']);
  return {
    iosAppId: settings.IOS_APP_ID,
    androidPackage: settings.ANDROID_PACKAGE,
    androidFingerprints: settings.ANDROID_CERT_SHA256,
  };
}

export function readConfig(env = process.env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, problems } = validate(Settings, given, errorText);
  if (problems) {
    const lines = Object.entries(problems).map(([name, problem]) => `${name}: ${problem}`);
    throw new UsageError(lines.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    sqliteMaxPages: data.SQLITE_MAX_PAGES,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: data.TRUST_PROXY,
    defaultCountry: data.DEFAULT_COUNTRY,
    languages: data.LANGUAGES,
    logLevel: data.LOG_LEVEL,
    metricsToken: data.METRICS_TOKEN,
    minAppVersion: data.MIN_APP_VERSION,
    appUpdateUrl: data.APP_UPDATE_URL,
    pushUrl: data.PUSH ? data.EXPO_BASE_URL : undefined,
    expoAccessToken: data.EXPO_ACCESS_TOKEN,
    feedAllowedAddresses: data.FEED_ALLOWED_ADDRESSES?.split(/[\s,]+/) ?? [],
    objectStore: objectStoreOf(data),
    codes: codesOf(data),
    phoneApps: phoneAppsOf(data),
  };
}
