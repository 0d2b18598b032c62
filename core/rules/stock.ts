// Quantities are added and stored as whole thousandths, so 0.1 + 0.2 is 0.3.

export const QUANTITY_PLACES = 3;
const THOUSANDTHS = 10 ** QUANTITY_PLACES;

export function toThousandths(quantity: number): number {
  return Math.round(quantity * THOUSANDTHS);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / THOUSANDTHS;
}

export function isExactQuantity(quantity: number): boolean {
  return fromThousandths(toThousandths(quantity)) === quantity;
}

export function varianceOf(counted: number, expected: number): number {
  return fromThousandths(toThousandths(counted) - toThousandths(expected));
}

/** One item at one site. */
export interface Shelf {
  siteId: string;
  itemId: string;
}

export interface ShelfAmount extends Shelf {
  thousandths: number;
}

export function shelfKey({ siteId, itemId }: Shelf): string {
  return `${siteId} ${itemId}`;
}

export function sumByShelf(amounts: readonly ShelfAmount[]): ShelfAmount[] {
  const sums = new Map<string, ShelfAmount>();
  for (const { siteId, itemId, thousandths } of amounts) {
    const key = shelfKey({ siteId, itemId });
    const before = sums.get(key)?.thousandths ?? 0;
    sums.set(key, { siteId, itemId, thousandths: before + thousandths });
  }
  return [...sums.values()];
}
