import type { Message } from '../../../../core/contract/messages.contract';
import type { Thread } from '../../../../core/contract/threads.contract';
import type { QuickPhrase } from '../../../../core/rules/messages';
import {
  lastingIdOf,
  sendMessage,
  type NewMessage,
} from '../../../services/messages';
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

/** A draft's id is its thread's `lastingIdOf`. */
const keyOf = (draftId: string): string => `message ${draftId}`;

export function draftOf(draftId: string): MessageDraft {
  return drafts.get<MessageDraft>(keyOf(draftId)) ?? BLANK;
}

export function useMessageDraft(draftId: string): MessageDraft {
  return useDraft(keyOf(draftId), BLANK).draft;
}

export function changeDraft(
  draftId: string,
  changes: Partial<MessageDraft>,
): void {
  drafts.set(keyOf(draftId), { ...draftOf(draftId), ...changes });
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
  thread: Thread,
  phrase?: QuickPhrase,
): Promise<void> {
  const draftId = lastingIdOf(thread);
  let unsent = draftOf(draftId);
  drafts.remove(keyOf(draftId));
  try {
    for (const message of messagesOf(unsent, phrase)) {
      await sendMessage(thread.id, message);
      unsent = { ...BLANK, photos: unsent.photos.slice(1) };
    }
  } catch (error) {
    const typedSince = draftOf(draftId).text;
    changeDraft(draftId, { ...unsent, text: unsent.text + typedSince });
    throw error;
  }
}
