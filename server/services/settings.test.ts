import { readSettings, requireEncryptedTransport } from './settings';

const start = environment =>
  requireEncryptedTransport(readSettings(environment, ''));

test('the defaults serve SQLite on loopback', () => {
  expect(readSettings({ PORT: ' ', SMTP_URL: '' }, '')).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    mail: undefined,
  });
});

test.each([
  { HOST: 'localhost' },
  { HOST: '::1' },
  {
    HOST: '0.0.0.0',
    TRUST_PROXY: 'true',
    PUBLIC_URL: 'https://clean.example.com/',
  },
  {
    HOST: '0.0.0.0',
    TRUST_PROXY: '192.0.2.0/24, 192.0.2.9',
    PUBLIC_URL: 'https://clean.example.com',
  },
])('%j may start', environment => {
  expect(() => start(environment)).not.toThrow();
});

test.each([
  [{ HOST: '0.0.0.0' }, /loopback only/],
  [{ HOST: '127.example.com' }, /loopback only/],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'true' }, /loopback only/],
  [
    {
      HOST: '0.0.0.0',
      TRUST_PROXY: 'false',
      PUBLIC_URL: 'https://clean.example.com',
    },
    /loopback only/,
  ],
  [
    { PUBLIC_URL: 'http://clean.example.com' },
    /PUBLIC_URL must start with https/,
  ],
  [{ PUBLIC_URL: 'clean.example.com' }, /PUBLIC_URL must be a URL/],
  [{ PUBLIC_URL: 'https://example.com/clean' }, /cannot have a path/],
  [{ PORT: 'eighty' }, /PORT must be a number/],
  [{ PORT: '70000' }, /PORT must be a number/],
  [{ TRUST_PROXY: 'nginx' }, /TRUST_PROXY must be/],
  [{ TLS_CERT: 'cert.pem' }, /both TLS_CERT and TLS_KEY/],
  [
    { TLS_CERT: 'missing.pem', TLS_KEY: 'missing.pem' },
    /TLS_CERT names missing.pem/,
  ],
  [
    { TLS_CERT: 'package.json', TLS_KEY: 'package.json' },
    /not a matching certificate and key/,
  ],
  [
    { DATABASE_URL: 'mysql://localhost/jsm' },
    /DATABASE_URL must be a URL that starts with postgres/,
  ],
  [{ SMTP_URL: 'smtp://localhost' }, /needs MAIL_FROM/],
  [{ BILLING_URL: 'ftp://example.com' }, /BILLING_URL must be/],
])('%j is refused', (environment, complaint) => {
  expect(() => start(environment)).toThrow(complaint);
});
