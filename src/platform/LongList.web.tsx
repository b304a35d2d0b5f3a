import { observeElementRect, useVirtualizer, type Virtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { LongListProps } from './LongList';

// FlashList leaves recycled rows out of order in the page, and so for the keyboard and screen readers.
// Here the rows stand in order between two spacers, and the browser lays them out.

const ROW_GUESS = 96;
/** About the 250 pt that FlashList draws beyond the screen. */
const SPARE_ROWS = 3;
const ASK_AHEAD_ROWS = 12;

type Rows = Virtualizer<HTMLDivElement, Element>;

const SCROLLER: CSSProperties = { flex: '1 1 0', minHeight: 0, overflow: 'hidden auto' };
const spacer = (height: number): CSSProperties => ({ height, overflowAnchor: 'none' });

// Behind another screen everything measures 0, which must not disturb the list.

const observeShownRect: Rows['options']['observeElementRect'] = (rows, onRect) =>
  observeElementRect(rows, (rect) => rect.height && onRect(rect));

const measureShown: Rows['options']['measureElement'] = (row, entry, rows) =>
  entry?.borderBoxSize[0]?.blockSize ||
  (rows.measurementsCache[rows.indexFromElement(row)]?.size ?? ROW_GUESS);

/** Null until it is known, since a tall header leaves room for few rows. */
function useHeightOf(present: boolean) {
  const element = useRef<HTMLDivElement>(null);
  const [height, setHeight] = useState(present ? null : 0);
  useLayoutEffect(() => {
    const measured = element.current;
    if (!measured || !present) return setHeight(0);
    setHeight(measured.offsetHeight);
    const observer = new ResizeObserver(() => measured.offsetWidth && setHeight(measured.offsetHeight));
    observer.observe(measured);
    return () => observer.disconnect();
  }, [present]);
  return [element, height] as const;
}

const Cell = memo(function Cell<Item>(
  props: Pick<LongListProps<Item>, 'renderItem'> & { item: Item; index: number },
) {
  return props.renderItem(props.item, props.index);
}) as <Item>(props: Pick<LongListProps<Item>, 'renderItem'> & { item: Item; index: number }) => ReactElement;

export function LongList<Item>(props: LongListProps<Item>) {
  const { items, keyOf, renderItem, header, footer, empty, padding, resetKey, onEndReached } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [headerElement, headerHeight] = useHeightOf(header !== null);
  const scrollMargin = headerHeight ?? 0;

  // eslint-disable-next-line react-hooks/incompatible-library -- React Compiler is off
  const rows = useVirtualizer({
    count: headerHeight === null ? 0 : items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => keyOf(items[index] as Item), [items, keyOf]),
    estimateSize: () => ROW_GUESS,
    observeElementRect: observeShownRect,
    measureElement: measureShown,
    overscan: SPARE_ROWS,
    scrollMargin,
    useFlushSync: false,
  });
  // The browser's own scroll anchoring does this.
  rows.shouldAdjustScrollPositionOnItemSizeChange = () => false;

  const shownKey = useRef(resetKey);
  useLayoutEffect(() => {
    if (shownKey.current !== resetKey && rows.scrollOffset) rows.scrollToOffset(0);
    shownKey.current = resetKey;
  }, [resetKey, rows]);

  const drawn = rows.getVirtualItems();
  const [first, last] = [drawn[0], drawn.at(-1)];
  const nearEnd = !!last && !!rows.scrollOffset && last.index >= items.length - ASK_AHEAD_ROWS;
  const atEnd = last?.index === items.length - 1;
  useEffect(() => {
    if (nearEnd || atEnd) onEndReached?.();
  }, [nearEnd, atEnd, items, onEndReached]);

  return (
    // It takes the focus so that a list with no controls scrolls by keyboard too.
    <div ref={scroller} tabIndex={0} style={SCROLLER}>
      <div style={{ paddingInline: padding.paddingHorizontal, paddingBottom: padding.paddingBottom }}>
        <div ref={headerElement}>{header}</div>
        <div style={spacer(first ? first.start - scrollMargin : 0)} />
        {drawn.map(({ key, index }) => (
          <div key={key} ref={rows.measureElement} data-index={index}>
            <Cell item={items[index] as Item} index={index} renderItem={renderItem} />
          </div>
        ))}
        <div style={spacer(rows.getTotalSize() - (last ? last.end - scrollMargin : 0))} />
        {items.length === 0 && empty}
        {footer}
      </div>
    </div>
  );
}
