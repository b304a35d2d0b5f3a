import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE, Text } from '../../ui';

/** A few cells of a spreadsheet, with the header first. */
export function Example({ rows }: { rows: readonly (readonly string[])[] }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`For example: ${rows.map((row) => row.join(', ')).join('. ')}`}
      style={styles.table}
    >
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, index === 0 ? styles.header : styles.ruled]}>
          {row.map((cell, column) => (
            <Text key={column} variant="tab" color={index === 0 ? 'accent' : 'text'} style={styles.cell}>
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  table: { borderWidth: 1, borderColor: colors.line, borderRadius: RADIUS.tag, overflow: 'hidden' },
  row: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  header: { backgroundColor: colors.accentTint },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  cell: { flex: 1, padding: SPACE.xs },
}));
