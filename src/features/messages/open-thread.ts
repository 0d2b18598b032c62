import type { BodyOf } from '../../../core/contract/route';
import type { threadsRoutes } from '../../../core/contract/threads.contract';
import { messagesApi } from '../../services/api/endpoints/messages.api';
import { openScreen } from '../../services/navigation';

export type ThreadRequest = BodyOf<typeof threadsRoutes.startThread>;

/** Finds or starts a thread, and opens it. Needs a connection, and throws a refusal. */
export async function openThread(
  body: ThreadRequest,
  open: typeof openScreen = openScreen,
): Promise<void> {
  const { id } = await messagesApi.start({ body });
  open('Thread', { threadId: id });
}

export function openThreadWith(userId: string): Promise<void> {
  return openThread({ memberIds: [userId] });
}

/** A client's thread with every manager. */
export function openCompanyThread(): Promise<void> {
  return openThread({ toCompany: true });
}
