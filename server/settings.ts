import { isIP, isIPv4 } from 'node:net';
import { dirname, join } from 'node:path';
import * as v from 'valibot';
import { OperatorError } from './errors';
import { appLinkEnvironmentEntries, type AppLinkSettings } from './sharedPage/appLinks';

const DEFAULT_DATABASE_PATH = 'data/jalon.db';
const PORT_MESSAGE = 'Expected an integer from 0 to 65535';
const ADDRESS_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

export interface Settings extends AppLinkSettings {
  databasePath: string;
  eventsDatabasePath: string;
  host: string;
  port: number;
  /** The address at which users reach this server, without a trailing slash. */
  publicUrl: string;
  /** The addresses whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}

function isBaseUrl(value: string): boolean {
  return /^https?:\/\/[^\s?#]+$/.test(value) && URL.canParse(value);
}

function isAddressRange(value: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(value) ?? [];
  if (!isIP(address)) return ADDRESS_RANGE_NAMES.includes(value);
  return Number(prefixLength) <= (isIPv4(address) ? 32 : 128);
}

const environmentSchema = v.object({
  ...appLinkEnvironmentEntries,
  EVENTS_DATABASE_PATH: v.optional(v.string()),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(
    v.pipe(
      v.string(),
      v.digits(PORT_MESSAGE),
      v.transform(Number),
      v.maxValue(65_535, PORT_MESSAGE),
    ),
    '3000',
  ),
  PUBLIC_URL: v.optional(
    v.pipe(v.string(), v.check(isBaseUrl, 'Expected an http or https URL without a query')),
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      v.string(),
      v.transform(list => list.trim().split(/[\s,]+/)),
      v.everyItem(isAddressRange, 'Expected IP addresses or CIDR ranges separated by commas'),
    ),
    'loopback,uniquelocal',
  ),
  LOG_LEVEL: v.optional(v.picklist(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
});

export function readDatabasePath(environment: NodeJS.ProcessEnv): string {
  return environment.DATABASE_PATH || DEFAULT_DATABASE_PATH;
}

/**
 * An empty variable counts as not set.
 * @throws OperatorError naming the first invalid variable.
 */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(environmentSchema, variables, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const name = String(v.getDotPath(issue));
    throw new OperatorError(`Invalid setting ${name}="${variables[name]}": ${issue.message}`);
  }
  const { HOST: host, PORT: port, ...values } = result.output;
  const databasePath = readDatabasePath(environment);
  const localUrl = `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  return {
    databasePath,
    eventsDatabasePath: values.EVENTS_DATABASE_PATH ?? join(dirname(databasePath), 'events.db'),
    host,
    port,
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, '') ?? localUrl,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
    androidCertFingerprints: values.ANDROID_CERT_FINGERPRINTS,
    iosTeamId: values.IOS_TEAM_ID,
  };
}
