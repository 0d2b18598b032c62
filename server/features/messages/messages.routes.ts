import { randomUUID } from 'node:crypto';
import {
  appFrames,
  messagesRoutes as routes,
} from '../../../core/contract/messages.contract';
import { isRefusalCode, refusals } from '../../../core/contract/refusals';
import { requestToStart } from '../../../core/rules/messages';
import {
  createOnceEagerly,
  serve,
  serveCreate,
  serveUnwrapped,
} from '../../services/endpoint';
import { onFrame } from '../../services/sockets/frame-handler';
import {
  listMessages,
  listPendingNotices,
  markRead,
  readMessage,
  relayTyping,
} from './reading.service';
import {
  acknowledgeNotice,
  deleteMessage,
  editMessage,
} from './revise.service';
import { searchMessages } from './search.service';
import { sendMessage } from './send.service';
import { startThread } from './start-thread.service';
import { getThread } from './thread-view.service';
import {
  addMembers,
  editThread,
  joinThread,
  listThreads,
  markAnswered,
  removeMember,
  selectCounts,
  selectCrews,
  selectRecipients,
} from './threads.service';

const sending = serveUnwrapped(routes.sendMessage, (caller, input) =>
  createOnceEagerly(caller, routes.sendMessage, input, {
    create: (writing, { id, params, body }) =>
      sendMessage(writing, id, params.id, body),
    read: async (reading, id) => (await readMessage(reading, id)).message,
  }),
);

export const messagesEndpoints = [
  serve(routes.listThreads, (caller, { query }) => listThreads(caller, query)),
  serve(routes.countThreads, selectCounts),
  serve(routes.listRecipients, (caller, { query }) =>
    selectRecipients(caller, query),
  ),
  serve(routes.listCrews, (caller, { query }) => selectCrews(caller, query)),
  serveCreate(
    routes.startThread,
    (caller, { id, body }) => startThread(caller, id, body),
    getThread,
  ),
  serve(routes.getThread, (caller, { params }) => getThread(caller, params.id)),
  serve(routes.editThread, (caller, { params, body }) =>
    editThread(caller, params.id, body),
  ),
  serve(routes.addThreadMembers, (caller, { params, body }) =>
    addMembers(caller, params.id, body.memberIds),
  ),
  serve(routes.removeThreadMember, (caller, { params }) =>
    removeMember(caller, params.id, params.userId),
  ),
  serve(routes.joinThread, (caller, { params }) =>
    joinThread(caller, params.id),
  ),
  serve(routes.markAnswered, (caller, { params }) =>
    markAnswered(caller, params.id),
  ),
  serve(routes.listMessages, (caller, { params, query }) =>
    listMessages(caller, params.id, query),
  ),
  sending,
  serveCreate(
    routes.sendToAddress,
    async (caller, { id, body: { to, ...body } }) => {
      const thread = await startThread(
        caller,
        randomUUID(),
        requestToStart(to),
      );
      return sendMessage(caller, id, thread.id, body);
    },
    async (caller, id) => (await readMessage(caller, id)).message,
  ),
  serve(routes.markRead, (caller, { params, body }) =>
    markRead(caller, params.id, body.seq),
  ),
  serve(routes.searchMessages, (caller, { query }) =>
    searchMessages(caller, query),
  ),
  serve(routes.editMessage, (caller, { params, body }) =>
    editMessage(caller, params.id, body),
  ),
  serve(routes.deleteMessage, (caller, { params }) =>
    deleteMessage(caller, params.id),
  ),
  serve(routes.acknowledgeNotice, (caller, { params, body }) =>
    acknowledgeNotice(caller, params.id, body.wordedAt),
  ),
  serve(routes.listPendingNotices, (caller, { query }) =>
    listPendingNotices(caller, query),
  ),
];

export const messagesFrames = [
  onFrame({
    type: 'message.send',
    schema: appFrames['message.send'],
    async handle(caller, { threadId, ...body }) {
      const input = { params: { id: threadId }, query: undefined, body };
      const { value: message, existed } = await sending.run(caller, input);
      return existed ? { type: 'message.new', message } : undefined;
    },
    refuse: ({ id }, refusal) => ({
      type: 'message.rejected',
      id: typeof id === 'string' ? id : null,
      status: isRefusalCode(refusal.code) ? refusals[refusal.code].status : 500,
      ...refusal,
    }),
  }),
  onFrame({
    type: 'typing',
    schema: appFrames.typing,
    handle: (caller, { threadId }) => relayTyping(caller, threadId),
  }),
];
