import type { BodyOf } from '../../../core/contract/route';
import type {
  Thread,
  threadsRoutes,
} from '../../../core/contract/threads.contract';
import { messagesApi } from '../../services/api/endpoints/messages.api';
import { listedThreads } from '../../services/messages';
import { openScreen } from '../../services/navigation';

export type ThreadRequest = BodyOf<typeof threadsRoutes.startThread>;

function isAskedFor(
  thread: Thread,
  { memberIds = [], siteId, toCompany }: ThreadRequest,
): boolean {
  switch (thread.kind) {
    case 'direct':
      // A manager also holds clients' threads with other people, and may have joined one.
      return (
        thread.isMember &&
        thread.members.length === 2 &&
        thread.formerNames.length === 0 &&
        memberIds.length === 1 &&
        memberIds.every(id => thread.memberIds.includes(id))
      );
    case 'crew':
      return thread.siteId === siteId;
    default:
      return thread.kind === 'company' && !!toCompany;
  }
}

/** Opens a thread that the device holds, offline too. Starting one needs a connection, and can throw a refusal. */
export async function openThread(
  body: ThreadRequest,
  open: typeof openScreen = openScreen,
): Promise<void> {
  const { id } =
    listedThreads().find(thread => isAskedFor(thread, body)) ??
    (await messagesApi.start({ body }));
  open('Thread', { threadId: id });
}

export function openThreadWith(userId: string): Promise<void> {
  return openThread({ memberIds: [userId] });
}

/** A client's thread with every manager. */
export function openCompanyThread(): Promise<void> {
  return openThread({ toCompany: true });
}
