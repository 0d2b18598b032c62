import type { Thread } from '../../../../core/contract/threads.contract';
import { DAY_MS, SECOND_MS } from '../../../../core/rules/durations';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { useMe } from '../../../services/session';
import {
  joinDetails,
  type StatusTagProps,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

interface ThreadTags {
  client?: StatusTagProps;
  waiting?: StatusTagProps;
}

/** The marks that employees see on a thread with a client. */
export function useThreadTags(thread: Thread, now: number): ThreadTags {
  const t = useThreadTexts();
  const format = useFormat();
  if (useMe().role === 'client' || !thread.customerId) {
    return {};
  }
  const client: StatusTagProps = {
    tone: 'blue',
    icon: 'domain',
    label: joinDetails(t('client'), thread.customerName),
  };
  if (!thread.waitingSince) {
    return { client };
  }
  const waited = Math.max(0, now - Date.parse(thread.waitingSince));
  const span =
    waited < DAY_MS
      ? format.durationInWords(Math.max(60, waited / SECOND_MS))
      : t('days', { count: Math.floor(waited / DAY_MS) });
  return {
    client,
    waiting: {
      tone: 'amber',
      icon: 'timer-sand',
      label: t('waited', { span }),
    },
  };
}
