import type { Picked } from '../../shared/components/pickers';

// These come first, and are the whole list where the engine cannot name its zones.
const usZones: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
};

export function deviceZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function zoneOption(zone: string): Picked {
  return { id: zone, label: zone.replace(/_/g, ' '), detail: usZones[zone] };
}

export function zoneOptions(): Picked[] {
  const zones = new Set([
    deviceZone(),
    ...Object.keys(usZones),
    ...(Intl.supportedValuesOf?.('timeZone') ?? []),
  ]);
  return [...zones].map(zoneOption);
}
