import { parseServerAddress } from './server-address';

test.each([
  ['clean.example.com', { url: 'https://clean.example.com' }],
  ['  HTTPS://Clean.Example.com:443/ ', { url: 'https://clean.example.com' }],
  [
    'https://clean.example.com:8443/app/sign-in#Secret',
    { url: 'https://clean.example.com:8443' },
  ],
  ['http://clean.example.com', { problem: 'https_required' }],
  ['', { problem: 'not_an_address' }],
  ['rosa@example.com', { problem: 'not_an_address' }],
  [
    'https://clean.example.com@other.example.com',
    { problem: 'not_an_address' },
  ],
  ['ftp://clean.example.com', { problem: 'not_an_address' }],
  ['clean.example.com:99999', { problem: 'not_an_address' }],
])('a release build reads %j as %j', (typed, expected) => {
  expect(parseServerAddress(typed, { allowHttp: false })).toEqual(expected);
});

test('a debug build may use http', () => {
  expect(
    parseServerAddress('http://localhost:3000', { allowHttp: true }),
  ).toEqual({ url: 'http://localhost:3000' });
});
