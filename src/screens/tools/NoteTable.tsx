import type { Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, SPACE, Text, useTextScale } from '../../ui';

interface NoteTableProps {
  table: Tokens.Table;
  draw: (tokens: Token[]) => ReactNode;
}

/** A column's share grows with its longest cell, but slowly, so that a short one keeps its words whole. */
const sharesOf = (rows: Tokens.TableCell[][]) =>
  rows[0]?.map((_, column) => Math.sqrt(Math.max(...rows.map((row) => row[column]?.text.length ?? 0)))) ?? [];

export function NoteTable({ table: { header, rows }, draw }: NoteTableProps) {
  const styles = useStyles();

  // Large text leaves no room for columns, so each row becomes a record.
  if (useTextScale() > 1.15)
    return rows.map((row, index) => (
      <Card key={index}>
        {row.map((cell, column) => (
          <View key={column}>
            <Text variant="caption">{header[column]?.text}</Text>
            <Text variant={column ? 'body' : 'strong'}>{draw(cell.tokens)}</Text>
          </View>
        ))}
      </Card>
    ));

  const all = [header, ...rows];
  const shares = sharesOf(all);
  return (
    <Card style={styles.card}>
      <View role="table">
        {all.map((row, index) => (
          <View key={index} role="row" style={[styles.row, index ? styles.ruled : styles.header]}>
            {row.map((cell, column) => (
              <View key={column} role={index ? 'cell' : 'columnheader'} style={{ flex: shares[column] }}>
                <Text variant={index === 0 ? 'caption' : column ? 'detail' : 'label'} color="text">
                  {draw(cell.tokens)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: SPACE.sm, padding: 10 },
  header: { alignItems: 'flex-end', backgroundColor: colors.sunken },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
}));
