import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { colors, corners, space } from '../../../theme';
import { useDebounced } from '../../hooks/useDebounced';
import { toggled } from '../../utils/toggled';
import { Dialog } from '../dialog/Dialog';
import { MoreButton, NoRows } from '../list/ListEnd';
import { loadMore } from '../list/query-like';
import { SearchBox } from '../list/SearchBox';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Tick } from '../ui/Checkbox';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { useOptions, type Picked, type PickSource } from './pick-source';

const FEW_ENOUGH_TO_SEE = 8;

export interface PickSheetProps<Item> extends PickSource<Item> {
  title: string;
  picked?: readonly Picked[];
  /** Told everything that is picked, after each press. */
  onPick: (picked: Picked[]) => void;
  onClose: () => void;
  multiple?: boolean;
  /** Offers to pick nothing, under this name. */
  clearLabel?: string;
  /** What to say when there is nothing to pick. */
  emptyHint?: string;
  footer?: ReactNode;
}

/** A searchable list of options in a dialog. Mount it to open it. */
export function PickSheet<Item>({
  title,
  picked = [],
  onPick,
  onClose,
  multiple,
  clearLabel,
  emptyHint,
  footer,
  ...source
}: PickSheetProps<Item>): ReactElement {
  const common = useCommonTexts();
  const t = useKitTexts();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim(), source.useItems ? 200 : 0);
  const { query, options } = useOptions(source, search);
  const isSearchable =
    !!source.useItems || (source.options?.length ?? 0) > FEW_ENOUGH_TO_SEE;

  function finish(chosen: Picked[]): void {
    onPick(chosen);
    onClose();
  }

  function row(
    option: Picked,
    isPicked: boolean,
    onPress: () => void,
  ): ReactElement {
    return (
      <Tappable
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={isPicked}
        onPress={onPress}
        style={[styles.option, isPicked && !multiple && styles.picked]}
      >
        {multiple && <Tick checked={isPicked} />}
        <View style={styles.words}>
          <AppText style={styles.label}>{option.label}</AppText>
          {!!option.detail && (
            <AppText variant="detail" ink="secondary">
              {option.detail}
            </AppText>
          )}
        </View>
        {!multiple && (
          <Icon
            name={isPicked ? 'radiobox-marked' : 'radiobox-blank'}
            size={22}
            ink={isPicked ? 'brand' : 'muted'}
          />
        )}
      </Tappable>
    );
  }

  const doneLabel = picked.length
    ? `${common('done')} (${picked.length})`
    : common('done');

  return (
    <Dialog
      title={title}
      onClose={onClose}
      scrolls={false}
      footer={
        footer ?? (multiple && <Button label={doneLabel} onPress={onClose} />)
      }
    >
      {isSearchable && (
        <View style={styles.search}>
          <SearchBox value={typed} onChange={setTyped} />
        </View>
      )}
      <FlatList
        data={options}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadMore(query)}
        style={[styles.list, isSearchable && styles.steady]}
        contentContainerStyle={styles.rows}
        renderItem={({ item }) =>
          row(
            item,
            picked.some(({ id }) => id === item.id),
            () =>
              multiple
                ? onPick(toggled(picked, item, ({ id }) => id))
                : finish([item]),
          )
        }
        ListHeaderComponent={
          clearLabel && !search
            ? row({ id: '', label: clearLabel }, picked.length === 0, () =>
                finish([]),
              )
            : null
        }
        ListEmptyComponent={
          <NoRows
            query={query}
            isFiltered={search !== ''}
            empty={{
              icon: 'playlist-remove',
              title: t('nothingToChoose'),
              hint: emptyHint,
            }}
          />
        }
        ListFooterComponent={<MoreButton query={query} />}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.xl, paddingVertical: space.sm },
  list: { flexGrow: 0, flexShrink: 1 },
  // The sheet keeps its height as the matches change under a finger.
  steady: { height: 400 },
  rows: { paddingHorizontal: space.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    outlineOffset: -2,
  },
  picked: { backgroundColor: colors.brandTint },
  words: { flex: 1 },
  label: { fontWeight: '600' },
});
