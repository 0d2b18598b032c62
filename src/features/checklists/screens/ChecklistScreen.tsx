import {
  memo,
  useDeferredValue,
  useEffect,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { progressOf } from '../../../../core/rules/checklists/progress';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { useScreenParams, useScreenTitle } from '../../../services/navigation';
import { Dialog } from '../../../shared/components/dialog';
import { centred, Page, Row } from '../../../shared/components/layout';
import { NotLoaded } from '../../../shared/components/list';
import { warmUpScanner } from '../../../shared/components/scanner';
import { AppText, BlankState, IconButton } from '../../../shared/components/ui';
import { colors, space } from '../../../theme';
import { useClock } from '../../timeclock';
import { ProgressLine } from '../components/ProgressLine';
import { WorkList } from '../components/WorkList';
import { useChecklist } from '../hooks/useChecklist';
import type { ShownItem } from '../shown-items';

interface TopBarProps {
  items: readonly ShownItem[];
  sop: string | undefined;
}

const TopBar = memo(function TopBarView({
  items,
  sop,
}: TopBarProps): ReactElement {
  const t = useChecklistTexts();
  const [showsSop, setShowsSop] = useState(false);
  return (
    <>
      <View style={styles.top}>
        <View style={centred('reading')}>
          <Row>
            <ProgressLine progress={progressOf(items)} />
            {!!sop && (
              <IconButton
                variant="secondary"
                icon="book-open-outline"
                label={t('sop')}
                onPress={() => setShowsSop(true)}
              />
            )}
          </Row>
        </View>
      </View>
      <Dialog
        open={showsSop}
        title={t('sop')}
        onClose={() => setShowsSop(false)}
      >
        <AppText selectable>{sop}</AppText>
      </Dialog>
    </>
  );
});

export function ChecklistScreen(): ReactElement {
  const t = useChecklistTexts();
  const { shiftId } = useScreenParams<'Checklist'>();
  const { query, list, items } = useChecklist(shiftId);
  const clock = useClock();
  // On a slow phone the row answers a tap first, and the counts follow.
  const deferred = useDeferredValue(items);
  const counted = deferred.length > 0 ? deferred : items;
  useScreenTitle(list?.siteName);
  useEffect(warmUpScanner, []);

  if (!list || items.length === 0) {
    return (
      <Page>
        {list ? (
          <BlankState
            icon="clipboard-outline"
            title={t('empty')}
            hint={t('emptyHint')}
          />
        ) : (
          <NotLoaded query={query} />
        )}
      </Page>
    );
  }
  const sop = clock?.sites.find(({ id }) => id === list.siteId)?.sop;
  return (
    <View style={styles.screen}>
      <TopBar items={counted} sop={sop} />
      <WorkList
        list={list}
        items={items}
        counted={counted}
        isClockedIn={clock?.open?.shiftId === shiftId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  top: {
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
