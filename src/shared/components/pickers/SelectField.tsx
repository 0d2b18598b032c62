import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonTexts } from '../../../i18n';
import { Labelled } from '../form/Labelled';
import { useFieldOf, type FieldProps } from '../form/useField';
import { Pill } from '../ui/Pill';
import type { IconName } from '../ui/Icon';
import type { Picked, PickSource } from './pick-source';
import { PickerButton } from './PickerButton';
import { PickSheet, type PickSheetProps } from './PickSheet';

interface SelectFieldProps<Values extends FieldValues, Item>
  extends
    FieldProps<Values>,
    PickSource<Item>,
    Pick<PickSheetProps<Item>, 'multiple' | 'emptyHint' | 'footer'> {
  placeholder?: string;
  disabled?: boolean;
  /** For fields that depend on this one. */
  onPick?: (picked: Picked[]) => void;
}

/** Its value is a picked option or null, or a list of them. The body gets their ids. */
export function SelectField<Values extends FieldValues, Item>({
  form,
  name,
  label,
  hint,
  optional,
  placeholder,
  disabled,
  onPick,
  ...sheet
}: SelectFieldProps<Values, Item>): ReactElement {
  const t = useCommonTexts();
  const [isOpen, setOpen] = useState(false);
  const { value, onChange, error } = useFieldOf<
    Picked | Picked[] | null,
    Values
  >(form, name);
  const picked = value ? [value].flat() : [];
  return (
    <Labelled {...{ label, hint, optional, error }}>
      <PickerButton
        {...{ label, placeholder, disabled }}
        text={picked.map(each => each.label).join(', ')}
        icon="chevron-down"
        isRefused={!!error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickSheet
          {...sheet}
          title={label}
          picked={picked}
          clearLabel={optional && !sheet.multiple ? t('none') : undefined}
          onPick={chosen => {
            onChange(sheet.multiple ? chosen : (chosen[0] ?? null));
            onPick?.(chosen);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

interface PickFilterProps<Item> extends PickSource<Item> {
  label: string;
  icon?: IconName;
  value: Picked | null;
  onChange: (value: Picked | null) => void;
  /** False where a list needs one to be picked. */
  clearable?: boolean;
}

/** A filter pill that opens a picker. */
export function PickFilter<Item>({
  label,
  icon,
  value,
  onChange,
  clearable = true,
  ...source
}: PickFilterProps<Item>): ReactElement {
  const t = useCommonTexts();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        icon={icon}
        label={value?.label ?? label}
        spokenLabel={value ? `${label}: ${value.label}` : label}
        active={!!value}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickSheet
          {...source}
          title={label}
          picked={value ? [value] : []}
          clearLabel={clearable ? t('all') : undefined}
          onPick={([chosen]) => onChange(chosen ?? null)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
