import { useState } from 'react';
import {
  timeReviewRoutes,
  type TimeEntryDetail,
} from '../../../../core/contract/time-review.contract';
import type { Interval } from '../../../../core/contract/timeclock.contract';
import { useEntryTexts } from '../../../i18n/texts/time-entry.texts';
import { isApiError, newRecordId } from '../../../services/api';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';
import { goBack } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { joinDetails, toast } from '../../../shared/components/ui';
import { useCalendar } from '../../../shared/hooks';
import { addsTime, keptItsEnds } from '../entry-facts';
import {
  breaksOf,
  changesIn,
  typedEntryOf,
  type EntryFormValues,
} from '../entry-values';
import { useEntryWords } from './useEntryWords';

export type EntryForm = RouteForm<EntryFormValues>;

export function willApprove({ approve, start, end }: EntryFormValues): boolean {
  return approve && !!start && !!end;
}

function useLeaveSaved(
  done: 'added' | 'corrected',
): (entry: TimeEntryDetail, typed: Partial<Interval>) => void {
  const t = useEntryTexts();
  const words = useEntryWords();
  return (entry, typed) => {
    if (keptItsEnds(entry, typed)) {
      toast(t('addedAsAdjustment'), { detail: entry.userName });
    } else {
      toast(t(done), {
        detail: joinDetails(entry.userName, words.times(entry, true)),
      });
    }
    goBack();
  };
}

type Save = (asAdjustment?: true) => Promise<TimeEntryDetail>;

/** Saves, and where a lock is in the way, offers to pay the time in the next period. */
function useSaveOrAdjust(): (save: Save) => Promise<TimeEntryDetail> {
  const t = useEntryTexts();
  return async save => {
    try {
      return await save();
    } catch (error) {
      const agrees =
        isApiError(error, 'period_locked') &&
        (await confirm({
          title: t('adjustTitle'),
          message: t('adjustMessage'),
          confirmLabel: t('adjust'),
          icon: 'lock-outline',
          tone: 'green',
        }));
      if (!agrees) {
        throw error;
      }
      return save(true);
    }
  };
}

export function useNewEntryForm(
  given: Pick<EntryFormValues, 'userId' | 'siteId' | 'start' | 'end'>,
): EntryForm {
  const { timezone } = useCalendar();
  const [id] = useState(newRecordId);
  const saveOrAdjust = useSaveOrAdjust();
  const leave = useLeaveSaved('added');
  const values: EntryFormValues = {
    ...given,
    breaks: [],
    reason: '',
    approve: true,
  };
  return useRouteForm({
    schema: timeReviewRoutes.addTimeEntry.body,
    values,
    toBody: typed => ({ ...typed, id, breaks: breaksOf(typed, timezone) }),
    onSubmit: body =>
      saveOrAdjust(asAdjustment =>
        timeReviewApi.add({ body: { ...body, asAdjustment } }),
      ),
    onSaved: saved => leave(saved, {}),
  });
}

interface Correction {
  form: EntryForm;
  /** The entry that the form was filled from. Saving is refused while the latest differs. */
  base: TimeEntryDetail;
  /** Takes the latest entry as the base, keeping whatever was typed. */
  catchUp: () => void;
}

export function useCorrectionForm(latest: TimeEntryDetail): Correction {
  const { timezone } = useCalendar();
  const [base, setBase] = useState(latest);
  const saveOrAdjust = useSaveOrAdjust();
  const leave = useLeaveSaved('corrected');
  const opened = typedEntryOf(base, timezone);
  const values: EntryFormValues = {
    ...opened,
    userId: { id: base.userId, label: base.userName },
    reason: '',
    approve: true,
  };
  const form = useRouteForm({
    schema: timeReviewRoutes.correctTimeEntry.body,
    values,
    toBody(typed) {
      const changes = changesIn(typed, opened);
      return {
        ...changes,
        breaks:
          changes.breaks || changes.start
            ? breaksOf(typed, timezone)
            : undefined,
        reason: typed.reason,
        approve: willApprove(typed),
        version: base.version,
      };
    },
    async onSubmit(body) {
      const save: Save = asAdjustment =>
        timeReviewApi.correct({
          params: { id: base.id },
          body: { ...body, asAdjustment },
        });
      const saved = await (addsTime(base, body) ? saveOrAdjust(save) : save());
      return { saved, body };
    },
    onSaved({ saved, body }) {
      setBase(saved);
      leave(saved, body);
    },
  });

  function catchUp(): void {
    const typed = form.getValues();
    form.reset(
      {
        ...typed,
        ...typedEntryOf(latest, timezone),
        ...changesIn(typed, opened),
      },
      { keepDefaultValues: true },
    );
    setBase(latest);
  }

  return { form, base, catchUp };
}
