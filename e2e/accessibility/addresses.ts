import type { DemoEvening } from '../support/demo-evening';

/** For each parameter of a path, a record of the demo that all who may open the screen may see. */
async function sampleRecords({ server, people, sites }: DemoEvening) {
  const { db, clock } = server.platform;
  const first = async (table, facts = {}, column = 'id') =>
    (
      await db
        .selectFrom(table)
        .select(column)
        .where(row => row.and(facts))
        .executeTakeFirstOrThrow()
    )[column];
  const atTower = { siteId: sites.tower.id };
  const shifts = await db
    .selectFrom('shifts')
    .select('id')
    .where('userId', '=', people.staff.id)
    .where('endAt', '>', clock.now())
    .orderBy('startAt')
    .execute();
  const bid = { status: 'draft' };
  return {
    ...atTower,
    areaId: await first('areas', atTower),
    bidId: await first('bids', bid),
    countId: await first('reconciliations', atTower),
    customerId: sites.tower.customerId,
    entryId: await first('timeEntries', { status: 'needs_review' }),
    logId: await first('serviceLogs', { ...atTower, photoCount: 2 }),
    messageId: await first('complaints', {}, 'messageId'),
    orderId: await first('supplyOrders', { status: 'placed' }),
    prospectId: await first('bids', bid, 'prospectId'),
    requestId: await first('supplyRequests', {
      requestedBy: people.staff.id,
      status: 'pending',
    }),
    shiftId: shifts[0].id,
    templateId: await first('templates', atTower),
    threadId: await first('threads', { startedBy: people.client.id }),
    userId: people.staff.id,
    visitId: await first('visits', atTower),
    walkthroughId: await first('bids', bid, 'walkthroughId'),
    crewThreadId: await first('threads', atTower),
  };
}

const queries = { TimeClaim: '?kind=not_punched' };

/** Gives each screen's address for one role. A parameter without a sample fails the test. */
export async function addressesFor(demo: DemoEvening, role) {
  const samples = await sampleRecords(demo);
  if (role === 'staff') {
    samples.threadId = samples.crewThreadId;
  }
  return ({ name, path }) => {
    const filled = path.replace(/:(\w+)/g, (_, parameter) => {
      if (!samples[parameter]) {
        throw new Error(`${name} needs a sample ${parameter} in ${__filename}`);
      }
      return samples[parameter];
    });
    return `/app/${filled}${queries[name] ?? ''}`;
  };
}
