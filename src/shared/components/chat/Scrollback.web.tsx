import {
  Component,
  createRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { END_SLACK, type ScrollbackProps } from './scrollback.types';

const FIRST_ROWS = 20;
const ROWS_PER_STEP = 2;
/** Rows are drawn this many screens ahead, and dropped twice as far from the top edge. */
const SCREENS_AHEAD = 1.5;
/** The next page is asked for while this many loaded rows are still undrawn. */
const SPARE_ROWS = 30;

/** The stretch that is in the page. Without `lastId`, it runs to the end. */
interface Drawn {
  firstId?: string;
  lastId?: string;
}

interface Anchor {
  row: Element;
  top: number;
}

const topOf = (element: Element): number => element.getBoundingClientRect().top;

/**
 * An inverted FlatList is upside down for the keyboard, text selection and
 * screen readers, and cannot hold its place in a browser. This keeps a few
 * screens of rows in reading order, in a box that scrolls from its foot. It is
 * a class since only `getSnapshotBeforeUpdate` can measure just before a change.
 */
export class Scrollback<Item extends { id: string }> extends Component<
  ScrollbackProps<Item>,
  Drawn
> {
  private readonly box = createRef<HTMLDivElement>();
  private readonly rows = createRef<HTMLDivElement>();
  private readonly resizes = new ResizeObserver(() => this.lookSoon());
  private frame = 0;

  constructor(props: ScrollbackProps<Item>) {
    super(props);
    const { items, startAtId } = props;
    const at = this.indexOf(startAtId) ?? items.length;
    this.state = {
      firstId: items[Math.max(0, at - FIRST_ROWS)]?.id,
      lastId: items[at + FIRST_ROWS]?.id,
    };
  }

  override componentDidMount(): void {
    const box = this.box.current!;
    const at = this.indexOf(this.props.startAtId);
    const row = at !== undefined && this.drawnRows()[at - this.range().from];
    if (row) {
      box.scrollTop += topOf(row) - topOf(box) - box.clientHeight / 4;
    }
    this.resizes.observe(box);
  }

  override getSnapshotBeforeUpdate(
    before: ScrollbackProps<Item>,
    drawn: Drawn,
  ): Anchor | null {
    const box = this.box.current!;
    if (!before.hasNewer && !drawn.lastId && -box.scrollTop <= END_SLACK) {
      return null;
    }
    const edge = topOf(box);
    const row = this.drawnRows().find(each => topOf(each) >= edge);
    return row ? { row, top: topOf(row) } : null;
  }

  override componentDidUpdate(
    _: unknown,
    __: unknown,
    anchor: Anchor | null,
  ): void {
    const shift = anchor?.row.isConnected ? topOf(anchor.row) - anchor.top : 0;
    // Setting it needlessly would stop a flick.
    if (Math.abs(shift) >= 1) {
      this.box.current!.scrollTop += shift;
    }
    this.lookSoon();
  }

  override componentWillUnmount(): void {
    this.resizes.disconnect();
    cancelAnimationFrame(this.frame);
  }

  private indexOf(wanted?: string): number | undefined {
    const at = wanted
      ? this.props.items.findIndex(({ id }) => id === wanted)
      : -1;
    return at < 0 ? undefined : at;
  }

  private range(): { from: number; to: number } {
    const to = this.indexOf(this.state.lastId) ?? this.props.items.length - 1;
    const from = this.indexOf(this.state.firstId) ?? to - FIRST_ROWS;
    return { from: Math.max(0, from), to };
  }

  private drawnRows(): Element[] {
    return [...this.rows.current!.children];
  }

  private readonly lookSoon = (): void => {
    this.frame ||= requestAnimationFrame(() => {
      this.frame = 0;
      this.look();
    });
  };

  /** Moves the drawn stretch one step towards where the reader is. */
  private look(): void {
    const { scrollTop, scrollHeight, clientHeight } = this.box.current!;
    if (clientHeight === 0) {
      return;
    }
    const { items, onNearStart, onNearEnd, onAtEndChange } = this.props;
    const { from, to } = this.range();
    const last = items.length - 1;
    const reach = clientHeight * SCREENS_AHEAD;
    const above = scrollHeight - clientHeight + scrollTop;
    const below = -scrollTop;

    const rows = this.drawnRows();
    const edge = topOf(this.box.current!);
    const isFar = (row?: Element): boolean =>
      !!row && Math.abs(topOf(row) - edge) > 2 * reach;
    const step = (room: number, innerRow?: Element): number =>
      room < reach ? ROWS_PER_STEP : isFar(innerRow) ? -ROWS_PER_STEP : 0;
    const nextFrom = Math.max(0, from - step(above, rows[ROWS_PER_STEP]));
    const nextTo = to + step(below, rows.at(-1 - ROWS_PER_STEP));

    const firstId = items[nextFrom]?.id;
    const lastId = nextTo < last ? items[nextTo]?.id : undefined;
    if (firstId !== this.state.firstId || lastId !== this.state.lastId) {
      this.setState({ firstId, lastId });
    }
    onAtEndChange(to === last && below <= END_SLACK);
    if (
      (from < SPARE_ROWS && below > END_SLACK) ||
      (above < reach && from === 0)
    ) {
      onNearStart();
    }
    if (last - to < SPARE_ROWS) {
      onNearEnd();
    }
  }

  override render(): ReactElement {
    const { items, renderItem, label, header } = this.props;
    const { from, to } = this.range();
    return (
      <div
        ref={this.box}
        role="region"
        aria-label={label}
        tabIndex={0}
        onScroll={this.lookSoon}
        style={styles.box}
      >
        <div ref={this.rows} role="list">
          {items.slice(from, to + 1).map((item, at) => (
            <div key={item.id} role="listitem" style={styles.row}>
              {renderItem(item, from + at)}
            </div>
          ))}
        </div>
        {from === 0 && header}
      </div>
    );
  }
}

const styles = {
  box: {
    display: 'flex',
    flexDirection: 'column-reverse',
    flex: '1 1 0',
    overflowY: 'auto',
    overflowAnchor: 'none',
    overscrollBehavior: 'contain',
    contain: 'strict',
    outlineOffset: -2,
    // Its own layer, so that neither scrolling nor typing below paints the rows again.
    willChange: 'scroll-position',
  },
  row: { contain: 'content' },
} satisfies Record<string, CSSProperties>;
