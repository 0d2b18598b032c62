import type { ServerFeature } from '../../services/feature';
import { scheduleEndpoints } from './schedule.routes';

export type { ShiftsChanged } from './schedule.happenings';
export type { ShiftRow } from './schedule.tables';

export const scheduleFeature: ServerFeature = { endpoints: scheduleEndpoints };
