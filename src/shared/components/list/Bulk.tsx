import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { space } from '../../../theme';
import { useAction } from '../../hooks/useAction';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Checkbox } from '../ui/Checkbox';
import type { IconName } from '../ui/Icon';
import type { Selection } from './useSelection';

export interface BulkAction<Item> {
  label: (count: number) => string;
  icon?: IconName;
  canSelect?: (item: Item) => boolean;
  /** The selection is cleared afterwards, unless this throws or returns false. */
  onPress: (items: Item[]) => unknown;
}

interface SelectionStripProps<Item> {
  selection: Selection<Item>;
  countLine?: string;
}

export function SelectionStrip<Item>({
  selection: { selected, selectable, selectAll },
  countLine,
}: SelectionStripProps<Item>): ReactElement {
  const t = useKitTexts();
  const count = selected.length;
  return (
    <Row style={styles.strip}>
      <Column grow>
        <Checkbox
          label={t('selectAll')}
          value={count === selectable.length}
          onChange={selectAll}
        />
      </Column>
      <AppText
        variant="label"
        ink={count ? 'green' : 'muted'}
        aria-live="polite"
      >
        {count ? t('selected', { count }) : countLine}
      </AppText>
    </Row>
  );
}

interface BulkButtonProps<Item> {
  bulk: BulkAction<Item>;
  selection: Selection<Item>;
}

export function BulkButton<Item>({
  bulk,
  selection: { selected, selectAll },
}: BulkButtonProps<Item>): ReactElement {
  const [run, isBusy] = useAction(async () => {
    if ((await bulk.onPress(selected)) !== false) {
      selectAll(false);
    }
  });
  return (
    <Button
      variant="green"
      icon={bulk.icon ?? 'check-all'}
      label={bulk.label(selected.length)}
      busy={isBusy}
      onPress={run}
    />
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.lg },
});
