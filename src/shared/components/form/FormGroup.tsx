import {
  Children,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '../../../theme';
import { Section } from '../layout/Section';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A titled card of fields. */
export function FormGroup({
  children,
  ...section
}: ComponentProps<typeof Section>): ReactElement {
  return (
    <Section {...section}>
      <Card style={styles.fields}>{children}</Card>
    </Section>
  );
}

interface SideBySideProps {
  /** The width below which a field takes a line of its own. */
  least?: number;
  children: ReactNode;
}

export function SideBySide({
  least = 132,
  children,
}: SideBySideProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, { flexBasis: least }]}>{child}</View>
          ),
      )}
    </View>
  );
}

interface TotalLineProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** The tinted figure that ends a summary. */
export function TotalLine({
  label,
  value,
  tone = 'green',
}: TotalLineProps): ReactElement {
  const { fill, border } = tones[tone];
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.total, { backgroundColor: fill, borderColor: border }]}
    >
      <AppText variant="strong" ink={tone}>
        {label}
      </AppText>
      <AppText variant="display" ink={tone} tabular style={styles.figure}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  figure: { fontWeight: '800' },
});
