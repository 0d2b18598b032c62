import type { ReactElement, ReactNode } from 'react';
import type { TimeEntry } from '../../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import {
  CheckboxField,
  FormGroup,
  FormPage,
  TextField,
  TotalLine,
} from '../../../../shared/components/form';
import { DateTimeField } from '../../../../shared/components/pickers';
import { useCalendar, useFormat } from '../../../../shared/hooks';
import { EmployeeField } from '../../../people';
import { SiteField } from '../../../sites';
import { dateAfter, dateBefore, paidSecondsOf } from '../../entry-values';
import { willApprove, type EntryForm } from '../../hooks/useEntryForms';
import { BreaksField } from './BreaksField';

interface EntryFormPageProps {
  form: EntryForm;
  /** The entry being corrected. */
  original?: TimeEntry;
  /** Shown under the end. */
  proposal?: ReactNode;
  /** Pinned above the button. */
  warning?: ReactNode;
}

export function EntryFormPage({
  form,
  original,
  proposal,
  warning,
}: EntryFormPageProps): ReactElement {
  const t = useEntryTexts();
  const own = useHoursTexts();
  const format = useFormat();
  const typed = form.watch();
  const { timezone } = useCalendar();
  const paid = paidSecondsOf(typed, timezone);

  function recorded(side: 'start' | 'end'): string | undefined {
    const time = original?.[side];
    return time && time !== typed[side]
      ? t('was', { time: format.dayTime(time) })
      : undefined;
  }

  return (
    <FormPage
      form={form}
      submitLabel={willApprove(typed) ? t('saveAndApprove') : undefined}
      summary={warning}
    >
      <FormGroup title={original?.userName ?? t('whoAndWhere')}>
        {!original && <EmployeeField form={form} name="userId" />}
        <SiteField form={form} name="siteId" />
      </FormGroup>
      <FormGroup title={t('when')}>
        <DateTimeField
          form={form}
          name="start"
          label={own('start')}
          hint={recorded('start')}
          likelyDate={time =>
            typed.end && dateBefore(typed.end, time, timezone)
          }
        />
        <DateTimeField
          form={form}
          name="end"
          label={own('end')}
          hint={recorded('end')}
          likelyDate={time =>
            typed.start && dateAfter(typed.start, time, timezone)
          }
        />
        {proposal}
        <BreaksField form={form} />
        {paid !== null && (
          <TotalLine label={t('paidTime')} value={format.duration(paid)} />
        )}
      </FormGroup>
      <FormGroup title={t('why')}>
        <TextField
          form={form}
          name="reason"
          kind="multiline"
          label={own('reason')}
          hint={t('reasonHint')}
        />
        {paid !== null && (
          <CheckboxField form={form} name="approve" label={t('approveToo')} />
        )}
      </FormGroup>
    </FormPage>
  );
}
