import {
  messagesRoutes as routes,
  type Message,
} from '../../core/contract/messages.contract';
import type { BodyOf, QueryOf } from '../../core/contract/route';
import type { Thread } from '../../core/contract/threads.contract';
import type { Person } from './signed-in-user';

export function startThread(
  starter: Person,
  ...others: Person[]
): Promise<Thread> {
  const memberIds = others.map(({ id }) => id);
  return starter.call(routes.startThread, { body: { memberIds } });
}

export function say(
  sender: Person,
  { id }: { id: string },
  text: string,
  more: BodyOf<typeof routes.sendMessage> | object = {},
): Promise<Message> {
  return sender.call(routes.sendMessage, {
    params: { id },
    body: { text, ...more },
  });
}

export async function threadsOf(
  viewer: Person,
  query: QueryOf<typeof routes.listThreads> = {},
): Promise<Thread[]> {
  return (await viewer.call(routes.listThreads, { query })).items;
}

export async function messagesIn(
  viewer: Person,
  { id }: { id: string },
  query: QueryOf<typeof routes.listMessages> = {},
): Promise<Message[]> {
  const call = { params: { id }, query };
  return (await viewer.call(routes.listMessages, call)).items;
}
