import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { List, makeStyles } from '../../ui';

const NO_ITEMS: never[] = [];

type PreviewProps<Item> = ComponentProps<typeof List<Item>> & {
  beside: boolean;
  /** The questions. */
  children: ReactNode;
};

/** An import's questions above its rows, or `beside` them, where each answer shows as it is given. */
export function Preview<Item>({ beside, children, ...rows }: PreviewProps<Item>) {
  const styles = useStyles();
  return (
    <View style={styles.both}>
      <View style={styles.half}>
        <List {...rows} items={beside ? NO_ITEMS : rows.items} header={children} />
      </View>
      {beside && (
        <View style={styles.half}>
          <List {...rows} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  both: { flex: 1, flexDirection: 'row' },
  half: { flex: 1 },
}));
