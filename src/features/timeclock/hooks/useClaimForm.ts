import { useState } from 'react';
import { Refusal } from '../../../../core/contract/refusal';
import {
  timeclockRoutes,
  type ClaimKind,
  type PunchType,
} from '../../../../core/contract/timeclock.contract';
import type { ClaimBody } from '../../../../core/rules/clock/moves';
import { toIso } from '../../../../core/rules/durations';
import { CLOCK_TOLERANCE_MS } from '../../../../core/rules/entries/punch-time';
import {
  checkTypedEnds,
  parseEnds,
} from '../../../../core/rules/entries/typed-ends';
import { hoursText } from '../../../i18n/texts/hours.texts';
import { newRecordId } from '../../../services/api';
import {
  claimWrites,
  PUNCH_LANE,
} from '../../../services/api/endpoints/timeclock.api';
import { goBack } from '../../../services/navigation';
import { outbox } from '../../../services/outbox';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';
import { currentClock } from './useClock';

export type ClaimSubject = Omit<AppScreens['TimeClaim'], 'kind'> & {
  kind: ClaimKind;
};

export interface ClaimValues {
  siteId: Picked | null;
  start: string;
  end: string;
  reason: string;
}

/** The punch that "I can't get a location" stands for: whichever was next as the form opened. */
export interface ClaimedPunch {
  type: PunchType;
  at: string;
  site: Picked | null;
}

function nextPunch(): ClaimedPunch {
  const clock = currentClock();
  const place = clock?.open ?? clock?.due[0];
  return {
    type: clock?.open ? 'out' : 'in',
    at: toIso(Date.now()),
    site: place ? { id: place.siteId, label: place.siteName } : null,
  };
}

/** The site that the form was opened for, or else the only one that the person has shifts at. */
function likelySite({ siteId, site }: ClaimSubject): Picked | null {
  if (siteId && site) {
    return { id: siteId, label: site };
  }
  const [only, other] = currentClock()?.sites ?? [];
  return only && !other ? { id: only.id, label: only.name } : null;
}

function needed<Value>(value: Value | null, field: string): Value {
  if (!value) {
    throw new Refusal('required', { field });
  }
  return value;
}

/** What was typed, by the rules that the server would apply, since it may be out of reach. */
function detailsOf(
  subject: ClaimSubject,
  { siteId, start, end }: ClaimValues,
  punch: ClaimedPunch,
): Partial<ClaimBody> {
  const { kind, entryId } = subject;
  if (kind === 'no_location') {
    return {
      siteId: needed(siteId, 'siteId').id,
      [punch.type === 'in' ? 'start' : 'end']: punch.at,
    };
  }
  const details =
    kind === 'not_punched'
      ? {
          siteId: needed(siteId, 'siteId').id,
          start: needed(start, 'start'),
          end: needed(end, 'end'),
        }
      : {
          entryId,
          start: (start !== subject.start && start) || undefined,
          end: (end !== subject.end && end) || undefined,
        };
  const latest = (currentClock()?.now ?? Date.now()) + CLOCK_TOLERANCE_MS;
  checkTypedEnds(parseEnds(details), parseEnds(subject), latest);
  return details;
}

export function useClaimForm(subject: ClaimSubject): {
  form: RouteForm<ClaimValues>;
  punch: ClaimedPunch;
} {
  const { kind } = subject;
  const [id] = useState(newRecordId);
  const [punch] = useState(nextPunch);
  const values: ClaimValues = {
    siteId: (kind === 'no_location' && punch.site) || likelySite(subject),
    start: subject.start ?? '',
    end: subject.end ?? '',
    reason:
      kind === 'forgot_out' || kind === 'no_location'
        ? hoursText(`usual_${kind}`)
        : '',
  };
  const form = useRouteForm({
    schema: timeclockRoutes.createTimeClaim.body,
    values,
    toBody: typed => ({
      ...detailsOf(subject, typed, punch),
      ...{ id, kind, reason: typed.reason },
    }),
    async onSubmit(body, { siteId }) {
      const title = (body.siteId ? siteId?.label : subject.site) ?? '';
      const { outcome } = await claimWrites.enqueue(
        { body },
        { lane: PUNCH_LANE, display: { title } },
      );
      const result = await outcome;
      if (result.status === 'refused') {
        await outbox.discard(id);
        throw result.error;
      }
      return result.status;
    },
    onSaved(status) {
      toast(hoursText(status === 'sent' ? 'sent' : 'queued'));
      goBack();
    },
  });
  return { form, punch };
}
