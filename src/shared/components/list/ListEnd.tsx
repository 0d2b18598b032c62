import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { space } from '../../../theme';
import { BlankState, type BlankStateProps } from '../ui/BlankState';
import { Button } from '../ui/Button';
import { NotLoaded } from './Loaded';
import type { ListQuery } from './query-like';

interface NoRowsProps {
  query: ListQuery<unknown>;
  isFiltered: boolean;
  empty: BlankStateProps;
}

export function NoRows({
  query,
  isFiltered,
  empty,
}: NoRowsProps): ReactElement {
  const t = useKitTexts();
  if (query.data === undefined) {
    return <NotLoaded query={query} />;
  }
  return isFiltered ? (
    <BlankState
      icon="magnify"
      title={t('noMatchTitle')}
      hint={t('noMatchHint')}
    />
  ) : (
    <BlankState {...empty} />
  );
}

interface MoreButtonProps {
  query: ListQuery<unknown>;
}

/** Scrolling loads the next page; this serves the keyboard, and a page that failed. */
export function MoreButton({ query }: MoreButtonProps): ReactElement | null {
  const t = useKitTexts();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      variant="plain"
      label={t('showMore')}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage?.()}
      style={styles.more}
    />
  );
}

const styles = StyleSheet.create({
  more: { marginTop: space.sm },
});
