import { act, renderHook, waitFor } from '@testing-library/react-native';
import { device, hardware } from '../../testing/device';
import { freshFix, usePosition } from '.';

const site = { lat: 41.88, lng: -87.63 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function afterWaiting(pending) {
  await jest.advanceTimersByTimeAsync(15_000);
  return pending;
}

test('a good fix comes with its accuracy and mocked flag, and the watch ends', async () => {
  device.moveTo({ ...site, accuracyM: 100, mocked: true });
  expect(await freshFix()).toEqual({
    fix: { ...site, accuracyM: 100, mocked: true, takenAt: Date.now() },
  });
  expect(hardware.watchers.size).toBe(0);
});

test.each([
  ['stale', { ageMs: 3 * 3_600_000 }],
  ['weak', { accuracyM: 101 }],
  ['approximate', { accuracyM: 2_000 }],
])('a fix that stays %s is never used', async (problem, flaw) => {
  device.moveTo({ ...site, ...flaw });
  expect(await afterWaiting(freshFix())).toMatchObject({ problem });
});

test('an old fix is waited out', async () => {
  device.moveTo({ ...site, ageMs: 3 * 3_600_000 });
  const pending = freshFix();
  await jest.advanceTimersByTimeAsync(5_000);
  device.moveTo({ lat: 41.9, lng: -87.63 });
  expect(await pending).toMatchObject({ fix: { lat: 41.9 } });
});

test('no fix at all is reported as unavailable', async () => {
  expect(await afterWaiting(freshFix())).toEqual({
    problem: 'unavailable',
    lastFix: null,
  });
});

test('a refusal is reported at once, and does not outlast a change of mind', async () => {
  device.moveTo(site);
  device.denyLocation();
  const { result } = renderHook(() => usePosition());
  await act(async () =>
    expect(await freshFix()).toMatchObject({ problem: 'denied' }),
  );
  expect(result.current).toMatchObject({ permission: 'denied', fix: null });

  hardware.allowsLocation = true;
  await act(async () => expect(await freshFix()).toMatchObject({ fix: site }));
});

test('all readers share one watch, and nothing is kept after the last', async () => {
  device.moveTo(site);
  const first = renderHook(() => usePosition());
  const second = renderHook(() => usePosition());
  await waitFor(() => expect(second.result.current.fix).toMatchObject(site));
  await act(() => Promise.all([freshFix(), freshFix()]));
  expect(hardware.watchers.size).toBe(1);

  first.unmount();
  second.unmount();
  expect(hardware.watchers.size).toBe(0);
  const later = renderHook(() => usePosition({ enabled: false }));
  expect(later.result.current.fix).toBeNull();
});
