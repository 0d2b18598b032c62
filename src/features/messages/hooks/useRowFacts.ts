import { useMemo } from 'react';
import type { Thread } from '../../../../core/contract/threads.contract';
import {
  readersOf,
  tallyAcknowledgements,
} from '../../../../core/rules/messages';
import type { ShownMessage } from '../../../services/messages';
import { useMe } from '../../../services/session';
import { useFormat } from '../../../shared/hooks';

/** Plain values only, so that a row is drawn again just when one of them changes. */
export interface RowFacts {
  isMine: boolean;
  /** On the first message of each day. */
  dayLabel?: string;
  showsSender: boolean;
  isOneToOne: boolean;
  readerCount: number;
  /** The viewer's part in a notice that asks for acknowledgement. */
  acknowledgement?: 'due' | 'given';
  givenCount: number;
  askedCount: number;
}

export function useRowFacts(
  thread: Thread,
  messages: readonly ShownMessage[],
  now: number,
): (message: ShownMessage, at: number) => RowFacts {
  const me = useMe();
  const format = useFormat();
  // Finding a date in a time zone is the slowest part, and rows ask as they scroll.
  const dateOf = useMemo(() => {
    const dates = new WeakMap<ShownMessage, string>();
    return (message: ShownMessage): string => {
      const date = dates.get(message) ?? format.dateOf(message.sentAt);
      dates.set(message, date);
      return date;
    };
  }, [format]);
  const dayLabels = useMemo(() => {
    const labels = new Map<string, string>();
    return (date: string): string => {
      const label = labels.get(date) ?? format.relativeDay(date, now);
      labels.set(date, label);
      return label;
    };
  }, [format, now]);

  return (message, at) => {
    const previous = messages[at - 1];
    const isMine = message.senderId === me.id;
    const startsDay = !previous || dateOf(previous) !== dateOf(message);
    const { given, missing } = tallyAcknowledgements(message, thread);
    const isMe = ({ id }: { id: string }): boolean => id === me.id;
    const isOneToOne = thread.members.length <= 2;
    return {
      isMine,
      isOneToOne,
      dayLabel: startsDay ? dayLabels(dateOf(message)) : undefined,
      showsSender:
        !isMine &&
        (thread.kind !== 'direct' || !!thread.customerId) &&
        (startsDay || previous.senderId !== message.senderId),
      readerCount:
        isMine && message.seq > 0 ? readersOf(message, thread).length : 0,
      acknowledgement: given.some(isMe)
        ? 'given'
        : missing.some(isMe)
          ? 'due'
          : undefined,
      givenCount: given.length,
      askedCount: given.length + missing.length,
    };
  };
}
