import { phoneLinkOf, readAccountLink, webLinkOf } from './account-link';

const link = {
  kind: 'sign-in',
  token: 'aB3-_x',
  server: 'https://clean.example:8443',
} as const;

test.each([
  webLinkOf(link),
  phoneLinkOf(link),
  `  ${webLinkOf(link)}\n`,
  `Sign in here: <${webLinkOf(link)}>`,
  `Your link is ${webLinkOf(link)}.`,
])('reads the link in %j', text => {
  expect(readAccountLink(text)).toEqual(link);
});

test('tells the set-up link from a sign-in link', () => {
  expect(readAccountLink('http://127.0.0.1:3000/app/setup#token=t')).toEqual({
    kind: 'setup',
    token: 't',
    server: 'http://127.0.0.1:3000',
  });
});

test.each([
  'ana@example.com',
  '123456',
  'https://clean.example/app/sign-in',
  'https://clean.example/app/sign-in#token=',
  'https://clean.example/app/sign-in#token=%E0',
  'https://clean.example/app/messages#token=abc',
])('finds no link in %j', text => {
  expect(readAccountLink(text)).toBeNull();
});
