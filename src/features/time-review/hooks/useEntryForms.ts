import { useState } from 'react';
import type { BodyOf } from '../../../../core/contract/route';
import {
  timeReviewRoutes,
  type TimeEntryDetail,
} from '../../../../core/contract/time-review.contract';
import { useEntryTexts } from '../../../i18n/texts/time-entry.texts';
import { isApiError, newRecordId } from '../../../services/api';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';
import { goBack } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { joinDetails, toast } from '../../../shared/components/ui';
import { useCalendar } from '../../../shared/hooks';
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
): (entry: TimeEntryDetail) => void {
  const t = useEntryTexts();
  const words = useEntryWords();
  return entry => {
    toast(t(done), {
      detail: joinDetails(entry.userName, words.times(entry, true)),
    });
    goBack();
  };
}

export function useNewEntryForm(
  given: Pick<EntryFormValues, 'userId' | 'siteId' | 'start' | 'end'>,
): EntryForm {
  const t = useEntryTexts();
  const { timezone } = useCalendar();
  const [id] = useState(newRecordId);

  async function add(
    body: BodyOf<typeof timeReviewRoutes.addTimeEntry>,
  ): Promise<TimeEntryDetail> {
    try {
      return await timeReviewApi.add({ body });
    } catch (error) {
      const asAdjustment =
        isApiError(error, 'period_locked') &&
        (await confirm({
          title: t('adjustTitle'),
          message: t('adjustMessage'),
          confirmLabel: t('adjust'),
          icon: 'lock-outline',
          tone: 'green',
        }));
      if (!asAdjustment) {
        throw error;
      }
      return timeReviewApi.add({ body: { ...body, asAdjustment } });
    }
  }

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
    onSubmit: add,
    onSaved: useLeaveSaved('added'),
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
    onSubmit: body => timeReviewApi.correct({ params: { id: base.id }, body }),
    onSaved(saved) {
      setBase(saved);
      leave(saved);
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
