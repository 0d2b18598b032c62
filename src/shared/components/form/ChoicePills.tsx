import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Pill, type Choice } from '../ui/Pill';
import { Labelled, type LabelProps } from './Labelled';

interface ChoicePillsProps<Value> extends LabelProps {
  choices: readonly Choice<Value>[];
  /** A list allows several choices at once. */
  value: Value | readonly Value[] | null;
  /** Told the choice that was pressed. */
  onChange: (value: Value) => void;
}

export function ChoicePills<Value extends string | number>({
  choices,
  value,
  onChange,
  ...label
}: ChoicePillsProps<Value>): ReactElement {
  const isMultiple = Array.isArray(value);
  return (
    <Labelled {...label}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label.label}
        style={styles.pills}
      >
        {choices.map(({ value: own, ...choice }) => (
          <Pill
            key={own}
            {...choice}
            role={isMultiple ? 'checkbox' : 'radio'}
            active={isMultiple ? value.includes(own) : value === own}
            onPress={() => onChange(own)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
});
