import { DAY_MS, overlaps, type Span } from '../../../core/rules/durations';
import type { CompanyScope } from '../../services/work';
import { groupedBy } from './attendance';
import type { TemplateRow, VisitRow } from './checklists.tables';
import { selectShiftsDuring, type CrewShift } from './crews.queries';
import { selectTemplatesAt } from './templates.queries';
import { selectVisitsStarting } from './visits.queries';

/** Round-the-clock shifts with overlapping handovers would otherwise be one endless visit. */
const LONGEST_VISIT_MS = DAY_MS;

/** Where a shift's checklist comes from. */
export interface Plan<Shift extends CrewShift = CrewShift> {
  shift: Shift;
  /** The visit that it is part of, or that clocking in would join. */
  visit: VisitRow | undefined;
  template: TemplateRow | undefined;
}

type Scheduled = Pick<CrewShift, 'startAt' | 'endAt'>;

export function spanOf(...parts: readonly Scheduled[]): Span {
  return {
    start: Math.min(...parts.map(({ startAt }) => startAt)),
    end: Math.max(...parts.map(({ endAt }) => endAt)),
  };
}

/** Whether a shift's hours let it share the checklist of these others. */
export function fitsWith(
  shift: Scheduled,
  others: readonly Scheduled[],
): boolean {
  const { start, end } = spanOf(shift, ...others);
  return (
    overlaps(spanOf(shift), spanOf(...others)) &&
    end - start <= LONGEST_VISIT_MS
  );
}

export async function planShifts<Shift extends CrewShift>(
  scope: CompanyScope,
  shifts: readonly Shift[],
): Promise<Plan<Shift>[]> {
  if (shifts.length === 0) {
    return [];
  }
  const siteIds = [...new Set(shifts.map(({ siteId }) => siteId))];
  const { start, end } = spanOf(...shifts);
  const [visits, siteTemplates] = await Promise.all([
    selectVisitsStarting(scope, siteIds, {
      start: start - LONGEST_VISIT_MS,
      end,
    }),
    selectTemplatesAt(scope, { siteIds }),
  ]);
  const visitsAt = groupedBy(visits, ({ siteId }) => siteId);
  const templatesAt = groupedBy(siteTemplates, ({ siteId }) => siteId);

  return shifts.map(shift => {
    const templates = templatesAt.get(shift.siteId) ?? [];
    const template =
      templates.find(({ id }) => id === shift.templateId) ??
      templates.find(({ isDefault }) => isDefault);
    // The second and third keep a crew together when a template is removed, or the default changed, as they arrive.
    const hasSameTemplate = ({ templateId, byDefault }: VisitRow): boolean =>
      templateId === (template?.id ?? null) ||
      (shift.templateId === null
        ? byDefault === 1 && templateId !== null
        : shift.templateId === templateId);
    const visit = visitsAt
      .get(shift.siteId)
      ?.find(candidate =>
        shift.visitId
          ? candidate.id === shift.visitId
          : hasSameTemplate(candidate) && fitsWith(shift, [candidate]),
      );
    return { shift, visit, template };
  });
}

/** Every shift that shares a visit, whether or not its cleaner has come. */
export async function crewOf(
  scope: CompanyScope,
  visit: VisitRow,
): Promise<CrewShift[]> {
  const plans = await planShifts(
    scope,
    await selectShiftsDuring(scope, spanOf(visit), ['siteId', visit.siteId]),
  );
  return plans
    .filter(plan => plan.visit?.id === visit.id)
    .map(({ shift }) => shift);
}
