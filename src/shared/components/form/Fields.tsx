import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toggled } from '../../utils/toggled';
import { Checkbox, SwitchRow } from '../ui/Checkbox';
import type { Choice } from '../ui/Pill';
import { ChoicePills } from './ChoicePills';
import { Labelled } from './Labelled';
import { TextBox, type TextBoxProps } from './TextBox';
import { useFieldOf, type FieldProps } from './useField';

export function TextField<Values extends FieldValues>({
  form,
  name,
  ...box
}: FieldProps<Values> & TextBoxProps): ReactElement {
  const { value, onChange, error, ref } = useFieldOf<string | null, Values>(
    form,
    name,
  );
  return (
    <TextBox
      ref={ref}
      value={String(value ?? '')}
      error={error}
      onSubmitEditing={box.kind === 'multiline' ? undefined : form.submit}
      {...box}
      onChangeText={text => {
        onChange(text);
        box.onChangeText?.(text);
      }}
    />
  );
}

interface ChoiceFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  choices: readonly Choice<string | number>[];
  /** The value is then a list. */
  multiple?: boolean;
}

type Chosen = string | number | (string | number)[] | null;

export function ChoiceField<Values extends FieldValues>({
  form,
  name,
  multiple,
  ...pills
}: ChoiceFieldProps<Values>): ReactElement {
  const { value, onChange, error } = useFieldOf<Chosen, Values>(form, name);
  const several = Array.isArray(value) ? value : [];
  return (
    <ChoicePills
      {...pills}
      error={error}
      value={multiple ? several : value}
      onChange={own => onChange(multiple ? toggled(several, own) : own)}
    />
  );
}

type FlagFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  disabled?: boolean;
};

function FlagField<Values extends FieldValues>({
  control: Control,
  form,
  name,
  ...row
}: FlagFieldProps<Values> & { control: typeof Checkbox }): ReactElement {
  const { value, onChange, error } = useFieldOf<boolean, Values>(form, name);
  return (
    <Labelled label={row.label} hideLabel error={error}>
      <Control {...row} value={!!value} onChange={onChange} />
    </Labelled>
  );
}

export function SwitchField<Values extends FieldValues>(
  props: FlagFieldProps<Values>,
): ReactElement {
  return <FlagField control={SwitchRow} {...props} />;
}

export function CheckboxField<Values extends FieldValues>(
  props: FlagFieldProps<Values>,
): ReactElement {
  return <FlagField control={Checkbox} {...props} />;
}
