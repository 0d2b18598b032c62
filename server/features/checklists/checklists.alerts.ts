import { reasonIn } from '../../../core/rules/standard-reasons';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { selectAreas } from '../areas';
import { alertPeople, selectManagers } from '../people';
import { selectSite } from '../sites';
import type { OneOffRow, VisitRow } from './checklists.tables';
import type { VisitTask } from './visits.queries';

type Tidings = Parameters<typeof alertPeople>[2];

/** A visit that nobody came to has no id. */
interface Occasion {
  id: string | null;
  siteId: string;
}

async function alertManagers(
  scope: CompanyScope,
  visit: Occasion,
  subject: string,
  by: Tidings['by'],
  wordingAt: (siteName: string) => Tidings['wording'],
): Promise<void> {
  const site = found(await selectSite(scope, visit.siteId));
  await alertPeople(scope, await selectManagers(scope), {
    id: `${visit.id ?? scope.now}/${subject}`,
    kind: 'workUpdates',
    path: visit.id ? `visits/${visit.id}` : 'visits',
    by,
    wording: wordingAt(site.name),
  });
}

/** Not by email, since one locked room skips many items. The visit's log waits for a manager anyway. */
export function alertSkipped(
  caller: Caller,
  visit: VisitRow,
  task: VisitTask,
  reason: string,
): Promise<void> {
  return alertManagers(
    caller,
    visit,
    `skipped/${task.areaId ?? task.id}`,
    ['socket'],
    site => ({
      en: {
        title: `Skipped at ${site}`,
        body: `${caller.name} could not do “${task.text}”: ${reasonIn('en', reason)}`,
      },
      es: {
        title: `Tarea omitida en ${site}`,
        body: `${caller.name} no pudo hacer “${task.textEs ?? task.text}”: ${reasonIn('es', reason)}`,
      },
    }),
  );
}

export async function alertLabelDamaged(
  caller: Caller,
  visit: VisitRow,
  task: VisitTask,
): Promise<void> {
  const [area] = await selectAreas(caller, [task.areaId]);
  const { id, name } = found(area);
  await alertManagers(
    caller,
    visit,
    `label/${id}`,
    ['socket', 'email'],
    site => ({
      en: {
        title: `Label damaged or missing at ${site}`,
        body: `${caller.name} could not scan the label of ${name}. Print a new one.`,
      },
      es: {
        title: `Etiqueta dañada o perdida en ${site}`,
        body: `${caller.name} no pudo escanear la etiqueta de ${name}. Imprime una nueva.`,
      },
    }),
  );
}

export function alertCarriedOver(
  scope: CompanyScope,
  visit: Occasion,
  { id, text, textEs }: Pick<OneOffRow, 'id' | 'text' | 'textEs'>,
): Promise<void> {
  return alertManagers(
    scope,
    visit,
    `carried/${id}`,
    ['socket', 'email'],
    site => ({
      en: {
        title: `Not done at ${site}`,
        body: `“${text}” was not done, and carries over to the next shift.`,
      },
      es: {
        title: `Sin hacer en ${site}`,
        body: `“${textEs ?? text}” no se hizo y pasa al siguiente turno.`,
      },
    }),
  );
}
