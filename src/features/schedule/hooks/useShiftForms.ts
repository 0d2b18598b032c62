import { useState } from 'react';
import { reference } from '../../../../core/contract/fields';
import { scheduleRoutes } from '../../../../core/contract/schedule.contract';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { newRecordId } from '../../../services/api';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import { goBack } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';
import { useCalendar, useFormat } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/join-details';
import {
  bodyOfNewShift,
  bodyOfShiftEdit,
  type ShiftValues,
} from '../shift-values';

export function useNewShiftForm(values: ShiftValues): RouteForm<ShiftValues> {
  const t = useScheduleTexts();
  const format = useFormat();
  const { timezone } = useCalendar();
  const [id] = useState(newRecordId);
  return useRouteForm({
    schema: scheduleRoutes.createShift.body,
    values,
    toBody: typed => ({ ...bodyOfNewShift(typed, timezone), id }),
    onSubmit: body => scheduleApi.create({ body }),
    onSaved: ({ userName, start }) => {
      toast(t('added'), {
        detail: joinDetails(userName, format.dayTime(start)),
      });
      goBack();
    },
  });
}

export function useEditShiftForm(
  id: string,
  opened: ShiftValues,
): RouteForm<ShiftValues> {
  const t = useScheduleTexts();
  const { timezone } = useCalendar();
  return useRouteForm({
    schema: scheduleRoutes.editShift.body,
    values: opened,
    toBody: typed => bodyOfShiftEdit(typed, opened, timezone),
    onSubmit: body => scheduleApi.edit({ params: { id }, body }),
    onSaved: () => {
      toast(t('changed'));
      goBack();
    },
  });
}

export function useHandOverForm(
  id: string,
): RouteForm<{ toUserId: Picked | null }> {
  const t = useScheduleTexts();
  return useRouteForm({
    // Here a blank is a mistake. Deleting the shifts has its own button.
    schema: scheduleRoutes.handOverShifts.body.shape({
      toUserId: reference().required(),
    }),
    values: { toUserId: null as Picked | null },
    onSubmit: body => scheduleApi.handOver({ params: { id }, body }),
    onSaved: ({ count }) => {
      toast(t('handedOver', { count }));
      goBack();
    },
  });
}
