import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Stack';
import { Pill, type Choice } from '../ui/Pill';

interface FilterPillsProps<Value extends string> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a narrow pane at a desk. */
  wrap?: boolean;
}

export function FilterPills<Value extends string>({
  choices,
  value,
  onChange,
  wrap,
}: FilterPillsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" wrap={wrap} style={wrap && styles.wrapped}>
      {choices.map(({ value: own, ...choice }) => (
        <Pill
          key={own}
          {...choice}
          active={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexShrink: 1, rowGap: 0 },
});
