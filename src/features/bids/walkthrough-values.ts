import type { Walkthrough } from '../../../core/contract/bids.contract';
import { newRecordId } from '../../services/api';
import type { KeptPhoto } from '../../services/storage';

export const areaTypes = [
  'office',
  'restroom',
  'kitchen',
  'lobby',
  'hallway',
  'misc',
] as const;

export interface AreaValues {
  name: string;
  type: string;
  sqft: string;
  freqPerWeek: string;
}

/** The form as typed, which is also its draft. */
export interface WalkthroughValues {
  id: string;
  prospectId: string;
  name: string;
  address: string;
  areas: AreaValues[];
  notes: string;
  photoUrls: string[];
  /** The photos that so far exist only on this device. */
  keptPhotos: KeptPhoto[];
}

export function blankArea(freqPerWeek = '5'): AreaValues {
  return { name: '', type: 'office', sqft: '', freqPerWeek };
}

export function blankWalkthrough(
  prospectId = newRecordId(),
): WalkthroughValues {
  return {
    id: newRecordId(),
    prospectId,
    name: '',
    address: '',
    areas: [blankArea()],
    notes: '',
    photoUrls: [],
    keptPhotos: [],
  };
}

export function valuesOfWalkthrough({
  id,
  prospectId,
  areas,
  notes,
  photoUrls,
}: Walkthrough): WalkthroughValues {
  return {
    ...blankWalkthrough(prospectId),
    id,
    notes,
    photoUrls,
    areas: areas.map(area => ({
      ...area,
      sqft: String(area.sqft),
      freqPerWeek: String(area.freqPerWeek),
    })),
  };
}
