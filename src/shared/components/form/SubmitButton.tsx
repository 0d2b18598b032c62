import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Column, Row } from '../layout/Stack';
import { Button, type ButtonProps } from '../ui/Button';
import { Callout } from '../ui/Callout';
import type { RouteForm } from './useRouteForm';

interface SubmitButtonProps<Values extends FieldValues> extends Omit<
  ButtonProps,
  'onPress'
> {
  form: RouteForm<Values>;
  /** Adds a second button, for records that are entered several in a row. */
  anotherLabel?: string;
}

/** Submits a form, and shows above itself any refusal that no field does. */
export function SubmitButton<Values extends FieldValues>({
  form,
  anotherLabel,
  ...button
}: SubmitButtonProps<Values>): ReactElement {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Column gap="sm">
      {!!form.refusal && <Callout tone="red" message={form.refusal} />}
      {anotherLabel ? (
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={anotherLabel}
            onPress={form.submitForAnother}
          />
          <Button grow busy={isSubmitting} {...button} onPress={form.submit} />
        </Row>
      ) : (
        <Button busy={isSubmitting} {...button} onPress={form.submit} />
      )}
    </Column>
  );
}
