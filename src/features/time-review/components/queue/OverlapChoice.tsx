import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeEntry } from '../../../../../core/contract/timeclock.contract';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { Column, Row } from '../../../../shared/components/layout';
import {
  AppText,
  Button,
  StatusTag,
  type StatusTagProps,
} from '../../../../shared/components/ui';
import { colors, corners, space } from '../../../../theme';
import { rivalsOf, type ReviewedEntry } from '../../entry-facts';
import { useDecisions } from '../../hooks/useDecisions';
import { useEntryWords } from '../../hooks/useEntryWords';
import { useOneTap } from '../../hooks/useTapGuard';

interface SideProps {
  tag: StatusTagProps;
  entries: TimeEntry[];
  children: ReactNode;
}

function Side({ tag, entries, children }: SideProps): ReactElement {
  const t = useEntryTexts();
  const words = useEntryWords();
  return (
    <Column gap="sm" style={styles.side}>
      <StatusTag {...tag} />
      <Column gap="sm" style={styles.entries}>
        {entries.map(entry => (
          <Column key={entry.id} gap="xs">
            <AppText variant="label">{words.times(entry)}</AppText>
            <AppText variant="heading" tabular>
              {words.hoursAtStake(entry)}
            </AppText>
            <AppText variant="detail" ink="secondary">
              {entry.siteName}
            </AppText>
            <AppText variant="detail" ink="secondary">
              {t(entry.edited ? 'byManager' : 'byEmployee')}
            </AppText>
          </Column>
        ))}
      </Column>
      {children}
    </Column>
  );
}

interface OverlapChoiceProps {
  entry: ReviewedEntry;
  mayDecide: boolean;
}

/** A held entry beside the time that it overlaps. Keeping one side voids the other. */
export function OverlapChoice({
  entry,
  mayDecide,
}: OverlapChoiceProps): ReactElement {
  const t = useEntryTexts();
  const { apply, askToReplaceRivals } = useDecisions(entry);
  const keepCounted = useOneTap(() => apply({ kind: 'void' }));
  return (
    <Row align="stretch">
      <Side tag={{ tone: 'red', label: t('sideHeld') }} entries={[entry]}>
        {mayDecide && !!entry.start && !!entry.end && (
          <Button
            variant="secondary"
            label={t('keep')}
            spokenLabel={`${t('keep')}: ${t('sideHeld')}`}
            onPress={askToReplaceRivals}
          />
        )}
      </Side>
      <Side
        tag={{ tone: 'green', label: t('sideCounted') }}
        entries={rivalsOf(entry)}
      >
        {mayDecide && (
          <Button
            variant="green"
            label={t('keep')}
            spokenLabel={`${t('keep')}: ${t('sideCounted')}`}
            {...keepCounted}
          />
        )}
      </Side>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: {
    flex: 1,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: corners.input,
    backgroundColor: colors.inset,
  },
  entries: { flexGrow: 1 },
});
