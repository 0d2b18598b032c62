import { QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { itemsOf } from '../api';
import { sitesApi } from '../api/endpoints/sites.api';
import { queryClient } from '../cache';
import { network, useIsOffline } from '../network';
import { defineQueuedWrite, useWaitingCount } from '../outbox';
import { session, useMe } from '../session';
import { useDraft, usePhotoSource } from '../storage';
import { signInToScriptedServer } from './testing/scripted-app';
import { noteRoute } from './testing/test-app';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

test('a list pages by its cursor, and shows a write', async () => {
  const server = await signInToScriptedServer();
  const names = ['A', 'B'];
  server.answer(sitesRoutes.listSites, ({ url }) =>
    url.includes('cursor=next')
      ? { items: names.slice(1), nextCursor: null }
      : { items: names.slice(0, 1), nextCursor: 'next' },
  );
  server.answer(sitesRoutes.createSite, ({ body }) => names.push(body.name));
  const { result } = renderHook(() => useInfiniteQuery(sitesApi.list()), {
    wrapper,
  });
  await waitFor(() => expect(itemsOf(result.current.data)).toEqual(['A']));
  await act(() => result.current.fetchNextPage());
  await act(() => sitesApi.create({ body: { name: 'C' } }));
  await waitFor(() =>
    expect(itemsOf(result.current.data)).toEqual(['A', 'B', 'C']),
  );
  expect(result.current.hasNextPage).toBe(false);
});

test('a screen sees what waits, and still renders as its owner signs out', async () => {
  const server = await signInToScriptedServer();
  const notes = defineQueuedWrite({
    kind: 'note',
    route: noteRoute,
    topics: [],
  });
  const { result } = renderHook(() => [
    useMe().name,
    useIsOffline(),
    notes.useItems().length,
    useWaitingCount(),
  ]);
  server.isReachable = false;
  await act(async () => {
    await network.check();
    await notes.enqueue({ body: { id: '1' } }, { lane: 'a', display: null });
    await session.signOut();
  });
  expect(result.current).toEqual(['Rosa Vega', true, 1, 1]);
});

test('a draft is there at the first render of the next visit, until it is cleared', async () => {
  await signInToScriptedServer();
  const first = renderHook(() => useDraft('reply', ''));
  act(() => first.result.current.setDraft('Half'));
  first.unmount();
  const { result } = renderHook(() => useDraft('reply', ''));
  expect(result.current.draft).toBe('Half');
  act(() => result.current.clearDraft());
  expect(result.current.draft).toBe('');
});

test("a server's photo is read with the token", async () => {
  await signInToScriptedServer({ me: { id: 'rosa' } });
  const { result } = renderHook(() => usePhotoSource('/photos/p', 'thumbnail'));
  await waitFor(() =>
    expect(result.current.source).toEqual({
      uri: 'https://jsm.test/photos/p?size=thumbnail',
      headers: { Authorization: 'Bearer rosa' },
    }),
  );
});
