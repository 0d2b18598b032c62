import type { ReactElement } from 'react';
import {
  daysOfWeek,
  firstDayOfWeek,
  weekdayOf,
} from '../../../../core/rules/dates';
import { weekdaysWith } from '../../../../core/rules/shift-repeat';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import {
  ChoicePills,
  FormGroup,
  SideBySide,
  SwitchField,
  useField,
  type RouteForm,
} from '../../../shared/components/form';
import { DateField, TimeField } from '../../../shared/components/pickers';
import { AppText } from '../../../shared/components/ui';
import { useCalendar, useFormat } from '../../../shared/hooks';
import { toggled } from '../../../shared/utils/toggled';
import { EmployeeField } from '../../people';
import { SiteField } from '../../sites';
import { isOvernight, secondsOf } from '../shift-look';
import { hoursOf, type ShiftValues } from '../shift-values';
import { ChecklistField } from './ChecklistField';

interface ShiftFieldsProps {
  form: RouteForm<ShiftValues>;
}

function WeekdayPills({
  form,
  date,
}: ShiftFieldsProps & { date: string }): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const { value, onChange } = useField(form, 'weekdays');
  const week = daysOfWeek(firstDayOfWeek(date, useCalendar().weekStartsOn));
  return (
    <ChoicePills
      label={t('repeatOn')}
      hint={t('repeatOnHint')}
      choices={week.map(day => ({
        value: weekdayOf(day),
        label: format.weekday(day),
      }))}
      value={weekdaysWith(date, value)}
      onChange={day => day !== weekdayOf(date) && onChange(toggled(value, day))}
    />
  );
}

export function ShiftFields({ form }: ShiftFieldsProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const values = form.watch();
  const hours = hoursOf(values, useCalendar().timezone);
  const length = hours && format.durationInWords(secondsOf(hours));
  return (
    <>
      <FormGroup title={t('whoAndWhere')}>
        <EmployeeField form={form} name="userId" />
        <SiteField
          form={form}
          name="siteId"
          onPick={([site]) =>
            site?.id !== values.siteId?.id && form.setValue('templateId', null)
          }
        />
        {values.siteId && (
          <ChecklistField form={form} siteId={values.siteId.id} />
        )}
      </FormGroup>
      <FormGroup title={t('when')}>
        <DateField form={form} name="date" label={t('date')} />
        <SideBySide>
          <TimeField form={form} name="start" label={t('start')} />
          <TimeField form={form} name="end" label={t('end')} />
        </SideBySide>
        {hours && (
          <AppText variant="label" ink="secondary" aria-live="polite">
            {isOvernight(hours, format)
              ? t('endsOn', { length, day: format.day(hours.end) })
              : length}
          </AppText>
        )}
        <SwitchField
          form={form}
          name="repeatWeekly"
          label={t('repeatWeekly')}
        />
        {values.repeatWeekly && !!values.date && (
          <WeekdayPills form={form} date={values.date} />
        )}
      </FormGroup>
    </>
  );
}
