import { bidsRoutes as routes } from '../../../core/contract/bids.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import {
  addBid,
  addProspect,
  addWalkthrough,
  lobby,
} from '../../testing/test-bids';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';

let server, co;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  co = await server.newCompany();
});
afterAll(() => server.close());

const send = async (route, id, body) =>
  (await co.manager.attempt(route, { params: { id }, body })).body;
const names = async query =>
  (await co.manager.call(routes.listProspects, { query })).items.map(
    ({ name }) => name,
  );

test('a draft follows its walkthrough, and a sent bid keeps its areas and price', async () => {
  const sent = await addBid(co);
  expect(sent).toMatchObject({ monthlyPrice: '1082.50', status: 'draft' });
  const { walkthroughId, prospectId } = sent;
  await send(routes.editBid, sent.id, { status: 'sent' });
  const draft = await co.manager.call(routes.createBid, {
    body: { walkthroughId, ratePerSqft: '0.04' },
  });

  await send(routes.editWalkthrough, walkthroughId, {
    areas: [lobby, { name: 'Stairs', sqft: 200, freqPerWeek: 0.5 }],
  });

  expect((await send(routes.getBid, draft.id)).monthlyPrice).toBe('883.32');
  expect(await send(routes.getBid, sent.id)).toEqual({
    ...sent,
    status: 'sent',
  });
  expect(await send(routes.getProspect, prospectId)).toMatchObject({
    bidStatus: 'sent',
    monthlyPrice: '1082.50',
  });
});

test('a sent bid can be won or lost, but never priced again, drafted or deleted', async () => {
  const { id, walkthroughId } = await addBid(co);
  await send(routes.editBid, id, { status: 'sent' });
  const refused = [
    await send(routes.editBid, id, { ratePerSqft: '0.06' }),
    await send(routes.editBid, id, { status: 'draft' }),
    await send(routes.deleteBid, id),
    await send(routes.deleteWalkthrough, walkthroughId),
  ];
  expect(refused.map(({ code }) => code)).toEqual([
    'bid_frozen',
    'bid_frozen',
    'bid_frozen',
    'walkthrough_has_sent_bid',
  ]);
  await send(routes.editBid, id, { status: 'lost' });
  await send(routes.editBid, id, { status: 'won' });
  expect(await names({ bidStatus: 'won' })).toEqual(['Harbor Dental']);
  expect(await names({ bidStatus: 'lost' })).toEqual([]);
});

test('deleting a walkthrough takes its drafts, and the prospect has no bid again', async () => {
  const { id, walkthroughId, prospectId } = await addBid(co);
  await send(routes.deleteWalkthrough, walkthroughId);
  expect((await send(routes.getBid, id)).code).toBe('not_found');
  expect(await send(routes.getProspect, prospectId)).toMatchObject({
    bidStatus: null,
    monthlyPrice: null,
  });
});

test.each([
  ['0', 'not_above'],
  ['0.0000', 'not_above'],
  ['-0.05', 'not_a_decimal'],
  ['0.00001', 'not_a_decimal'],
  ['cheap', 'not_a_decimal'],
])('a rate of %s is refused as %s', async (ratePerSqft, code) => {
  const { id: walkthroughId } = await addWalkthrough(co);
  const { status, body } = await co.manager.attempt(routes.createBid, {
    body: { walkthroughId, ratePerSqft },
  });
  expect([status, body.code, body.details.field]).toEqual([
    422,
    code,
    'ratePerSqft',
  ]);
});

test('a walkthrough has from 1 to 500 areas, each with a size and visits', async () => {
  const { id } = await addWalkthrough(co);
  const codeOf = async areas =>
    (await send(routes.editWalkthrough, id, { areas })).code;
  expect(await codeOf([])).toBe('too_few');
  expect(await codeOf(Array(500).fill(lobby))).toBeUndefined();
  expect(await codeOf(Array(501).fill(lobby))).toBe('too_many');
  expect(await codeOf([{ ...lobby, sqft: 0 }])).toBe('too_small');
  expect(await codeOf([{ ...lobby, freqPerWeek: 0 }])).toBe('not_above');
});

test('other managers see a photo while its walkthrough holds it, and cleaners never', async () => {
  const photo = await co.manager.uploadPhoto(await plainJpeg());
  const statusFor = async person =>
    (await person.attempt(photosRoutes.getPhoto, { params: { id: photo.id } }))
      .status;
  const { id } = await addWalkthrough(co, [photo.url]);
  await send(routes.editWalkthrough, id, { notes: 'Marble' });
  expect([await statusFor(co.admin), await statusFor(co.staff)]).toEqual([
    200, 404,
  ]);
  await send(routes.editWalkthrough, id, { photoUrls: [] });
  expect(await statusFor(co.admin)).toBe(404);
});

test('prospects are found by their present name, and archived ones apart', async () => {
  const { id } = await addProspect(co);
  await addProspect(co, 'Bay Gym');
  await send(routes.editProspect, id, { name: 'Clínica Muñoz' });
  expect(await names({ search: 'munoz pier' })).toEqual(['Clínica Muñoz']);
  await send(routes.editProspect, id, { archived: true });
  expect(await names({})).toEqual(['Bay Gym']);
  expect(await names({ archived: 'true' })).toEqual(['Clínica Muñoz']);
});
