import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { AppText, type Ink } from './AppText';

interface FactProps {
  label: string;
  /** A fact without a value is left out. */
  value: ReactNode;
  ink?: Ink;
}

/** A name on the left and its value on the right. */
export function Fact({ label, value, ink }: FactProps): ReactElement | null {
  if (!value && value !== 0) {
    return null;
  }
  return (
    <View style={styles.fact}>
      <AppText ink="secondary" style={styles.label}>
        {label}
      </AppText>
      {typeof value === 'object' ? (
        value
      ) : (
        <AppText
          selectable
          tabular
          ink={ink}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: space.lg,
  },
  label: { maxWidth: '60%' },
  value: { flex: 1, fontWeight: '600' },
});
