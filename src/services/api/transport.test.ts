import { exchange } from './transport';

let mockRequest;
let mockRespond;

jest.mock('axios', () => ({
  create: () => ({
    request: config =>
      new Promise((resolve, reject) => {
        mockRequest = config;
        mockRespond = resolve;
        config.signal.addEventListener('abort', reject);
      }),
  }),
}));

const upload = () =>
  exchange(
    { serverUrl: 'https://jsm.test' },
    { method: 'POST', url: '/photos', body: new FormData() },
    15_000,
  );

beforeEach(() => jest.useFakeTimers());

test('an upload may take minutes, but not 15 s without progress', async () => {
  const sending = upload();
  for (let step = 1; step <= 10; step++) {
    jest.advanceTimersByTime(14_999);
    mockRequest.onUploadProgress({ progress: step / 20 });
  }
  expect(mockRequest.signal.aborted).toBe(false);
  jest.advanceTimersByTime(15_000);
  await expect(sending).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  [401, 'unreachable'],
  [403, 'unreachable'],
  [404, 'unreachable'],
  [413, 'body_too_large'],
])("someone else's page with status %d is %s", async (status, code) => {
  const sending = upload();
  mockRespond({ status, headers: {}, data: '<html>' });
  await expect(sending).rejects.toMatchObject({ code });
});

test.each([
  ['POST', {}, 'application/json'],
  ['GET', undefined, false],
])('a %s with nothing to say carries %p', async (method, data, type) => {
  const sending = exchange({ serverUrl: '' }, { method, url: '/' }, 15_000);
  mockRespond({ status: 204 });
  await sending;
  expect(mockRequest).toMatchObject({
    data,
    headers: { 'Content-Type': type },
  });
});
