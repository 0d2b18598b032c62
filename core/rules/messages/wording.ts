import type { InEachLanguage, Language } from '../../contract/language';
import type {
  Message,
  Quote,
  WorkUpdate,
} from '../../contract/messages.contract';
import type { Role } from '../../contract/route';
import type { Thread } from '../../contract/threads.contract';
import { wordsOfPhrase } from './phrases';

export interface Reader {
  language: Language;
  /** Writes an instant as a day and time in the company's zone. */
  formatInstant(instant: string): string;
}

/** A message, one that still waits in the outbox, or a quote. */
export type Worded = Pick<Message, 'text' | 'phrase'> &
  Partial<Pick<Message, 'notice' | 'workUpdate'>>;

type Sentence = (place: string, when: string | null) => string;

const workSentences: Record<WorkUpdate['status'], InEachLanguage<Sentence>> = {
  scheduled: {
    en: (place, when) => `Scheduled for ${when ?? 'the next visit'}: ${place}`,
    es: (place, when) =>
      `Programado para ${when ?? 'la próxima visita'}: ${place}`,
  },
  carried_over: {
    en: (place, when) =>
      `Not done yet. Moved to ${when ?? 'the next visit'}: ${place}`,
    es: (place, when) =>
      `Aún no se hizo. Pasa a ${when ?? 'la próxima visita'}: ${place}`,
  },
  done: {
    en: (place, when) => `Done${when ? ` ${when}` : ''}: ${place}`,
    es: (place, when) => `Hecho${when ? ` ${when}` : ''}: ${place}`,
  },
  cancelled: {
    en: place => `No longer scheduled: ${place}`,
    es: place => `Ya no está programado: ${place}`,
  },
};

const standIns = {
  photo: { en: 'Photo', es: 'Foto' },
  deleted: { en: 'Message deleted', es: 'Mensaje eliminado' },
  onlyYou: { en: 'Only you', es: 'Solo tú' },
};

const EXCERPT_LENGTH = 140;

/** What a message says, in the reader's language where it has one. */
export function wordingOf(
  { text, phrase, notice, workUpdate }: Worded,
  { language, formatInstant }: Reader,
): string {
  if (workUpdate) {
    const { status, place, at } = workUpdate;
    return workSentences[status][language](place, at && formatInstant(at));
  }
  if (phrase) {
    return wordsOfPhrase(phrase)?.[language] ?? text;
  }
  return (language === 'es' && notice?.spanishText) || text;
}

export function excerptOf(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.length > EXCERPT_LENGTH
    ? `${letters.slice(0, EXCERPT_LENGTH).join('')}…`
    : letters.join('');
}

/** One line for a list or an alert. Never empty. */
export function previewOf(
  message: Worded & Pick<Message, 'deletedAt'>,
  reader: Reader,
): string {
  return message.deletedAt
    ? standIns.deleted[reader.language]
    : excerptOf(wordingOf(message, reader)) || standIns.photo[reader.language];
}

export function titleOf(
  thread: Pick<Thread, 'kind' | 'name' | 'members' | 'formerNames'>,
  viewer: { id: string; role: Role; language: Language },
  companyName: string,
): string {
  if (thread.kind === 'company' && viewer.role === 'client') {
    return companyName;
  }
  const others = thread.members
    .filter(({ id }) => id !== viewer.id)
    .filter(({ role }) => thread.kind !== 'company' || role === 'client')
    .map(({ name }) => name);
  return (
    thread.name ??
    ([...others, ...thread.formerNames].join(', ') ||
      standIns.onlyYou[viewer.language])
  );
}

export function quoteOf(message: Message): Quote {
  const { id, seq, senderId, senderName, text, phrase } = message;
  return {
    id,
    seq,
    senderId,
    senderName,
    text: excerptOf(text),
    phrase,
    hasPhoto: message.photoUrl !== null,
    isDeleted: message.deletedAt !== null,
  };
}
