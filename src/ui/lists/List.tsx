import { useCallback, useContext, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { LongList, type LongListProps } from '../../platform/LongList';
import { EndRoomContext } from '../layout/Body';
import { makeStyles, SEAM, SPACE } from '../theme';

interface ListProps<Item> extends Omit<LongListProps<Item>, 'header' | 'footer' | 'padding'> {
  header?: ReactNode;
  footer?: ReactNode;
}

export function List<Item>({ renderItem, header, footer, ...list }: ListProps<Item>) {
  const styles = useStyles();
  const endRoom = useContext(EndRoomContext);
  const padding = useMemo(() => ({ paddingHorizontal: SPACE.lg, paddingBottom: endRoom }), [endRoom]);
  const renderCell = useCallback(
    (item: Item, index: number) => <View style={styles.cell}>{renderItem(item, index)}</View>,
    [renderItem, styles],
  );
  const block = (content: ReactNode) => (content ? <View style={styles.block}>{content}</View> : null);
  return (
    <LongList
      {...list}
      renderItem={renderCell}
      header={block(header)}
      footer={block(footer)}
      padding={padding}
    />
  );
}

const useStyles = makeStyles(() => ({
  cell: { paddingBottom: SEAM },
  block: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
}));
