import { DateTime } from 'luxon';
import {
  languages,
  type InEachLanguage,
  type Language,
} from '../../../core/contract/language';
import type { Message } from '../../../core/contract/messages.contract';
import type { Alert } from '../../../core/contract/socket';
import { MINUTE_MS } from '../../../core/rules/durations';
import {
  previewOf,
  wordingOf,
  type Reader,
} from '../../../core/rules/messages';
import { forEachActiveCompany } from '../../services/company-scope';
import { emit } from '../../services/events/audience';
import {
  commitEach,
  found,
  type CompanyScope,
  type Work,
} from '../../services/work';
import { alertPeople, selectUsers, wantsAlert } from '../people';
import { toMessage } from './message-row';
import { selectFirstUnread } from './messages.queries';
import { ALREADY_MAILED, type ThreadRow } from './messages.tables';
import { idsOf } from './seating.service';
import {
  selectOccupants,
  selectSeatsDueMail,
  updateSeats,
  type Addressee,
} from './seats.queries';
import { lockThread } from './threads.queries';

export const MAIL_AFTER_MS = 10 * MINUTE_MS;
const MOST_MESSAGES_PER_MAIL = 20;

const words = {
  urgent: { en: 'Urgent', es: 'Urgente' },
  from: { en: 'Message from', es: 'Mensaje de' },
  replyInApp: {
    en: 'To answer, open the conversation. Replies to this email do not reach it.',
    es: 'Para responder, abre la conversación. Las respuestas a este correo no llegan a ella.',
  },
};

export function readerOf(
  { company }: CompanyScope,
  language: Language,
): Reader {
  return {
    language,
    formatInstant: instant =>
      DateTime.fromISO(instant, {
        zone: company.timezone,
        locale: language,
      }).toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY),
  };
}

function headingOf(
  { name }: ThreadRow,
  { senderName, urgent }: Message,
  language: Language,
  lead = '',
): string {
  const prefix = urgent ? `${words.urgent[language]}: ` : '';
  return `${prefix}${lead}${senderName}${name ? ` · ${name}` : ''}`;
}

function inFull(message: Message, reader: Reader): string {
  const wording = wordingOf(message, reader) || previewOf(message, reader);
  return `${message.senderName}: ${wording}`;
}

async function mailMessages(
  scope: CompanyScope,
  thread: ThreadRow,
  userIds: string[],
  messages: [Message, ...Message[]],
): Promise<void> {
  const wordIn = (language: Language): Pick<Alert, 'title' | 'body'> => ({
    title: headingOf(thread, messages[0], language, `${words.from[language]} `),
    body: [
      ...messages.map(message => inFull(message, readerOf(scope, language))),
      words.replyInApp[language],
    ].join('\n\n'),
  });
  const wording: InEachLanguage<Pick<Alert, 'title' | 'body'>> = {
    en: wordIn('en'),
    es: wordIn('es'),
  };
  await alertPeople(scope, await selectUsers(scope, userIds), {
    id: `message:${messages[0].id}`,
    kind: 'messageEmails',
    path: `messages/${thread.id}`,
    wording,
    by: ['email'],
  });
  await updateSeats(scope, thread.id, userIds, { mailDueAt: ALREADY_MAILED });
}

/** One frame per language, so that a large crew costs no more than a pair. */
export async function alertMembers(
  scope: CompanyScope,
  thread: ThreadRow,
  message: Message,
  addressees: readonly Addressee[],
): Promise<void> {
  const listening = addressees.filter(
    ({ userId, standing, muted }) =>
      userId !== message.senderId &&
      standing === 'member' &&
      (message.urgent || !muted),
  );
  for (const language of languages) {
    const readers = listening.filter(
      person => person.language === language && wantsAlert(person, 'messages'),
    );
    if (readers.length > 0) {
      const alert: Alert = {
        id: `message:${message.id}`,
        kind: 'messages',
        path: `messages/${thread.id}`,
        title: headingOf(thread, message, language),
        body: previewOf(message, readerOf(scope, language)),
      };
      emit(scope, { userIds: idsOf(readers) }, { type: 'alert', alert });
    }
  }
  if (message.urgent) {
    await mailMessages(scope, thread, idsOf(listening), [message]);
  }
}

async function mailIfStillUnread(
  scope: CompanyScope,
  { threadId, userId }: { threadId: string; userId: string },
): Promise<void> {
  const thread = found(await lockThread(scope, threadId));
  const seats = await selectOccupants(scope, [threadId]);
  const seat = seats.find(occupant => occupant.userId === userId);
  if (!seat?.mailDueAt) {
    return;
  }
  const unread = await selectFirstUnread(scope, seat, MOST_MESSAGES_PER_MAIL);
  const [first, ...others] = seat.muted
    ? []
    : unread.map(toMessage).filter(({ deletedAt }) => !deletedAt);
  // What started the wait may have been read or deleted since.
  const mailDueAt = first ? Date.parse(first.sentAt) + MAIL_AFTER_MS : null;
  if (first && mailDueAt && mailDueAt <= scope.now) {
    await mailMessages(scope, thread, [userId], [first, ...others]);
  } else {
    await updateSeats(scope, threadId, [userId], { mailDueAt });
  }
}

export function mailUnreadMessages(work: Work): Promise<void> {
  return forEachActiveCompany(work, async scope =>
    commitEach(scope, await selectSeatsDueMail(scope), mailIfStillUnread),
  );
}
