import type { ReactElement } from 'react';
import {
  MOST_LOG_PHOTOS,
  type ServiceLog,
} from '../../../../core/contract/service-logs.contract';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { openScreen } from '../../../services/navigation';
import { RecordCard } from '../../../shared/components/list';
import { PhotoStrip } from '../../../shared/components/photos';
import { AppText } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useLogLook } from '../hooks/useLogLook';

interface LogCardProps {
  log: ServiceLog;
  /** One line among other cards: with its day, and without words or photos. */
  brief?: boolean;
}

export function LogCard({ log, brief }: LogCardProps): ReactElement {
  const t = useLogTexts();
  const format = useFormat();
  const { name, icon, tone, verdict } = useLogLook(log);
  const { visit, performedAt, photoUrls } = log;
  const words =
    log.note || log.annotations.find(each => each.visibleToClient)?.text;
  const time = visit
    ? format.timeRange(performedAt, visit.endedAt)
    : format.time(performedAt);
  const isHeld = log.status === 'held';
  return (
    <RecordCard
      {...{ icon, tone }}
      title={log.siteName}
      details={[
        brief && format.relativeDay(performedAt),
        time,
        visit ? name : log.areaName,
        log.crew.join(', '),
      ]}
      status={{ label: visit ? verdict : name, tone }}
      tags={
        isHeld && !brief
          ? [{ label: t('held'), tone: 'grey', icon: 'eye-off-outline' }]
          : []
      }
      onPress={() => openScreen('ServiceLog', { logId: log.id })}
    >
      {!brief && (!!words || photoUrls.length > 0) && (
        <>
          {!!words && (
            <AppText ink="secondary" numberOfLines={2}>
              {words}
            </AppText>
          )}
          <PhotoStrip sources={photoUrls.slice(0, MOST_LOG_PHOTOS)} />
        </>
      )}
    </RecordCard>
  );
}
