import type { ServerFeature } from '../../services/feature';
import { areasEndpoints } from './areas.routes';

export {
  lockSite,
  selectAreas,
  selectAreasAt,
  selectAreasOfSite,
} from './areas.queries';
export {
  areaScanned,
  matchAreasAt,
  requireAreaAt,
  requireUsableArea,
} from './areas.service';
export type { AreaRow } from './areas.tables';

export const areasFeature: ServerFeature = { endpoints: areasEndpoints };
