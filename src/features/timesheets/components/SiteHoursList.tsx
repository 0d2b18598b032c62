import type { ReactElement } from 'react';
import type { SiteHours } from '../../../../core/contract/timesheets.contract';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { openScreen } from '../../../services/navigation';
import { RecordList } from '../../../shared/components/list';
import { AppText, ProgressBar, StatusTag } from '../../../shared/components/ui';
import type { StatusTagProps } from '../../../shared/components/ui/StatusTag';
import { useFormat } from '../../../shared/hooks';
import { useSiteHours } from '../hooks/useTimesheets';
import type { ViewProps } from './WithRange';

/** A site within this share of its schedule needs no attention. */
const TOLERANCE = 0.05;

export function SiteHoursList({ range, top, footer }: ViewProps): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();

  function verdict({
    workedSeconds,
    scheduledSeconds,
  }: SiteHours): StatusTagProps {
    const gap = workedSeconds - scheduledSeconds;
    const hours = format.duration(Math.abs(gap));
    const label =
      Math.abs(gap) < 30
        ? t('onSchedule')
        : t(gap > 0 ? 'over' : 'under', { hours });
    if (Math.abs(gap) <= scheduledSeconds * TOLERANCE) {
      return { label, tone: 'green' };
    }
    return { label, tone: gap > 0 ? 'amber' : 'blue' };
  }

  const tag = (site: SiteHours): ReactElement => (
    <StatusTag {...verdict(site)} />
  );
  const bar = (site: SiteHours): ReactElement => (
    <ProgressBar
      done={Math.min(site.workedSeconds, site.scheduledSeconds)}
      total={site.scheduledSeconds}
      tone={verdict(site).tone}
      label={site.siteName}
    />
  );

  return (
    <RecordList
      {...{ top, footer }}
      query={useSiteHours(range)}
      keyOf={({ siteId }) => siteId}
      header={
        <AppText variant="detail" ink="secondary">
          {t('sitesHint')}
        </AppText>
      }
      onOpen={({ siteId }) => openScreen('TimePunches', { siteId, ...range })}
      card={site => ({
        icon: 'office-building-outline',
        title: site.siteName,
        details: [
          t('workedOfScheduled', {
            worked: format.duration(site.workedSeconds),
            scheduled: format.duration(site.scheduledSeconds),
          }),
        ],
        status: verdict(site),
        children: bar(site),
      })}
      columns={[
        { title: t('site'), flex: 3, cell: site => site.siteName },
        { title: '', flex: 2, cell: bar },
        {
          title: t('worked'),
          width: 120,
          align: 'right',
          cell: site => format.duration(site.workedSeconds),
        },
        {
          title: t('scheduled'),
          width: 120,
          align: 'right',
          cell: site => format.duration(site.scheduledSeconds),
        },
        {
          title: t('difference'),
          width: 180,
          align: 'right',
          cell: tag,
        },
      ]}
      empty={{
        icon: 'office-building-outline',
        title: t('noTime'),
        hint: t('noTimeHint'),
      }}
    />
  );
}
