import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { Section } from '../../../../shared/components/layout';
import { Button } from '../../../../shared/components/ui';
import { useIsWide } from '../../../../shared/hooks';
import { sizes } from '../../../../theme';

const FIRST_FEW = 5;

interface ShortListProps<Item> {
  title: string;
  items: readonly Item[];
  action?: ReactNode;
  /** Where `items` may be only the first of a longer list, which has its own screen. */
  whole?: { count: number; open: () => void };
  children: (shown: readonly Item[]) => ReactNode;
}

/** A section of Today. It starts short, so that a busy night does not bury the ones below it. */
export function ShortList<Item>({
  title,
  items,
  action,
  whole,
  children,
}: ShortListProps<Item>): ReactElement {
  const t = useTimeReviewTexts();
  const isWide = useIsWide();
  const [isWhole, setWhole] = useState(false);
  const shown = isWhole ? items : items.slice(0, FIRST_FEW);
  const count = (whole?.count ?? items.length) - shown.length;
  return (
    <Section
      title={title}
      action={action || (isWide && <View style={styles.asTallAsAction} />)}
    >
      {children(shown)}
      {count > 0 && (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('showMore', { count })}
          onPress={
            whole && whole.count > items.length
              ? whole.open
              : () => setWhole(true)
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps the heads of two columns level.
  asTallAsAction: { height: sizes.touch },
});
