import type { ServiceLog } from '../../../../core/contract/service-logs.contract';
import { serviceNameOf } from '../../../../core/rules/service-logs';
import { useLanguage } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import type { IconName } from '../../../shared/components/ui';
import type { Tone } from '../../../theme';

interface LogLook {
  name: string;
  icon: IconName;
  tone: Tone;
  /** How much of the work was done, in words. */
  verdict: string;
}

export function useLogLook(log: ServiceLog): LogLook {
  const t = useLogTexts();
  const name = serviceNameOf(log, useLanguage());
  if (!log.visit) {
    return { name, icon: 'spray-bottle', tone: 'blue', verdict: t('service') };
  }
  const { done, total } = log.visit;
  if (total === 0) {
    return {
      name,
      icon: 'map-marker-check-outline',
      tone: 'green',
      verdict: t('visited'),
    };
  }
  return done === total
    ? {
        name,
        icon: 'check-decagram',
        tone: 'green',
        verdict: t('complete', { count: total }),
      }
    : {
        name,
        icon: 'clipboard-alert-outline',
        tone: 'amber',
        verdict: t('progress', { done, total }),
      };
}
