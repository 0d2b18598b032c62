import { useEffect } from 'react';
import {
  useController,
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
} from 'react-hook-form';
import type { RouteForm } from './useRouteForm';

export interface FieldProps<Values extends FieldValues> {
  form: RouteForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Says so beside the label. */
  optional?: boolean;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Give it to the input that takes the focus when the field is refused. */
  ref: RefCallBack;
}

/** Binds a control to one value of a form, and claims that value's refusals. */
export function useField<Values extends FieldValues, Name extends Path<Values>>(
  { control, status }: RouteForm<Values>,
  name: Name,
): Field<PathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    status.shown.add(name);
    return () => {
      status.shown.delete(name);
    };
  }, [status, name]);
  const { value, onChange, ref } = field;
  return { value, onChange, ref, error: fieldState.error?.message };
}

/** For the kit's own fields, which know the kind of value that they edit. */
export function useFieldOf<Value, Values extends FieldValues>(
  form: RouteForm<Values>,
  name: Path<Values>,
): Field<Value> {
  return useField(form, name) as Field<Value>;
}
