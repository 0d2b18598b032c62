import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonTexts } from '../../../i18n';
import { Page } from '../layout/Page';
import type { ButtonVariant } from '../ui/Button';
import { SubmitButton } from './SubmitButton';
import { useLeaveQuestion } from './useLeaveQuestion';
import type { RouteForm } from './useRouteForm';

interface FormPageProps<Values extends FieldValues> {
  form: RouteForm<Values>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  anotherLabel?: string;
  /** Pinned above the button, such as a live total. */
  summary?: ReactNode;
  /** For a form whose draft is kept, so that leaving loses nothing. */
  keepsDraft?: boolean;
  children: ReactNode;
}

/** A screen that is one form. */
export function FormPage<Values extends FieldValues>({
  form,
  submitLabel,
  submitVariant,
  anotherLabel,
  summary,
  keepsDraft,
  children,
}: FormPageProps<Values>): ReactElement {
  const t = useCommonTexts();
  useLeaveQuestion(form, !keepsDraft);
  return (
    <Page
      width="form"
      footer={
        <>
          {summary}
          <SubmitButton
            form={form}
            label={submitLabel ?? t('save')}
            variant={submitVariant}
            anotherLabel={anotherLabel}
          />
        </>
      }
    >
      {children}
    </Page>
  );
}
