import type { Message } from '../../../../core/contract/messages.contract';
import type { QuickPhrase } from '../../../../core/rules/messages';
import { sendMessage, type NewMessage } from '../../../services/messages';
import { drafts, useDraft, type KeptPhoto } from '../../../services/storage';

export interface MessageDraft {
  text: string;
  photos: KeptPhoto[];
  urgent: boolean;
  replyTo: Message | null;
  notice: { spanishText: string; asksAcknowledgement: boolean } | null;
}

const BLANK: MessageDraft = {
  text: '',
  photos: [],
  urgent: false,
  replyTo: null,
  notice: null,
};

const keyOf = (threadId: string): string => `message ${threadId}`;

export function draftOf(threadId: string): MessageDraft {
  return drafts.get<MessageDraft>(keyOf(threadId)) ?? BLANK;
}

export function useMessageDraft(threadId: string): MessageDraft {
  return useDraft(keyOf(threadId), BLANK).draft;
}

export function changeDraft(
  threadId: string,
  changes: Partial<MessageDraft>,
): void {
  drafts.set(keyOf(threadId), { ...draftOf(threadId), ...changes });
}

export function hasContent({ text, photos }: MessageDraft): boolean {
  return text.trim() !== '' || photos.length > 0;
}

/** The words and marks go with the first photo, and each further photo goes alone. */
function messagesOf(draft: MessageDraft, phrase?: QuickPhrase): NewMessage[] {
  const { text, urgent, replyTo, notice } = draft;
  const [photo, ...others] = draft.photos;
  const first: NewMessage = {
    text,
    photo,
    phrase,
    urgent,
    replyTo: replyTo ?? undefined,
    notice: notice
      ? { ...notice, spanishText: notice.spanishText.trim() || undefined }
      : undefined,
  };
  return [first, ...others.map(other => ({ photo: other }))];
}

/** Empties the composer at once. What the disk then refuses is put back. */
export async function sendDraft(
  threadId: string,
  phrase?: QuickPhrase,
): Promise<void> {
  let unsent = draftOf(threadId);
  drafts.remove(keyOf(threadId));
  try {
    for (const message of messagesOf(unsent, phrase)) {
      await sendMessage(threadId, message);
      unsent = { ...BLANK, photos: unsent.photos.slice(1) };
    }
  } catch (error) {
    const typedSince = draftOf(threadId).text;
    changeDraft(threadId, { ...unsent, text: unsent.text + typedSince });
    throw error;
  }
}
