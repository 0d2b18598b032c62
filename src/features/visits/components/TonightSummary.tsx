import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { openScreen } from '../../../services/navigation';
import { Row, Section } from '../../../shared/components/layout';
import {
  AppText,
  MenuRow,
  RowGroup,
  Tappable,
} from '../../../shared/components/ui';
import { space } from '../../../theme';
import { useBoard } from '../hooks/useVisits';
import { finishedWords } from '../visit-words';
import { openVisit, VisitProgress, VisitTags } from './VisitParts';

const MOST_SHOWN = 3;

export function TonightSummary(): ReactElement | null {
  const t = useVisitTexts();
  const { visits } = useBoard();
  const withLists = visits.filter(({ progress }) => progress.total > 0);
  if (withLists.length === 0) {
    return null;
  }
  return (
    <Section title={t('tonight')}>
      <RowGroup>
        {withLists.slice(0, MOST_SHOWN).map(visit => (
          <Tappable
            key={visit.id}
            onPress={() => openVisit(visit)}
            style={styles.visit}
          >
            <Row wrap spread>
              <AppText variant="strong">{visit.siteName}</AppText>
              <VisitTags visit={visit} />
            </Row>
            <VisitProgress visit={visit} />
          </Tappable>
        ))}
        <MenuRow
          label={t('seeAll')}
          detail={finishedWords(visits)}
          onPress={() => openScreen('Visits')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  visit: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -2,
  },
});
