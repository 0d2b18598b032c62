export { PUNCH_LANE } from '../../services/api/endpoints/timeclock.api';
export { ClockButton } from './components/ClockButton';
export { ClockHero } from './components/ClockHero';
export { ClockNotices } from './components/ClockNotices';
export { LaterShifts } from './components/LaterShifts';
export { ShiftCard } from './components/ShiftCard';
export { SiteInstructions } from './components/SiteInstructions';
export { useClock, useClockQuery, useFences } from './hooks/useClock';
export { timeclockFeature } from './timeclock.feature';
