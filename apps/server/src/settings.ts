import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Center } from '@center/core/contracts';
import { IANAZone } from 'luxon';
import { z } from 'zod';

type Environment = NodeJS.ProcessEnv;
type Place = Pick<Center, 'name' | 'time_zone' | 'latitude' | 'longitude'>;

const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const degrees = (limit: number): z.ZodType<number, string> =>
  z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().min(-limit).max(limit));

/** Whatever `read` returns; if it throws, the setting is wrong. */
const readWith = <T>(read: (text: string) => T): z.ZodType<T, string> =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue('unreadable');
      return z.NEVER;
    }
  });

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const ipOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
/** Trusting every address would let anyone choose their own. */
const isProxy = (text: string): boolean =>
  ipOrRange.safeParse(text).success && !text.endsWith('/0');

const CENTER = {
  CENTER_NAME: z.string().default('Martial Arts Center'),
  CENTER_TIME_ZONE: z
    .string()
    .refine((zone) => IANAZone.isValidZone(zone))
    .default('Europe/Madrid')
    .describe('a time zone such as Europe/Madrid'),
  CENTER_LATITUDE: degrees(90).optional().describe('degrees north, such as 41.3874'),
  CENTER_LONGITUDE: degrees(180).optional().describe('degrees east, such as 2.1686'),
};

const DATABASE = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('an address such as postgres://user:password@localhost/center'),
};

const PRODUCTION = {
  ...DATABASE,
  PUBLIC_URL: z
    .string()
    .transform((text) => URL.parse(text))
    .pipe(z.instanceof(URL).refine((url) => url.href === `https://${url.host}/`))
    .transform((url) => url.origin)
    .describe('an https address without a path, such as https://club.example.org'),
  APP_SECRET: z.string().min(32).describe('32 or more random characters'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe('an address such as smtps://user:password@mail.example.org'),
  MAIL_FROM: z
    .string()
    .regex(/^.*\S@\S+$/)
    .describe('a sender such as The Club <hello@example.org>'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: commaList
    .refine((entries) => entries.every(isProxy))
    .optional()
    .describe("the reverse proxy's IP addresses or ranges, such as 127.0.0.1"),
  ...CENTER,
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/)
    .optional()
    .describe("the phone app's id, such as org.example.club"),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^\w{10}$/)
    .optional()
    .describe('the ten characters of the Apple team id'),
  ANDROID_CERT_SHA256: commaList
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/),
      ),
    )
    .optional()
    .describe('SHA-256 fingerprints such as 14:6D:E9:…'),
  APP_STORE_ROOT_CERTS: readWith((paths) =>
    paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim()))),
  )
    .optional()
    .describe("the paths of readable files, each with one of Apple's root certificates"),
  PLAY_SERVICE_ACCOUNT: readWith((path) =>
    serviceAccountSchema.parse(JSON.parse(readFileSync(path, 'utf8'))),
  )
    .optional()
    .describe("the path of a readable file with a service account's JSON key"),
  PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com').describe('an address'),
  STORE_TEST_PURCHASES: z.stringbool().default(false).describe('true or false'),
};

type Name = keyof typeof PRODUCTION;

const NEEDED_WITH: Partial<Record<string, Name[]>> = {
  CENTER_LATITUDE: ['CENTER_LONGITUDE'],
  CENTER_LONGITUDE: ['CENTER_LATITUDE'],
  APP_ID: ['APPLE_TEAM_ID', 'ANDROID_CERT_SHA256', 'APP_STORE_ROOT_CERTS', 'PLAY_SERVICE_ACCOUNT'],
};

/** Throws one error that names every bad setting, and quotes no value, since some are secret. */
function read<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  env: Environment,
): z.output<z.ZodObject<Shape>> {
  const given = Object.fromEntries(
    Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const { data, error } = z.object(shape).safeParse(given);
  const faults = Object.entries(shape).flatMap(([name, { description }]) => {
    const refused = error?.issues.some(({ path }) => path[0] === name);
    if (given[name]) return refused ? [`${name} must be ${description}`] : [];
    const needed = refused || NEEDED_WITH[name]?.some((other) => given[other]);
    return needed ? [`${name} is missing: ${description}`] : [];
  });
  if (data && faults.length === 0) return data;
  throw new Error(['Check these settings:', ...faults].join('\n  '));
}

export type Settings = z.output<z.ZodObject<typeof PRODUCTION>>;

export const readSettings = (env: Environment): Settings => read(PRODUCTION, env);

export const readDatabaseUrl = (env: Environment): string => read(DATABASE, env).DATABASE_URL;

export const readCenter = (env: Environment): Place => placeOf(read(CENTER, env));

export function placeOf(settings: z.output<z.ZodObject<typeof CENTER>>): Place {
  return {
    name: settings.CENTER_NAME,
    time_zone: settings.CENTER_TIME_ZONE,
    latitude: settings.CENTER_LATITUDE ?? null,
    longitude: settings.CENTER_LONGITUDE ?? null,
  };
}
