import { useEffect, useState } from 'react';
import {
  repeatScopes,
  type FreeCleaner,
  type RepeatScope,
  type ShiftDetail,
} from '../../../../core/contract/schedule.contract';
import { MINUTE_MS, toIso } from '../../../../core/rules/durations';
import { useCommonTexts } from '../../../i18n';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { newRecordId } from '../../../services/api';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import { goBack } from '../../../services/navigation';
import { chooseOne, confirm } from '../../../shared/components/dialog';
import { toast } from '../../../shared/components/ui';
import { useAction, useFormat } from '../../../shared/hooks';
import { wasWorked } from '../shift-look';

const ARRIVAL_MINUTES = [0, 30, 60];

/** Asks what to delete, and deletes it. Of a worked or covered shift, only the following can go. */
export function useDeleteShift(shift: ShiftDetail): {
  remove: () => void;
  isDeleted: boolean;
} {
  const [isDeleted, setDeleted] = useState(false);
  // Leaves after a render, so that an open form has stopped guarding what was typed.
  useEffect(() => {
    if (isDeleted) {
      goBack();
    }
  }, [isDeleted]);
  const t = useScheduleTexts();
  const common = useCommonTexts();
  const format = useFormat();

  async function ask(): Promise<RepeatScope | null> {
    const question = {
      title: t('deleteTitle'),
      message: t('deleteMessage', {
        name: shift.userName,
        day: format.dayTime(shift.start),
      }),
    };
    const confirmLabel = common('delete');
    if (wasWorked(shift) || shift.cover) {
      return (await confirm({
        title: t('endRepeat'),
        message: t('endRepeatMessage'),
        confirmLabel,
      }))
        ? 'following'
        : null;
    }
    if (!shift.repeatWeekly) {
      return (await confirm({
        ...question,
        confirmLabel,
        icon: 'trash-can-outline',
      }))
        ? 'this'
        : null;
    }
    return chooseOne({
      ...question,
      choices: repeatScopes.map(value => ({
        value,
        label: t(`scope_${value}`),
        detail: value === 'following' ? t('followingHint') : undefined,
        icon:
          value === 'following'
            ? 'calendar-multiple'
            : 'calendar-remove-outline',
        tone: 'red',
      })),
    });
  }

  const [run] = useAction(async () => {
    const scope = await ask();
    if (scope) {
      const { count } = await scheduleApi.remove({
        params: { id: shift.id },
        query: { scope },
      });
      toast(t('deleted', { count }));
      setDeleted(true);
    }
  });
  return { remove: run, isDeleted };
}

export function useSendCover(
  shift: ShiftDetail,
): (cleaner: FreeCleaner) => void {
  const t = useScheduleTexts();
  const format = useFormat();
  const [run] = useAction(async ({ userId, name }: FreeCleaner) => {
    const startAfter = (minutes: number): number =>
      (Math.floor(Date.now() / MINUTE_MS) + minutes) * MINUTE_MS;
    const chosen = await chooseOne({
      title: t('sendPerson', { name }),
      message: t('sendMessage', { end: format.time(shift.end) }),
      choices: ARRIVAL_MINUTES.filter(
        minutes => startAfter(minutes) < Date.parse(shift.end),
      ).map(minutes => ({
        value: String(minutes),
        label: minutes
          ? t('startIn', { length: format.durationInWords(minutes * 60) })
          : t('startNow'),
        detail: format.time(startAfter(minutes)),
        icon: 'clock-outline',
      })),
    });
    if (chosen !== null) {
      const start = Number(chosen)
        ? toIso(startAfter(Number(chosen)))
        : undefined;
      await scheduleApi.cover({
        params: { id: shift.id },
        body: { id: newRecordId(), userId, start },
      });
      toast(t('sent', { name }));
      goBack();
    }
  });
  return run;
}

export function useDeleteFutureShifts(id: string): () => void {
  const t = useScheduleTexts();
  const common = useCommonTexts();
  const [run] = useAction(async () => {
    const isDeleted = await confirm({
      title: t('deleteAllTitle'),
      message: t('deleteAllMessage'),
      confirmLabel: common('delete'),
      action: async () => {
        const { count } = await scheduleApi.handOver({
          params: { id },
          body: { toUserId: null },
        });
        toast(t('deleted', { count }));
      },
    });
    if (isDeleted) {
      goBack();
    }
  });
  return run;
}
