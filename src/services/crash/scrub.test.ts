import { scrub } from './scrub';

test('a report keeps its story and loses every secret', () => {
  const report = scrub({
    message: 'Failed at https://a.test/app/sign-in#token=SECRET1 today',
    request: {
      url: 'wss://a.test/ws?token=SECRET2&x=1',
      headers: { Authorization: 'Bearer SECRET3' },
      data: '{"linkToken":"SECRET4","code": "SECRET5"}',
    },
    breadcrumbs: [
      { message: 'sent Bearer SECRET6', data: { code: 'SECRET7' } },
    ],
  });

  expect(JSON.stringify(report)).not.toContain('SECRET');
  expect(report.message).toBe(
    'Failed at https://a.test/app/sign-in#token=[hidden] today',
  );
  expect(report.request.url).toBe('wss://a.test/ws?token=[hidden]&x=1');
});
