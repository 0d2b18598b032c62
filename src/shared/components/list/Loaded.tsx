import type { ReactElement, ReactNode } from 'react';
import { describeRefusal, isRefused, useCommonTexts } from '../../../i18n';
import { Page } from '../layout/Page';
import { BlankState } from '../ui/BlankState';
import type { QueryLike } from './query-like';
import { Skeleton } from './Skeleton';

export function isOffline({ isPaused, error }: QueryLike<unknown>): boolean {
  return !!isPaused || (isRefused(error) && error.code === 'unreachable');
}

interface NotLoadedProps {
  query: QueryLike<unknown>;
  rows?: number;
}

/** Why a query has no data yet: it is loading, offline or failed. */
export function NotLoaded({ query, rows }: NotLoadedProps): ReactElement {
  const t = useCommonTexts();
  if (!query.error && !query.isPaused) {
    return <Skeleton rows={rows} />;
  }
  const retry = query.refetch && {
    label: t('retry'),
    variant: 'secondary' as const,
    onPress: () => query.refetch?.(),
  };
  return isOffline(query) ? (
    <BlankState
      icon="cloud-off-outline"
      title={t('offlineTitle')}
      hint={t('offlineHint')}
      action={retry}
    />
  ) : (
    <BlankState
      icon="alert-circle-outline"
      tone="red"
      title={t('loadFailed')}
      hint={describeRefusal(query.error)}
      action={retry}
    />
  );
}

interface LoadedProps<Data> {
  query: QueryLike<Data>;
  /** Part of a page, not a whole screen. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws data once there is any, and keeps it when a refresh fails. */
export function Loaded<Data>({
  query,
  inline,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return inline ? (
    <NotLoaded query={query} rows={1} />
  ) : (
    <Page>
      <NotLoaded query={query} rows={3} />
    </Page>
  );
}
