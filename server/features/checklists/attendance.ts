import type { CompanyScope } from '../../services/work';
import { selectStints, type CrewShift } from './crews.queries';

export interface AttendedShift extends CrewShift {
  arrivedAt: number | null;
  /** Null while they are present, and if they forgot to clock out. */
  leftAt: number | null;
  present: boolean;
}

export function earliest(instants: readonly (number | null)[]): number | null {
  const known = instants.filter(instant => instant !== null);
  return known.length ? Math.min(...known) : null;
}

export function latest(instants: readonly (number | null)[]): number | null {
  const known = instants.filter(instant => instant !== null);
  return known.length ? Math.max(...known) : null;
}

export function groupedBy<Row, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row)) ?? [];
    group.push(row);
    groups.set(keyOf(row), group);
  }
  return groups;
}

/** Read from the time entries each time, so a manager's corrections show. */
export async function withAttendance(
  scope: CompanyScope,
  shifts: readonly CrewShift[],
): Promise<AttendedShift[]> {
  const stints = (await selectStints(scope, shifts)).filter(
    ({ status }) => status !== 'void',
  );
  const byShift = groupedBy(stints, ({ shiftId }) => shiftId);
  return shifts.map(shift => {
    const own = byShift.get(shift.id) ?? [];
    const present = own.some(({ running }) => running === 1);
    return {
      ...shift,
      present,
      arrivedAt: earliest(own.map(({ startAt }) => startAt)),
      leftAt: present ? null : latest(own.map(({ endAt }) => endAt)),
    };
  });
}
