export {
  DateField,
  DateTimeField,
  DateTimeInput,
  TimeField,
  TimeInput,
} from './DateFields';
export { DateRangeFilter, useRangePresets } from './DateRangeFilter';
export type { Picked, PickSource } from './pick-source';
export { PickSheet } from './PickSheet';
export type { DateRange } from './range-presets';
export { PickFilter, SelectField } from './SelectField';
export { WeekStepper } from './WeekStepper';
