import type { ReactElement } from 'react';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import {
  keptChecklist,
  tickWrites,
} from '../../../services/api/endpoints/checklists.api';
import { useMe } from '../../../services/session';
import { Button } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

interface LastTickChoiceProps {
  shiftId: string;
  /** When the stretch that lacks its end began. */
  start: string;
  onChoose: (instant: string) => void;
}

/** Reminds someone who forgot to clock out of when they last ticked an item. */
export function LastTickChoice({
  shiftId,
  start,
  onChoose,
}: LastTickChoiceProps): ReactElement | null {
  const t = useHoursTexts();
  const format = useFormat();
  const me = useMe();
  const unsent = tickWrites
    .useItems()
    .flatMap(({ body }) => (body.shiftId === shiftId && body.doneAt) || []);
  const sent = (keptChecklist(shiftId)?.items ?? []).flatMap(({ tick }) =>
    tick?.userId === me.id ? tick.doneAt : [],
  );
  const last = [...unsent, ...sent].sort().at(-1);
  return last && last > start ? (
    <Button
      variant="secondary"
      icon="clipboard-check-outline"
      label={t('lastTick', { time: format.time(last) })}
      onPress={() => onChoose(last)}
    />
  ) : null;
}
