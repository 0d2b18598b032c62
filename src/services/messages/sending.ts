import {
  messagesRoutes as routes,
  type Message,
  type Quote,
} from '../../../core/contract/messages.contract';
import type { BodyOf } from '../../../core/contract/route';
import { toIso } from '../../../core/rules/durations';
import {
  contentOf,
  excerptOf,
  quoteOf,
  wordedAtOf,
} from '../../../core/rules/messages';
import { ApiError, isRefusal } from '../api/api-error';
import { newRecordId } from '../api/record-id';
import type { DataLayer } from '../data-layer/create-data-layer';
import type { OutboxItem } from '../outbox/outbox-item';
import { createQueuedWrite } from '../outbox/queued-write';
import type { KeptPhoto, LocalPhoto } from '../storage/photo-store';
import { addressOfStandIn, isStandIn, lastingIdOf } from './stand-ins';
import type { Threads } from './threads';

type MessageBody = BodyOf<typeof routes.sendMessage>;

export interface NewMessage extends Partial<
  Pick<MessageBody, 'text' | 'phrase' | 'urgent' | 'notice'>
> {
  photo?: LocalPhoto | KeptPhoto;
  replyTo?: Message;
}

export type QueuedMessage = OutboxItem<
  MessageBody,
  { title: string; threadId: string; replyTo: Quote | null }
>;
export type QueuedAcknowledgement = OutboxItem<
  BodyOf<typeof routes.acknowledgeNotice> | undefined,
  { title: string; messageId: string }
>;

export interface Sending {
  /** To a thread or a stand-in. Resolves with the message's id once it is on disk. */
  sendMessage(threadId: string, message: NewMessage): Promise<string>;
  acknowledgeNotice(notice: Message): Promise<void>;
  queuedMessages(): readonly QueuedMessage[];
  queuedAcknowledgements(): readonly QueuedAcknowledgement[];
}

const laneOf = (threadId: string): string => `thread ${threadId}`;

export function createSending(
  { outbox, realtime, photos, session }: DataLayer,
  threads: Threads,
  onSent: (message: Message) => void,
  onAcknowledged: (notice: Message) => void,
): Sending {
  async function deliver(
    { id, body, display: { threadId } }: QueuedMessage,
    overHttp: () => Promise<Message>,
  ): Promise<Message> {
    if (!realtime.isOpen() || isStandIn({ id: threadId })) {
      return overHttp();
    }
    const answer = await realtime
      .request(
        { ...body, type: 'message.send', threadId, sentAt: toIso(Date.now()) },
        frame =>
          (frame.type === 'message.new' && frame.message.id === id) ||
          (frame.type === 'message.rejected' && frame.id === id),
      )
      .catch(() => null);
    if (answer?.type === 'message.new') {
      return answer.message;
    }
    const error = answer?.type === 'message.rejected' && new ApiError(answer);
    if (isRefusal(error)) {
      throw error;
    }
    // Only HTTP tells the session about a sign-out, a lapse or a lost network.
    return overHttp();
  }

  const asMessage = {
    kind: 'message',
    topics: [],
    stampsAttempts: true,
    deliver,
    onSent,
  };
  const messages = createQueuedWrite<
    typeof routes.sendMessage,
    QueuedMessage['display']
  >(outbox, { ...asMessage, route: routes.sendMessage });
  const addressed = createQueuedWrite<
    typeof routes.sendToAddress,
    QueuedMessage['display']
  >(outbox, { ...asMessage, route: routes.sendToAddress });
  const acknowledgements = createQueuedWrite<
    typeof routes.acknowledgeNotice,
    QueuedAcknowledgement['display']
  >(outbox, {
    kind: 'acknowledgement',
    route: routes.acknowledgeNotice,
    topics: ['notices'],
    onSent: onAcknowledged,
  });

  return {
    queuedMessages: messages.getItems,
    queuedAcknowledgements: acknowledgements.getItems,
    async sendMessage(threadId, { photo, replyTo, text, ...marks }) {
      const kept = photo && ('id' in photo ? photo : await photos.keep(photo));
      const body = {
        ...marks,
        id: newRecordId(),
        writtenAt: toIso(Date.now()),
        text: text?.trim(),
        photoUrl: kept?.url,
        replyToId: replyTo?.id,
      };
      const language = session.getState().me?.language ?? 'en';
      const to = addressOfStandIn(threadId);
      const thread = threads.held(threadId);
      const placement = {
        lane: laneOf(threadId),
        // What was written in the thread's stand-in goes first.
        afterLanes: !to && thread?.address ? [laneOf(lastingIdOf(thread))] : [],
        photos: kept ? [kept] : [],
        display: {
          threadId,
          title: excerptOf(contentOf(body, language).text),
          replyTo: replyTo ? quoteOf(replyTo) : null,
        },
      };
      const { id } = await (to
        ? addressed.enqueue({ body: { ...body, to } }, placement)
        : messages.enqueue({ params: { id: threadId }, body }, placement));
      return id;
    },
    async acknowledgeNotice(notice) {
      const { id, text } = notice;
      await acknowledgements.enqueue(
        { params: { id }, body: { wordedAt: wordedAtOf(notice) } },
        { lane: 'notices', display: { title: excerptOf(text), messageId: id } },
      );
    },
  };
}
