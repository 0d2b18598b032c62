import type { ReactElement } from 'react';
import { SUMMARY_DAYS } from '../../../../core/contract/service-logs.contract';
import { percentDone } from '../../../../core/rules/service-logs';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { useCompany } from '../../../services/session';
import { Hero } from '../../../shared/components/layout';
import { Button } from '../../../shared/components/ui';
import { openCompanyThread } from '../../messages';
import { useServiceSummary } from '../hooks/useLogs';
import { LogList } from './LogList';

const UNKNOWN = '–';

function ClientHero(): ReactElement {
  const t = useLogTexts();
  const { name } = useCompany();
  const summary = useServiceSummary();
  return (
    <Hero
      icon="check-decagram-outline"
      title={t('clientTitle')}
      subtitle={name}
      action={
        <Button
          variant="onHero"
          icon="message-text-outline"
          label={t('write')}
          onPress={openCompanyThread}
        />
      }
      counts={[
        {
          label: t('visits', { days: SUMMARY_DAYS }),
          value: summary?.visits ?? UNKNOWN,
        },
        {
          label: t('tasksDone'),
          value: summary?.itemsDue
            ? `${percentDone(summary.itemsDone, summary.itemsDue)}%`
            : UNKNOWN,
        },
        { label: t('photos'), value: summary?.photos ?? UNKNOWN },
      ]}
    />
  );
}

export function ClientHome(): ReactElement {
  const t = useLogTexts();
  const { name: company } = useCompany();
  return (
    <LogList
      hero={<ClientHero />}
      empty={{
        icon: 'clipboard-text-clock-outline',
        title: t('clientEmpty'),
        hint: t('clientEmptyHint', { company }),
      }}
    />
  );
}
