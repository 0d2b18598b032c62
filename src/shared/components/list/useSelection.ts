import { useState } from 'react';
import { toggled } from '../../utils/toggled';

export interface Selection<Item> {
  selectable: readonly Item[];
  selected: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  selectAll: (isOn: boolean) => void;
}

/** Only rows still listed count as selected, so a filter or a refresh never hides one. */
export function useSelection<Item>(
  selectable: readonly Item[],
  keyOf: (item: Item) => string,
): Selection<Item> {
  const [keys, setKeys] = useState<string[]>([]);
  const chosen = new Set(keys);
  const has = (item: Item): boolean => chosen.has(keyOf(item));
  return {
    selectable,
    selected: selectable.filter(has),
    has,
    toggle: item => setKeys(earlier => toggled(earlier, keyOf(item))),
    selectAll: isOn => setKeys(isOn ? selectable.map(keyOf) : []),
  };
}
