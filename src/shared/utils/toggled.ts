/** The list without the item if it had it, and with it otherwise. */
export function toggled<Item>(
  items: readonly Item[],
  item: Item,
  keyOf: (each: Item) => unknown = each => each,
): Item[] {
  const others = items.filter(each => keyOf(each) !== keyOf(item));
  return others.length < items.length ? others : [...items, item];
}
