import type { ReactElement } from 'react';
import type { FencedSite } from '../../../../core/rules/clock/place';
import { checkFence } from '../../../../core/rules/geofence';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import type { Fix } from '../../../services/location';
import { FenceMap } from '../../../shared/components/map';

const tones = { inside: 'green', outside: 'blue', weak: 'amber' } as const;

interface SiteMapProps {
  site: FencedSite;
  fix: Fix | null;
  height: number;
}

export function SiteMap({ site, fix, height }: SiteMapProps): ReactElement {
  const t = useClockTexts();
  const { id, lat, lng, radiusM } = site;
  return (
    <FenceMap
      height={height}
      fences={[{ id, lat, lng, radiusM }]}
      positions={
        fix
          ? [
              {
                ...fix,
                id: 'me',
                label: t('you'),
                tone: tones[checkFence(site, fix).verdict],
              },
            ]
          : []
      }
    />
  );
}
