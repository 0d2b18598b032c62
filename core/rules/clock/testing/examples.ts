import { instantAt } from '../../workdays';

/** A wall time in Chicago in February 2027, written `08 18:00`. The 8th is a Monday. */
export const at = (time: string) =>
  instantAt(`2027-02-${time.slice(0, 2)}`, time.slice(3), 'America/Chicago');
export const iso = (time: string) => new Date(at(time)).toISOString();

export const north = (metres: number, accuracyM = 10) => ({
  lat: 41.88 + metres / 111_194.93,
  lng: -87.63,
  accuracyM,
});

export const siteAt = (id: string, metres: number) => ({
  ...north(metres),
  id,
  name: id,
  address: '120 S Clark St',
  radiusM: 150,
});

export const shiftOf = (
  id: string,
  start: string,
  end: string,
  siteId = 'tower',
) => ({
  id,
  siteId,
  siteName: siteId,
  start: iso(start),
  end: iso(end),
  status: 'scheduled',
});

export const snapshotWith = (parts: object) => ({
  open: null,
  forgotten: null,
  last: null,
  shifts: [],
  sites: [siteAt('tower', 0)],
  correctionMs: 0,
  ...parts,
});

export const moveAt = (type: string, time: string, siteId = 'tower') => ({
  type,
  id: `${type} ${time}`,
  siteId,
  siteName: siteId,
  at: at(time),
  held: false,
});
