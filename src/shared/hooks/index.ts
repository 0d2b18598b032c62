export { useAction } from './useAction';
export { useBottomInset } from './useBottomInset';
export { CalendarProvider, useCalendar, useFormat } from './useCalendar';
export type { Calendar } from './useCalendar';
export { useDebounced } from './useDebounced';
export { useIsInFront } from './useIsInFront';
export { useIsWide } from './useIsWide';
export { useNow } from './useNow';
