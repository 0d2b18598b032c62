import { useState, type ReactElement } from 'react';
import type { Message } from '../../../../../core/contract/messages.contract';
import {
  threadFilters,
  type Thread,
  type ThreadFilter,
} from '../../../../../core/contract/threads.contract';
import { searchWords } from '../../../../../core/rules/search-text';
import { useCommonTexts } from '../../../../i18n';
import { useThreadTexts } from '../../../../i18n/texts/threads.texts';
import { useThreadCounts, useThreads } from '../../../../services/messages';
import { openScreen } from '../../../../services/navigation';
import { useMe } from '../../../../services/session';
import {
  FilterPills,
  RecordList,
  rowsOf,
} from '../../../../shared/components/list';
import { Button, type BlankStateProps } from '../../../../shared/components/ui';
import { useDebounced, useIsWide, useNow } from '../../../../shared/hooks';
import { useListedThreads } from '../../hooks/useListedThreads';
import { useMessageSearch } from '../../hooks/useMessageSearch';
import { useThreadTitles } from '../../hooks/useReader';
import { openCompanyThread } from '../../open-thread';
import { AlertsOffer } from './AlertsOffer';
import { ThreadCard } from './ThreadCard';

/** A thread, or with `message` a search hit in it. */
interface Entry {
  thread: Thread;
  message?: Message;
}

interface ThreadListProps {
  openThreadId?: string;
  onOpen: (place: AppScreens['Thread']) => void;
}

export function ThreadList({
  openThreadId,
  onOpen,
}: ThreadListProps): ReactElement {
  const t = useThreadTexts();
  const common = useCommonTexts();
  const isClient = useMe().role === 'client';
  const isWide = useIsWide();
  const now = useNow();
  const titleFor = useThreadTitles();
  const counts = useThreadCounts();
  const [filter, setFilter] = useState<ThreadFilter | 'all'>('all');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const isSearching = search !== '';
  const threads = useThreads(
    isSearching || filter === 'all' ? undefined : filter,
  );
  const listed = useListedThreads(rowsOf(threads.data), filter === 'all');
  const hits = useMessageSearch(search);

  const starts = searchWords(search);
  const isNamed = (thread: Thread): boolean => {
    const words = searchWords(
      `${titleFor(thread)} ${thread.customerName ?? ''}`,
    );
    return starts.every(start => words.some(word => word.startsWith(start)));
  };
  const entries: Entry[] = [
    ...listed
      .filter(thread => !isSearching || isNamed(thread))
      .map(thread => ({ thread })),
    ...rowsOf(hits.data),
  ];

  const empty: BlankStateProps =
    filter === 'all'
      ? {
          icon: 'message-text-outline',
          title: t('emptyTitle'),
          hint: t(isClient ? 'emptyHintClient' : 'emptyHint'),
        }
      : { icon: 'check-all', tone: 'green', title: t(`none_${filter}`) };
  const choices = [
    { value: 'all' as const, label: common('all') },
    ...threadFilters.map(value => ({
      value,
      label: t(`filter_${value}`),
      count: value === 'waiting' ? counts.waiting : undefined,
    })),
  ];

  return (
    <RecordList<Entry>
      query={isSearching ? hits : { ...threads, data: threads.data && entries }}
      items={entries}
      keyOf={({ thread, message }) => (message ?? thread).id}
      search={{ value: typed, onChange: setTyped, placeholder: t('search') }}
      action={{
        label: t('write'),
        icon: 'square-edit-outline',
        iconOnly: true,
        onPress: () => openScreen('NewThread'),
      }}
      filters={
        !isClient &&
        !isSearching && (
          <FilterPills
            wrap={isWide}
            choices={choices}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      header={!isSearching && <AlertsOffer />}
      footer={
        isClient && (
          <Button
            icon="domain"
            label={t('toCompany')}
            onPress={openCompanyThread}
          />
        )
      }
      empty={empty}
      renderItem={({ thread, message }) => (
        <ThreadCard
          {...{ thread, now }}
          hit={message}
          isOpen={!message && thread.id === openThreadId}
          onPress={() =>
            onOpen({ threadId: thread.id, at: message && String(message.seq) })
          }
        />
      )}
    />
  );
}
