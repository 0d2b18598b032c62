import { QueryObserver } from '@tanstack/react-query';
import { peopleRoutes } from '../../core/contract/people.contract';
import { photosRoutes } from '../../core/contract/photos.contract';
import { sitesRoutes } from '../../core/contract/sites.contract';
import { plainJpeg } from '../../server/testing/test-photo';
import { requestOf } from '../../src/services/api/client';
import { exchange } from '../../src/services/api/transport';
import { until } from '../support/simulated-phone';
import { setUpRig } from './rig';

const rig = setUpRig();

test.each([
  [403, 403, 'forbidden'],
  [422, 422, 'unreadable_request'],
  [500, 500, 'server_fault'],
  [503, 0, 'unreachable'],
  ['portal', 0, 'unreachable'],
  ['unreachable', 0, 'unreachable'],
  ['replyLost', 0, 'unreachable'],
] as const)(
  '%s reaches the caller as %d %s, for data and for files',
  async (failure, status, code) => {
    rig.wire.fail(failure);
    const error = { status, code };
    await expect(
      rig.phone.client.call(peopleRoutes.listUsers),
    ).rejects.toMatchObject(error);
    await expect(
      rig.phone.client.call(photosRoutes.getPhoto, {
        params: { id: 'any' },
        query: {},
      }),
    ).rejects.toMatchObject(error);
    expect(rig.phone.session.getState().status).toBe('ready');
  },
);

test('a server that stays silent is given up on', async () => {
  rig.wire.fail('slow');
  const credential = rig.phone.session.credential();
  await expect(
    exchange(credential, requestOf(peopleRoutes.getMe), 50),
  ).rejects.toMatchObject({ code: 'unreachable' });
});

test('a kept photo uploads to the url that it was given beforehand, and twice is once', async () => {
  const { client, photos } = rig.phone;
  const uri = URL.createObjectURL(
    new Blob([await plainJpeg()], { type: 'image/jpeg' }),
  );
  const photo = await photos.keep({ uri, width: 64, height: 48 });
  const upload = async () => client.send(await photos.uploadRequestOf(photo));
  expect([await upload(), await upload()]).toEqual([photo, photo]);

  const file = await client.call(photosRoutes.getPhoto, {
    params: { id: photo.id },
    query: {},
  });
  expect(file).toMatchObject({ type: 'image/jpeg' });
});

test('a screen follows changes live, and catches up on those made while cut off', async () => {
  await rig.signInAs(rig.company.manager);
  const { cache, client, realtime } = rig.phone;
  const params = { id: rig.company.site.id };
  const rename = name =>
    rig.company.admin.call(sitesRoutes.editSite, { params, body: { name } });
  const screen = new QueryObserver(cache.queryClient, {
    queryKey: ['sites'],
    queryFn: () => client.call(sitesRoutes.getSite, { params }),
  });
  const shownName = () => screen.getCurrentResult().data?.name;
  const leave = screen.subscribe(() => {});
  await until(() => realtime.isOpen() && !cache.queryClient.isFetching());

  await rename('Live');
  await until(() => shownName() === 'Live' && !cache.queryClient.isFetching());
  await rig.goOffline();
  await screen.refetch();
  await rename('Missed');
  expect(shownName()).toBe('Live');

  rig.wire.heal();
  await until(() => shownName() === 'Missed');
  leave();
});
