import { messagesRoutes as routes } from '../../../../core/contract/messages.contract';
import { pagedRead, write } from '../builders';

/** Threads and conversations themselves are kept live by `services/messages`. */
export const messagesApi = {
  recipients: pagedRead('users', routes.listRecipients),
  crews: pagedRead('sites', routes.listCrews),
  search: pagedRead('threads', routes.searchMessages),
  start: write(routes.startThread, ['threads']),
  edit: write(routes.editThread, ['threads']),
  addMembers: write(routes.addThreadMembers, ['threads']),
  removeMember: write(routes.removeThreadMember, ['threads']),
  join: write(routes.joinThread, ['threads']),
  markAnswered: write(routes.markAnswered, ['threads']),
};
