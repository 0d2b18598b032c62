import { distanceBetween } from '../../../../core/rules/geofence';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import { useFormat } from '../../hooks';
import { joinDetails } from '../ui';
import type { MapFence, MapPosition } from './map-layout';

interface MapWords {
  /** What the picture shows, for those who cannot see it. */
  description: string;
  captionOf(position: MapPosition): string;
}

export function useMapWords(
  fences: MapFence[],
  positions: MapPosition[],
): MapWords {
  const t = useDeviceTexts();
  const format = useFormat();
  const site = fences.length === 1 ? fences[0] : undefined;
  if (!site) {
    return {
      description: t('mapOfSites', { count: fences.length }),
      captionOf: ({ label = '' }) => label,
    };
  }
  const distanceOf = (position: MapPosition): string =>
    format.distance(distanceBetween(site, position));
  return {
    description: [
      t('mapOfSite', { radius: format.distance(site.radiusM) }),
      ...positions.map(position =>
        t('distanceFromSite', {
          label: position.label ?? t('position'),
          distance: distanceOf(position),
        }),
      ),
    ].join('. '),
    captionOf: position => joinDetails(position.label, distanceOf(position)),
  };
}
