import { Refusal } from '../../../core/contract/refusal';

/** Two figures for one line cannot both be meant. */
export function requireDistinctLines(keys: readonly string[]): void {
  const at = keys.findIndex((key, place) => keys.indexOf(key) < place);
  if (at >= 0) {
    throw new Refusal('line_repeated', { field: `lines[${at}].itemId` });
  }
}
