import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

export interface LongListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Only rows of one kind are recycled into each other. */
  kindOf?: (item: Item) => string;
  header: ReactElement | null;
  footer: ReactElement | null;
  empty?: ReactElement | null;
  padding: { paddingHorizontal: number; paddingBottom: number };
  /** When it changes, as a filter does, the list returns to its top. */
  resetKey?: string;
  onEndReached?: () => void;
}

/** Otherwise a row added at the top would arrive out of sight. */
const FOLLOW_TOP = { disabled: true };

/** Draws only the rows that are near the screen. */
export function LongList<Item>(props: LongListProps<Item>) {
  const { items, keyOf, renderItem, kindOf, header, footer, empty, padding, resetKey, onEndReached } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => renderItem(item, index),
    [renderItem],
  );

  const shownKey = useRef(resetKey);
  useEffect(() => {
    if (shownKey.current !== resetKey) list.current?.scrollToOffset({ offset: 0, animated: false });
    shownKey.current = resetKey;
  }, [resetKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderCell}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={FOLLOW_TOP}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
    />
  );
}
