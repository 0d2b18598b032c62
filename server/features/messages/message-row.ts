import type { Message } from '../../../core/contract/messages.contract';
import { toIso } from '../../../core/rules/durations';
import { plainMessage, wordsOfPhrase } from '../../../core/rules/messages';
import { searchWords } from '../../../core/rules/search-text';
import { toBit } from '../../services/database/tables';
import type { MessageRow } from './messages.tables';

const extraFields = Object.keys(plainMessage) as (keyof typeof plainMessage)[];

function searchTextOf({ text, phrase, notice, workUpdate }: Message): string {
  const wordings = [
    workUpdate?.place ?? text,
    notice?.spanishText,
    ...Object.values((phrase && wordsOfPhrase(phrase)) ?? {}),
  ];
  return ['', ...new Set(searchWords(wordings.join(' ')))].join(' ');
}

export function toMessageRow(message: Message): MessageRow {
  const extras = extraFields
    .filter(field => message[field])
    .map(field => [field, message[field]]);
  return {
    id: message.id,
    threadId: message.threadId,
    seq: message.seq,
    rev: message.rev,
    senderId: message.senderId,
    senderName: message.senderName,
    senderRole: message.senderRole,
    text: message.text,
    searchText: searchTextOf(message),
    extras: extras.length ? JSON.stringify(Object.fromEntries(extras)) : null,
    replyToSeq: message.replyTo?.seq ?? null,
    asksAcknowledgement: toBit(message.notice?.asksAcknowledgement ?? false),
    unindexed: 1,
    sentAt: Date.parse(message.sentAt),
  };
}

export function toMessage(row: MessageRow): Message {
  return {
    id: row.id,
    threadId: row.threadId,
    seq: row.seq,
    rev: row.rev,
    senderId: row.senderId,
    senderName: row.senderName,
    senderRole: row.senderRole,
    text: row.text,
    sentAt: toIso(row.sentAt),
    ...plainMessage,
    ...(row.extras ? JSON.parse(row.extras) : undefined),
  };
}
