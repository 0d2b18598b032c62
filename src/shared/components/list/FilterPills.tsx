import type { ReactElement } from 'react';
import { Row } from '../layout/Stack';
import { Pill, type Choice } from '../ui/Pill';

interface FilterPillsProps<Value extends string> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterPills<Value extends string>({
  choices,
  value,
  onChange,
}: FilterPillsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup">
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
