import type { Language } from '../../contract/language';
import type { Message, messagesRoutes } from '../../contract/messages.contract';
import type { BodyOf } from '../../contract/route';
import { toIso } from '../durations';
import { CLOCK_TOLERANCE_MS } from '../entries/punch-time';
import { wordsOfPhrase } from './phrases';

/** What a message of text alone has in its other fields. */
export const plainMessage = {
  photoUrl: null,
  photoSize: null,
  phrase: null,
  urgent: false,
  replyTo: null,
  notice: null,
  workUpdate: null,
  writtenAt: null,
  editedAt: null,
  deletedAt: null,
} as const satisfies Partial<Message>;

export type MessageContent = Pick<Message, 'text' | keyof typeof plainMessage>;

/** "I'm locked out" must not read as news when it arrives next morning. */
export function writtenAtOf(
  { writtenAt, sentAt }: BodyOf<typeof messagesRoutes.sendMessage>,
  now: number,
): string | null {
  const waited =
    writtenAt && sentAt ? Date.parse(sentAt) - Date.parse(writtenAt) : 0;
  return waited > CLOCK_TOLERANCE_MS && waited < now
    ? toIso(now - waited)
    : null;
}

/** A tick or a missed shift posts by itself, and has not read what the client wrote since. */
export function answersClient({
  senderRole,
  workUpdate,
}: Pick<Message, 'senderRole' | 'workUpdate'>): boolean {
  return (
    senderRole !== 'client' &&
    workUpdate?.status !== 'done' &&
    workUpdate?.status !== 'carried_over'
  );
}

/** What a request becomes, on the server and in the bubble that waits for it. */
export function contentOf(
  body: BodyOf<typeof messagesRoutes.sendMessage>,
  language: Language,
): MessageContent {
  const { text = '', photoUrl = null, phrase = null, urgent = false } = body;
  return {
    ...plainMessage,
    text: (phrase && wordsOfPhrase(phrase)?.[language]) ?? text,
    photoUrl,
    phrase,
    urgent,
    notice: body.notice
      ? {
          spanishText: body.notice.spanishText ?? null,
          asksAcknowledgement: body.notice.asksAcknowledgement ?? false,
          acknowledgements: [],
        }
      : null,
  };
}
