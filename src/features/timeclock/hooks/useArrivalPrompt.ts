import { useEffect, useEffectEvent, useRef } from 'react';
import { siteNamed } from '../../../../core/rules/clock/place';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { checkFence } from '../../../../core/rules/geofence';
import { clockTitle } from '../../../i18n/texts/clock-titles.texts';
import { vibrate } from '../../../services/haptics';
import { usePosition } from '../../../services/location';
import { isShowing, openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { useDraft } from '../../../services/storage';
import { confirm } from '../../../shared/components/dialog';
import { punch, punchAttempt } from '../punch-flow';

const REMEMBERED_SHIFTS = 10;

async function offerClockIn(site: string): Promise<void> {
  vibrate('tap');
  const isWanted = await confirm({
    tone: 'green',
    icon: 'map-marker-check-outline',
    title: clockTitle('promptTitle'),
    message: clockTitle('promptMessage', { site }),
    confirmLabel: clockTitle('promptYes'),
    cancelLabel: clockTitle('promptNo'),
  });
  if (isWanted) {
    openScreen('Today');
    await punch('in');
  }
}

/** Asks "Clock in?" once per shift. Only the shift's id is kept, never a position. */
export function useArrivalPrompt(standing: ClockStanding | undefined): void {
  const { role, notifications } = useMe();
  const { draft: asked, setDraft: setAsked } = useDraft<string[]>(
    'arrival-prompts',
    [],
  );
  const shift = standing?.due.find(
    ({ id, status }) =>
      (status === 'scheduled' || status === 'missed') && !asked.includes(id),
  );
  const site = standing && siteNamed(shift?.siteId, standing, []);
  const enabled = notifications.clockInPrompt && !!site && !standing?.open;
  const { fix, problem } = usePosition({ enabled });
  const verdict = enabled && fix && !problem && checkFence(site, fix).verdict;
  const wasOutside = useRef(false);

  const onVerdict = useEffectEvent(() => {
    // Someone who opens Today on site is already looking at the button.
    const seesButton =
      !wasOutside.current && role === 'staff' && isShowing('today');
    if (verdict === 'inside' && shift && !seesButton && !punchAttempt.get()) {
      setAsked([...asked, shift.id].slice(-REMEMBERED_SHIFTS));
      offerClockIn(shift.siteName);
    }
    if (verdict === 'inside' || verdict === 'outside') {
      wasOutside.current = verdict === 'outside';
    }
  });
  useEffect(() => onVerdict(), [verdict, shift?.id]);
}
