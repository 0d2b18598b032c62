import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  TemplateItem,
  templatesRoutes,
} from '../../../core/contract/templates.contract';
import { WEEKDAYS } from '../../../core/rules/checklists/progress';
import type { CompanyScope } from '../../services/work';
import { requireUsableArea, selectAreas } from '../areas';
import type { TemplateRow } from './checklists.tables';

type GivenItems = BodyOf<typeof templatesRoutes.createTemplate>['items'];

function toTemplateItem(given: GivenItems[number]): TemplateItem {
  const weekdays = WEEKDAYS.filter(
    day => given.weekdays?.includes(day) ?? true,
  );
  return {
    id: given.id ?? randomUUID(),
    text: given.text,
    textEs: given.textEs || null,
    instructions: given.instructions || null,
    areaId: given.areaId ?? null,
    qrRequired: given.qrRequired ?? false,
    photoRequired: given.photoRequired ?? false,
    weekdays: weekdays.length === WEEKDAYS.length ? null : weekdays,
  };
}

/** The items as they are stored, or a refusal that names the one at fault. */
export async function checkItems(
  scope: CompanyScope,
  siteId: string,
  given: GivenItems,
): Promise<TemplateItem[]> {
  const items = given.map(toTemplateItem);
  const areas = await selectAreas(
    scope,
    items.map(({ areaId }) => areaId),
  );
  const seenIds = new Set<string>();
  items.forEach(({ id, areaId, qrRequired }, at) => {
    const field = `items[${at}].areaId`;
    if (areaId) {
      requireUsableArea(
        areas.find(area => area.id === areaId),
        siteId,
        field,
      );
    } else if (qrRequired) {
      throw new Refusal('qr_item_needs_area', { field });
    }
    if (seenIds.has(id)) {
      throw new Refusal('item_id_repeated', { field: `items[${at}].id` });
    }
    seenIds.add(id);
  });
  return items;
}

/** What a template's row says of a new list of items. */
export function describeItems(
  items: readonly TemplateItem[],
): Pick<TemplateRow, 'versionId' | 'itemCount' | 'dueCounts'> {
  const dueCounts = WEEKDAYS.map(
    day =>
      items.filter(({ weekdays }) => weekdays?.includes(day) ?? true).length,
  );
  return {
    versionId: randomUUID(),
    itemCount: items.length,
    dueCounts: JSON.stringify(dueCounts),
  };
}
