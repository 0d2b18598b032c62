import { useState, type ReactElement } from 'react';
import { calendarDate, shape } from '../../../../core/contract/fields';
import { Refusal } from '../../../../core/contract/refusal';
import { requireBoundedRange } from '../../../../core/rules/workdays';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { useCalendar, useFormat } from '../../hooks/useCalendar';
import { useWorkday } from '../../hooks/useWorkday';
import { Dialog } from '../dialog/Dialog';
import { ChoicePills } from '../form/ChoicePills';
import { SideBySide } from '../form/FormGroup';
import { SubmitButton } from '../form/SubmitButton';
import { useRouteForm } from '../form/useRouteForm';
import { Divider } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { DateField } from './DateFields';
import {
  presetNames,
  rangePresets,
  type DateRange,
  type RangePresets,
} from './range-presets';

export function useRangePresets(): RangePresets {
  return rangePresets(useWorkday(), useCalendar().weekStartsOn);
}

const rangeSchema = shape({
  from: calendarDate().required(),
  to: calendarDate().required(),
});

interface CustomRangeProps {
  start: DateRange;
  onApply: (range: DateRange) => void;
}

function CustomRange({ start, onApply }: CustomRangeProps): ReactElement {
  const t = useKitTexts();
  const form = useRouteForm({
    schema: rangeSchema,
    values: start,
    onSubmit: ({ from, to }) => {
      if (to < from) {
        throw new Refusal('end_before_start', { field: 'to' });
      }
      requireBoundedRange(from, to);
      return { from, to };
    },
    onSaved: onApply,
  });
  return (
    <>
      <SideBySide least={150}>
        <DateField form={form} name="from" label={t('from')} />
        <DateField form={form} name="to" label={t('to')} />
      </SideBySide>
      <SubmitButton form={form} label={t('apply')} />
    </>
  );
}

type DateRangeFilterProps = {
  value: DateRange | null;
  /** Names the dates even when they are a preset's. */
  showsDates?: boolean;
  extraPresets?: readonly (DateRange & { label: string })[];
} & (
  | { clearable: true; onChange: (range: DateRange | null) => void }
  | { clearable?: false; onChange: (range: DateRange) => void }
);

/** A filter pill that opens presets and a pair of dates. */
export function DateRangeFilter(props: DateRangeFilterProps): ReactElement {
  const { value, extraPresets = [] } = props;
  const t = useKitTexts();
  const format = useFormat();
  const usual = useRangePresets();
  const [isOpen, setOpen] = useState(false);

  const presets = [
    ...(props.clearable ? [{ label: t('anyDate'), range: null }] : []),
    ...presetNames.map(name => ({ label: t(name), range: usual[name] })),
    ...extraPresets.map(({ label, ...range }) => ({ label, range })),
  ];
  const active = presets.find(
    ({ range }) => range?.from === value?.from && range?.to === value?.to,
  );
  const label =
    (props.showsDates ? undefined : active?.label) ??
    (value ? format.dayRange(value.from, value.to) : t('dates'));

  function choose(range: DateRange | null): void {
    setOpen(false);
    if (range) {
      props.onChange(range);
    } else if (props.clearable) {
      props.onChange(null);
    }
  }

  return (
    <>
      <Pill
        role="button"
        icon="calendar-range"
        label={label}
        spokenLabel={`${t('dates')}: ${label}`}
        active={!!value}
        onPress={() => setOpen(true)}
      />
      <Dialog open={isOpen} title={t('dates')} onClose={() => setOpen(false)}>
        <ChoicePills
          hideLabel
          label={t('dates')}
          choices={presets.map((preset, at) => ({
            value: at,
            label: preset.label,
          }))}
          value={active ? presets.indexOf(active) : null}
          onChange={at => choose(presets[at]?.range ?? null)}
        />
        <Divider />
        <CustomRange start={value ?? usual.thisWeek} onApply={choose} />
      </Dialog>
    </>
  );
}
