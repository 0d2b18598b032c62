import type { Language } from '../../contract/language';
import type { Message, messagesRoutes } from '../../contract/messages.contract';
import type { BodyOf } from '../../contract/route';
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
  editedAt: null,
  deletedAt: null,
} as const satisfies Partial<Message>;

export type MessageContent = Pick<Message, 'text' | keyof typeof plainMessage>;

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
