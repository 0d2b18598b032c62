import { useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import type { CheckedInput } from '../../../../core/contract/check-input';
import { Refusal } from '../../../../core/contract/refusal';
import { describeRefusal, isRefused } from '../../../i18n';
import { kitText } from '../../../i18n/texts/kit.texts';
import { checkTypedValues } from './typed-values';

interface RouteFormOptions<Schema extends AnyObjectSchema, Values, Saved> {
  /** The route's body schema, which holds every input's rules. */
  schema: Schema;
  /** As they are typed: numbers are text, references are picked options. */
  values: Values;
  /** Reshapes the values where they differ from the body. It may throw a `Refusal`. */
  toBody?: (values: Values) => unknown;
  /** The field that shows a refusal about a part of the body that has none. */
  fieldOf?: Record<string, string>;
  onSubmit: (body: InferType<Schema>, values: Values) => Saved | Promise<Saved>;
  onSaved?: (saved: Saved, wantsAnother: boolean) => void;
}

interface FormStatus {
  /** The names of the fields on screen. */
  readonly shown: Set<string>;
  isSaving: boolean;
}

export interface RouteForm<
  Values extends FieldValues,
> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  /** Submits, and tells `onSaved` to stay for one more record. */
  submitForAnother: () => Promise<void>;
  /** What to say above the submit button. */
  refusal: string | undefined;
  status: FormStatus;
}

export function useRouteForm<
  Schema extends AnyObjectSchema,
  Values extends FieldValues,
  Saved,
>({
  schema,
  values: initial,
  toBody = values => values,
  fieldOf = {},
  onSubmit,
  onSaved,
}: RouteFormOptions<Schema, Values, Saved>): RouteForm<Values> {
  const [status] = useState<FormStatus>({ shown: new Set(), isSaving: false });
  const [refusal, setRefusal] = useState<string>();

  function check(values: Values): CheckedInput<InferType<Schema>> {
    try {
      const opened = form.formState.defaultValues;
      return checkTypedValues(schema, toBody(values), opened);
    } catch (error) {
      if (error instanceof Refusal) {
        return { refusals: [error] };
      }
      throw error;
    }
  }

  function fieldShowing(error: unknown): Path<Values> | undefined {
    const path = (isRefused(error) && error.details?.field) || '';
    const name = fieldOf[path] ?? path.replace(/\[(\d+)\]/g, '.$1');
    // A refusal of one of several picked options belongs to their field.
    return [name, name.replace(/\.\d+$/, '')].find(each =>
      status.shown.has(each),
    ) as Path<Values> | undefined;
  }

  const form: UseFormReturn<Values> = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: values => {
      const errors: FieldErrors<Values> = {};
      for (const each of check(values).refusals ?? []) {
        const name = fieldShowing(each);
        if (name && !get(errors, name)) {
          set(errors, name, {
            type: each.code,
            message: describeRefusal(each),
          });
        }
      }
      return Object.keys(errors).length > 0
        ? { values: {}, errors }
        : { values, errors: {} };
    },
  });

  function show(error: unknown): void {
    const name = fieldShowing(error);
    const message = describeRefusal(error);
    if (name) {
      form.setError(name, { type: 'refused', message }, { shouldFocus: true });
    } else {
      setRefusal(message);
    }
  }

  async function save(values: Values, wantsAnother: boolean): Promise<void> {
    const checked = check(values);
    if (checked.refusals) {
      return show(checked.refusals[0]);
    }
    let saved: Saved;
    try {
      saved = await onSubmit(checked.value, values);
    } catch (error) {
      return show(error);
    }
    form.reset(form.getValues(), { keepValues: true });
    onSaved?.(saved, wantsAnother);
  }

  async function submit(wantsAnother: boolean): Promise<void> {
    if (status.isSaving) {
      return;
    }
    status.isSaving = true;
    setRefusal(undefined);
    try {
      await form.handleSubmit(values => save(values, wantsAnother))();
    } finally {
      status.isSaving = false;
    }
  }

  const hasMarkedFields = Object.keys(form.formState.errors).length > 0;
  // In a long form the marked field may be out of sight.
  const pointer =
    hasMarkedFields && status.shown.size > 3
      ? kitText('checkFields')
      : undefined;

  return {
    ...form,
    submit: () => submit(false),
    submitForAnother: () => submit(true),
    refusal: refusal ?? pointer,
    status,
  };
}
