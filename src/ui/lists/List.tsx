import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { EndRoomContext } from '../layout/Body';
import { makeStyles, SPACE } from '../theme';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'extraData' | 'getItemType'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement | null;
  /** When it changes, as a filter does, the list returns to its top. */
  resetKey?: string;
}

/** Otherwise a row added at the top would arrive out of sight. */
const FOLLOW_TOP = { disabled: true };

export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderItem, header, footer, empty, resetKey, ...rest } = props;
  const styles = useStyles();
  const list = useRef<FlashListRef<Item>>(null);
  const endRoom = useContext(EndRoomContext);
  const padding = useMemo(() => ({ paddingHorizontal: SPACE.lg, paddingBottom: endRoom }), [endRoom]);
  const renderCell = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View style={styles.cell}>{renderItem(item, index)}</View>
    ),
    [renderItem, styles],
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
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.header}>{footer}</View> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={FOLLOW_TOP}
      // With no row to take the focus, the keyboard could not scroll it.
      tabIndex={items.length ? undefined : 0}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

const useStyles = makeStyles(() => ({
  cell: { paddingBottom: SPACE.sm },
  header: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
}));
