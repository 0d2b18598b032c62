import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import path from 'node:path';
import { createSecureContext } from 'node:tls';
import { StartupError } from './startup-error';

export interface Settings {
  host: string;
  port: number;
  /** An origin with no trailing slash. Unset, it follows the address that the server got. */
  publicUrl?: string;
  tls?: { cert: Buffer; key: Buffer };
  /** `true`, or the proxies' addresses. */
  trustProxy?: true | string;
  dataDir: string;
  databaseUrl?: string;
  mail?: { smtpUrl: string; from: string };
  sentryDsn?: string;
  billingUrl?: string;
  logLevel: string;
  /** The built web app. */
  webRoot: string;
}

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

export function isLoopback(host: string): boolean {
  return (
    host === 'localhost' ||
    host === '::1' ||
    (isIP(host) !== 0 && /^(::ffff:)?127\./.test(host))
  );
}

function insist(holds: unknown, complaint: string): asserts holds {
  if (!holds) {
    throw new StartupError(complaint);
  }
}

function readUrl(
  env: Environment,
  name: string,
  schemes: string[],
): string | undefined {
  const value = env[name];
  insist(
    !value || schemes.includes(URL.parse(value)?.protocol.slice(0, -1) ?? ''),
    `${name} must be a URL that starts with ${schemes.join(':// or ')}://.`,
  );
  return value;
}

function readPem(name: string, file: string): Buffer {
  try {
    return readFileSync(file);
  } catch {
    throw new StartupError(`${name} names ${file}, which cannot be read.`);
  }
}

function readTls({ TLS_CERT, TLS_KEY }: Environment): Settings['tls'] {
  insist(!TLS_CERT === !TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither.');
  if (!TLS_CERT || !TLS_KEY) {
    return undefined;
  }
  const tls = {
    cert: readPem('TLS_CERT', TLS_CERT),
    key: readPem('TLS_KEY', TLS_KEY),
  };
  try {
    createSecureContext(tls);
  } catch {
    throw new StartupError(
      'TLS_CERT and TLS_KEY are not a matching certificate and key in PEM form.',
    );
  }
  return tls;
}

function readPublicUrl(env: Environment): string | undefined {
  const value = readUrl(env, 'PUBLIC_URL', ['https', 'http']);
  if (!value) {
    return undefined;
  }
  const { origin, pathname, protocol, hostname } = new URL(value);
  insist(
    pathname === '/',
    'PUBLIC_URL cannot have a path: give the server a host name of its own.',
  );
  insist(
    protocol === 'https:' || isLoopback(hostname.replace(/[[\]]/g, '')),
    'PUBLIC_URL must start with https:// unless it points at this machine.',
  );
  return origin;
}

function readTrustProxy({
  TRUST_PROXY = 'false',
}: Environment): Settings['trustProxy'] {
  if (/^(false|0|no)$/i.test(TRUST_PROXY)) {
    return undefined;
  }
  if (/^(true|1|yes)$/i.test(TRUST_PROXY)) {
    return true;
  }
  insist(
    TRUST_PROXY.split(',').every(range =>
      isIP(range.trim().replace(/\/\d+$/, '')),
    ),
    "TRUST_PROXY must be true, or your proxies' addresses joined by commas.",
  );
  return TRUST_PROXY;
}

function readMail(env: Environment): Settings['mail'] {
  const smtpUrl = readUrl(env, 'SMTP_URL', ['smtp', 'smtps']);
  if (!smtpUrl) {
    return undefined;
  }
  const from = env.MAIL_FROM ?? '';
  insist(
    from.includes('@'),
    'SMTP_URL needs MAIL_FROM, the address that mail is sent from.',
  );
  return { smtpUrl, from };
}

export function readSettings(
  environment: Environment,
  webRoot: string,
): Settings {
  const env: Environment = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const { HOST = '127.0.0.1', PORT = '3000', LOG_LEVEL = 'info' } = env;
  insist(
    /^\d+$/.test(PORT) && Number(PORT) < 65_536,
    `PORT must be a number from 0 to 65535, not "${PORT}".`,
  );
  insist(
    LOG_LEVELS.includes(LOG_LEVEL),
    `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`,
  );
  return {
    host: HOST,
    port: Number(PORT),
    publicUrl: readPublicUrl(env),
    tls: readTls(env),
    trustProxy: readTrustProxy(env),
    dataDir: path.resolve(env.DATA_DIR ?? 'data'),
    databaseUrl: readUrl(env, 'DATABASE_URL', ['postgres', 'postgresql']),
    mail: readMail(env),
    sentryDsn: readUrl(env, 'SENTRY_DSN', ['https', 'http']),
    billingUrl: readUrl(env, 'BILLING_URL', ['https', 'http']),
    logLevel: LOG_LEVEL,
    webRoot,
  };
}

export function requireEncryptedTransport({
  host,
  tls,
  trustProxy,
  publicUrl,
}: Settings): void {
  insist(
    isLoopback(host) || tls || (trustProxy && publicUrl?.startsWith('https:')),
    `Plain HTTP is served on loopback only: to listen on ${host}, set TLS_CERT and TLS_KEY, or TRUST_PROXY with an https PUBLIC_URL.`,
  );
}

export function originOf({ host, tls }: Settings, port: number): string {
  return `${tls ? 'https' : 'http'}://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
}
