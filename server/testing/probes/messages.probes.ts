import { messagesRoutes as routes } from '../../../core/contract/messages.contract';
import type { Route } from '../../../core/contract/route';
import { say, startThread } from '../../client/chat';
import { probe, type Probe, type ProbeCall } from '../probe';
import type { TestCompany } from '../test-company';

const notice = { asksAcknowledgement: true };

function inGroup(
  route: Route,
  callOf: (company: TestCompany) => ProbeCall = () => ({}),
): Probe {
  return probe(route, async company => {
    const { admin, staff, client } = company;
    const { id } = await startThread(admin, staff, client);
    await say(staff, { id }, 'Mop is broken');
    const call = callOf(company);
    return route.path.includes(':id')
      ? { ...call, params: { ...call.params, id } }
      : call;
  });
}

function onOwnNotice(route: Route, body?: object): Probe {
  return probe(route, async ({ admin, staff }) => {
    const thread = await startThread(admin, staff);
    const { id } = await say(admin, thread, 'New alarm code', { notice });
    return { params: { id }, body };
  });
}

export const messagesProbes: Probe[] = [
  inGroup(routes.listThreads),
  inGroup(routes.countThreads),
  probe(routes.listRecipients),
  probe(routes.listCrews),
  probe(routes.startThread, ({ staff }) => ({
    body: { memberIds: [staff.id] },
  })),
  probe(routes.startThread, ({ site }) => ({ body: { siteId: site.id } })),
  inGroup(routes.getThread),
  inGroup(routes.editThread, () => ({ body: { name: 'Nights' } })),
  inGroup(routes.addThreadMembers, ({ manager }) => ({
    body: { memberIds: [manager.id] },
  })),
  inGroup(routes.removeThreadMember, ({ staff }) => ({
    params: { userId: staff.id },
  })),
  inGroup(routes.joinThread, ({ manager }) => ({ as: manager })),
  inGroup(routes.markAnswered),
  inGroup(routes.listMessages, () => ({ query: {} })),
  inGroup(routes.sendMessage, () => ({ body: { text: 'On it' } })),
  probe(routes.sendToAddress, ({ staff }) => ({
    body: { to: { userId: staff.id }, text: 'Are you on your way?' },
  })),
  probe(routes.sendToAddress, ({ site }) => ({
    body: { to: { siteId: site.id }, text: 'Use door B' },
  })),
  inGroup(routes.markRead, () => ({ body: { seq: 1 } })),
  inGroup(routes.searchMessages, () => ({ query: { search: 'mop' } })),
  onOwnNotice(routes.editMessage, { text: 'Newer alarm code' }),
  onOwnNotice(routes.deleteMessage),
  onOwnNotice(routes.acknowledgeNotice, {}),
  probe(routes.listPendingNotices, ({ staff }) => ({ as: staff })),
];
