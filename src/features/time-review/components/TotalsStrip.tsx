import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EntryTotals } from '../../../../core/contract/time-review.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { AppText, Card, type Ink } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { space } from '../../../theme';

interface TotalsStripProps {
  totals: EntryTotals;
}

export function TotalsStrip({
  totals: { seconds, count, byStatus },
}: TotalsStripProps): ReactElement {
  const t = useTimeReviewTexts();
  const format = useFormat();
  const figures: { label: string; value: string; ink?: Ink }[] = [
    { label: t('totalHours'), value: format.duration(seconds) },
    { label: t('totalEntries'), value: format.quantity(count) },
    {
      label: t('toReview'),
      value: format.quantity(byStatus.needs_review),
      ink: byStatus.needs_review > 0 ? 'amber' : 'muted',
    },
    {
      label: t('toApprove'),
      value: format.quantity(byStatus.ready),
      ink: byStatus.ready > 0 ? 'green' : 'muted',
    },
  ];
  return (
    <Card style={styles.strip}>
      {figures.map(({ label, value, ink }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="title" ink={ink} tabular>
            {value}
          </AppText>
          <AppText variant="caption" ink="secondary">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, alignItems: 'center' },
});
