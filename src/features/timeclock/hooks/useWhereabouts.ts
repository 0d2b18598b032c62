import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { placeOfPunch, type Place } from '../../../../core/rules/clock/place';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { usePosition, type Position } from '../../../services/location';
import { useFences } from './useClock';

export interface Whereabouts extends Position {
  /** Where a punch would go now. Null without a fix or without sites. */
  place: Place | null;
}

/** Watches the position while its screen is in front. Nothing is stored. */
export function useWhereabouts(standing: ClockStanding): Whereabouts {
  const position = usePosition({ enabled: useIsFocused() });
  const fences = useFences();
  return useMemo(
    () => ({
      ...position,
      place: position.fix && placeOfPunch(standing, fences, position.fix),
    }),
    [position, standing, fences],
  );
}
