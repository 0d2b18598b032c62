import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Column } from '../layout/Stack';
import { Button, type ButtonProps } from '../ui/Button';
import { Callout } from '../ui/Callout';
import type { RouteForm } from './useRouteForm';

interface SubmitButtonProps<Values extends FieldValues> extends Omit<
  ButtonProps,
  'onPress'
> {
  form: RouteForm<Values>;
}

/** Submits a form, and shows above itself any refusal that no field does. */
export function SubmitButton<Values extends FieldValues>({
  form,
  ...button
}: SubmitButtonProps<Values>): ReactElement {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Column gap="sm">
      {!!form.refusal && <Callout tone="red" message={form.refusal} />}
      <Button busy={isSubmitting} {...button} onPress={form.submit} />
    </Column>
  );
}
