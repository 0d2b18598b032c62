import type { ReactElement } from 'react';
import type { PunchType } from '../../../../core/contract/timeclock.contract';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { describeRefusal } from '../../../i18n';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { Dialog } from '../../../shared/components/dialog';
import { PermissionHelp } from '../../../shared/components/permissions';
import { Button } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { openClaim } from '../open-claim';
import { endAttempt, punch, type Obstacle } from '../punch-flow';
import { SiteMap } from './SiteMap';

const MOST_ALTERNATIVES = 3;

interface ObstacleDialogProps {
  type: PunchType;
  obstacle: Obstacle;
  standing: ClockStanding;
}

function useWording(
  type: PunchType,
  obstacle: Obstacle,
): { title: string; message?: string } {
  const t = useClockTexts();
  const format = useFormat();
  switch (obstacle.kind) {
    case 'outside': {
      const { site, distanceM } = obstacle.place;
      const distance = format.distance(distanceM);
      return {
        title: t('outsideTitle', { distance, site: site.name }),
        message: t(`outside_${type}`, {
          radius: format.distance(site.radiusM),
        }),
      };
    }
    case 'weak':
    case 'stale':
    case 'unavailable':
      return {
        title: t(`${obstacle.kind}Title`),
        message: t(obstacle.kind, {
          accuracy: format.distance(Math.ceil(obstacle.accuracyM ?? 0)),
        }),
      };
    case 'refused':
      return {
        title: t('notSaved'),
        message: describeRefusal(obstacle.error),
      };
    case 'noSites':
      return { title: t(`refused_${type}`), message: t('noSites') };
    default:
      return { title: t(`refused_${type}`) };
  }
}

/** Why a punch was not made, and every way onward. */
export function ObstacleDialog({
  type,
  obstacle,
  standing: { open },
}: ObstacleDialogProps): ReactElement {
  const t = useClockTexts();
  const wording = useWording(type, obstacle);
  const { kind } = obstacle;
  const needsSettings = kind === 'denied' || kind === 'approximate';
  const isAboutPlace = kind !== 'refused' && kind !== 'noSites';
  const claimKind = kind === 'outside' && open ? 'forgot_out' : 'no_location';
  const alternatives = kind === 'outside' ? obstacle.place.alternatives : [];

  function claim(): void {
    endAttempt();
    openClaim(claimKind, claimKind === 'forgot_out' ? open : null);
  }

  return (
    <Dialog
      {...wording}
      icon={
        needsSettings || kind === 'outside'
          ? undefined
          : isAboutPlace
            ? 'crosshairs-question'
            : 'alert-circle-outline'
      }
      tone={isAboutPlace ? 'amber' : 'red'}
      onClose={endAttempt}
      footer={
        <>
          {alternatives.slice(0, MOST_ALTERNATIVES).map(site => (
            <Button
              key={site.id}
              variant="green"
              label={t('insteadAt', { site: site.name })}
              onPress={() => punch('in', site)}
            />
          ))}
          {isAboutPlace ? (
            <>
              <Button
                variant={alternatives.length > 0 ? 'secondary' : 'primary'}
                label={t('tryAgain')}
                onPress={() => punch(type)}
              />
              <Button
                variant="plain"
                label={t(`claim_${claimKind}`)}
                onPress={claim}
              />
            </>
          ) : (
            <Button label={t('understood')} onPress={endAttempt} />
          )}
        </>
      }
    >
      {needsSettings && (
        <PermissionHelp
          permission={kind === 'denied' ? 'location' : 'preciseLocation'}
        />
      )}
      {kind === 'outside' && (
        <SiteMap site={obstacle.place.site} fix={obstacle.fix} height={180} />
      )}
    </Dialog>
  );
}
