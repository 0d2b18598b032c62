import type { TemplateItem } from '../../../core/contract/templates.contract';
import { groupByArea } from '../../../core/rules/checklists/progress';

const LIST_MARKER = /^\s*(?:[-*•◦▪–☐□✓]\s*|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i;

/** A pasted list's lines, without their bullets, numbers or boxes. */
export function linesOf(pasted: string): string[] {
  return pasted
    .split(/[\r\n]+/)
    .map(line => line.replace(LIST_MARKER, '').replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Each area's items together, as cleaners see them. */
export function regrouped(items: readonly TemplateItem[]): TemplateItem[] {
  return groupByArea(items).flatMap(group => group.items);
}

/** With the entry at that place moved one step. At either end, nothing moves. */
export function moved<Entry>(
  entries: readonly Entry[],
  at: number,
  step: -1 | 1,
): Entry[] {
  const rest = [...entries];
  rest.splice(Math.max(0, at + step), 0, ...rest.splice(at, 1));
  return rest;
}
