import type { ReactElement } from 'react';
import type { TimeEntryDetail } from '../../../../../core/contract/time-review.contract';
import type { Punch } from '../../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { Column, Section } from '../../../../shared/components/layout';
import { RecordCard } from '../../../../shared/components/list';
import { FenceMap, type MapFence } from '../../../../shared/components/map';
import { Fact, type StatusTagProps } from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { Remark } from '../../../timeclock';
import { useEntryWords } from '../../hooks/useEntryWords';

/** The site's pin or radius may have been changed between the two punches. */
function fencesOf(punches: readonly Punch[]): MapFence[] {
  const byId = new Map<string, MapFence>();
  for (const { fence } of punches) {
    if (fence) {
      const id = `${fence.lat} ${fence.lng} ${fence.radiusM}`;
      byId.set(id, { id, ...fence });
    }
  }
  return [...byId.values()];
}

interface PunchCardProps {
  punch: Punch;
  /** Where it was made, if the entry has since been moved to another site. */
  madeAt?: string;
}

function PunchCard({ punch, madeAt }: PunchCardProps): ReactElement {
  const t = useEntryTexts();
  const own = useHoursTexts();
  const format = useFormat();
  const words = useEntryWords();
  const { type, replaced, fence, distanceM, accuracyM } = punch;
  const isFromPhone = punch.source === 'device';
  const origin: StatusTagProps = isFromPhone
    ? words.fence(punch)
    : {
        tone: 'blue',
        label: t(punch.flags.includes('claim') ? 'claimedPunch' : 'typed'),
      };
  return (
    <RecordCard
      icon={type === 'in' ? 'login' : 'logout'}
      tone={replaced ? 'grey' : origin.tone}
      title={t(`type_${type}`)}
      value={format.time(punch.countedTime)}
      details={[
        format.day(punch.countedTime),
        madeAt,
        isFromPhone && punch.queued && t('offline'),
      ]}
      status={origin}
      tags={replaced ? [{ tone: 'grey', label: t('replaced') }] : []}
    >
      <Column gap="xs">
        <Fact
          label={t('deviceTime')}
          value={isFromPhone && format.dayTime(punch.deviceTime)}
        />
        <Fact
          label={t('serverTime')}
          value={format.dayTime(punch.serverTime)}
        />
        <Fact
          label={t('distance')}
          value={distanceM !== null && format.distance(distanceM)}
          ink={punch.insideFence ? undefined : 'red'}
        />
        <Fact
          label={t('accuracy')}
          value={accuracyM !== null && `±${format.distance(accuracyM)}`}
        />
        <Fact
          label={t('radius')}
          value={fence && format.distance(fence.radiusM)}
        />
        <Remark label={own('reason')} text={punch.editReason} />
      </Column>
    </RecordCard>
  );
}

interface PunchEvidenceProps {
  entry: TimeEntryDetail;
}

export function PunchEvidence({
  entry: { punches, history, siteId },
}: PunchEvidenceProps): ReactElement {
  const t = useEntryTexts();
  const fences = fencesOf(punches);
  const formerSites = history
    .map(({ before }) => before)
    .filter(site => site?.siteId !== siteId);
  const positions = punches.flatMap(
    ({ id, type, lat, lng, accuracyM, insideFence }) =>
      lat === null || lng === null
        ? []
        : [
            {
              id,
              lat,
              lng,
              accuracyM: accuracyM ?? undefined,
              label: t(`type_${type}`),
              tone: insideFence ? 'green' : 'red',
            } as const,
          ],
  );
  return (
    <Section title={t('punches')}>
      {fences.length > 0 && (
        <FenceMap fences={fences} positions={positions} height={240} />
      )}
      {punches.map(punch => (
        <PunchCard
          key={punch.id}
          punch={punch}
          madeAt={
            formerSites.find(site => site?.siteId === punch.siteId)?.siteName
          }
        />
      ))}
    </Section>
  );
}
