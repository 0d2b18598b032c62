import type { ReactElement } from 'react';

/** Within this many points of the last row, a reader counts as being at the end. */
export const END_SLACK = 80;

/**
 * A list that opens at its last row and follows new ones while the reader is
 * there. Elsewhere, rows that arrive at either end move nothing on screen.
 * Mount it afresh to open it at another place.
 */
export interface ScrollbackProps<Item extends { id: string }> {
  /** Oldest first. */
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  label: string;
  /** The row to open at, in place of the last. */
  startAtId?: string;
  /** Rows follow that are not loaded yet, so the last one is not the end. */
  hasNewer: boolean;
  /** Above the first row. */
  header?: ReactElement | null;
  onNearStart: () => void;
  onNearEnd: () => void;
  onAtEndChange: (isAtEnd: boolean) => void;
}
