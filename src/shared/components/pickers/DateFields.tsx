import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toIso } from '../../../../core/rules/durations';
import { instantAt, wallTimeOf } from '../../../../core/rules/workdays';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { useCalendar } from '../../hooks/useCalendar';
import { SideBySide } from '../form/FormGroup';
import { Labelled, type LabelProps } from '../form/Labelled';
import { useFieldOf, type FieldProps } from '../form/useField';
import { WallInput } from './WallInput';

interface MomentInputProps extends LabelProps {
  value: string | null;
  onChange: (value: string) => void;
}

function LabelledWallInput({
  mode,
  value,
  onChange,
  ...label
}: MomentInputProps & { mode: 'date' | 'time' }): ReactElement {
  return (
    <Labelled {...label}>
      <WallInput
        {...{ mode, onChange }}
        label={label.label}
        value={value ?? ''}
        isRefused={!!label.error}
      />
    </Labelled>
  );
}

function DateInput(props: MomentInputProps): ReactElement {
  return <LabelledWallInput mode="date" {...props} />;
}

export function TimeInput(props: MomentInputProps): ReactElement {
  return <LabelledWallInput mode="time" {...props} />;
}

interface DateGuess {
  /** The date of a time that is given without one, or `''`. */
  likelyDate?: (time: string) => string;
}

const UNTYPED = { date: '', time: '', instant: '', isGuess: false };

/** Edits an ISO instant as the company's date and time. It is empty until both are given. */
export function DateTimeInput({
  value,
  onChange,
  likelyDate,
  ...label
}: MomentInputProps & DateGuess): ReactElement {
  const t = useKitTexts();
  const { timezone } = useCalendar();
  // Half an answer is not an instant, so it is kept here.
  const [typed, setTyped] = useState(UNTYPED);
  const given = value ? wallTimeOf(Date.parse(value), timezone) : UNTYPED;
  const wall = (value ?? '') === typed.instant ? typed : given;
  const isHalf = !wall.date !== !wall.time;

  function change(part: Partial<typeof wall>): void {
    const { time, date: chosen } = { ...wall, ...part };
    const isGuess =
      part.date === undefined && (!chosen || (wall === typed && typed.isGuess));
    const date = (isGuess && time && likelyDate?.(time)) || chosen;
    const instant = date && time ? toIso(instantAt(date, time, timezone)) : '';
    setTyped({ date, time, instant, isGuess });
    onChange(instant);
  }

  return (
    <Labelled {...label} hint={isHalf ? t('needsBoth') : label.hint}>
      <SideBySide>
        <WallInput
          mode="date"
          label={t('dateOf', { label: label.label })}
          value={wall.date}
          isRefused={!!label.error}
          onChange={date => change({ date })}
        />
        <WallInput
          mode="time"
          label={t('timeOf', { label: label.label })}
          value={wall.time}
          isRefused={!!label.error}
          onChange={time => change({ time })}
        />
      </SideBySide>
    </Labelled>
  );
}

function MomentField<Values extends FieldValues>({
  input: Input,
  form,
  name,
  ...label
}: FieldProps<Values> & { input: typeof DateInput }): ReactElement {
  const { value, onChange, error } = useFieldOf<string | null, Values>(
    form,
    name,
  );
  return <Input {...label} {...{ value, onChange, error }} />;
}

export function DateField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  return <MomentField input={DateInput} {...props} />;
}

export function TimeField<Values extends FieldValues>(
  props: FieldProps<Values>,
): ReactElement {
  return <MomentField input={TimeInput} {...props} />;
}

export function DateTimeField<Values extends FieldValues>(
  props: FieldProps<Values> & DateGuess,
): ReactElement {
  return <MomentField input={DateTimeInput} {...props} />;
}
