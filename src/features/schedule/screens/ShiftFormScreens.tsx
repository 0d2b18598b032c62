import { useState, type ReactElement } from 'react';
import {
  repeatScopes,
  type ShiftDetail,
} from '../../../../core/contract/schedule.contract';
import { useCommonTexts } from '../../../i18n';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { useScreenParams } from '../../../services/navigation';
import { ChoiceField, FormPage } from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { Button, Callout } from '../../../shared/components/ui';
import { useCalendar } from '../../../shared/hooks';
import { ShiftFields } from '../components/ShiftFields';
import { useDeleteShift } from '../hooks/useShiftActions';
import { useEditShiftForm, useNewShiftForm } from '../hooks/useShiftForms';
import { useShiftToEdit } from '../hooks/useShifts';
import { useShiftSuggestion } from '../hooks/useShiftSuggestion';
import {
  changesRepeat,
  valuesOfShift,
  type ShiftValues,
} from '../shift-values';

function NewShiftForm({ values }: { values: ShiftValues }): ReactElement {
  const form = useNewShiftForm(values);
  return (
    <FormPage form={form}>
      <ShiftFields form={form} />
    </FormPage>
  );
}

export function NewShiftScreen(): ReactElement {
  return (
    <Loaded query={useShiftSuggestion()}>
      {values => <NewShiftForm values={values} />}
    </Loaded>
  );
}

function EditShiftForm({ shift }: { shift: ShiftDetail }): ReactElement {
  const t = useScheduleTexts();
  const common = useCommonTexts();
  const { timezone } = useCalendar();
  const [opened] = useState(() => valuesOfShift(shift, timezone));
  const form = useEditShiftForm(shift.id, opened);
  const { remove, isDeleted } = useDeleteShift(shift);
  const reach = changesRepeat(form.watch(), opened) ? (
    <Callout message={t('repeatChanges')} />
  ) : (
    <ChoiceField
      form={form}
      name="scope"
      label={t('applyTo')}
      choices={repeatScopes.map(value => ({
        value,
        label: t(`scope_${value}`),
      }))}
    />
  );
  return (
    <FormPage
      form={form}
      keepsDraft={isDeleted}
      summary={opened.repeatWeekly && reach}
    >
      <ShiftFields form={form} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={common('delete')}
        onPress={remove}
      />
    </FormPage>
  );
}

export function EditShiftScreen(): ReactElement {
  const { shiftId } = useScreenParams<'EditShift'>();
  return (
    <Loaded query={useShiftToEdit(shiftId)}>
      {shift => <EditShiftForm shift={shift} />}
    </Loaded>
  );
}
