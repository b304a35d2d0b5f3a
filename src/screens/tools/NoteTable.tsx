import type { Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Inline, makeStyles, SPACE, Text, useTextScale } from '../../ui';

interface NoteTableProps {
  table: Tokens.Table;
  draw: (tokens: Token[]) => ReactNode;
}

const LETTER_WIDTH = 9;

/** A column has room for its longest word, and shares what is left by the length of its text. */
function columnStyle(cells: string[]) {
  const longest = (texts: string[]) => Math.max(...texts.map((text) => text.length));
  const words = cells.flatMap((cell) => cell.split(' '));
  return { flexBasis: longest(words) * LETTER_WIDTH, flexGrow: longest(cells), flexShrink: 1 };
}

export function NoteTable({ table: { header, rows }, draw }: NoteTableProps) {
  const styles = useStyles();

  // Large text leaves no room for columns, so each row becomes a record.
  if (useTextScale() > 1.15)
    return rows.map((row, index) => (
      <Card key={index}>
        {row.map((cell, column) => (
          <Inline key={column} spread>
            <Text variant="caption">{header[column]?.text}</Text>
            <Text variant={column ? 'body' : 'strong'}>{draw(cell.tokens)}</Text>
          </Inline>
        ))}
      </Card>
    ));

  const all = [header, ...rows];
  const columns = header.map((_, column) => columnStyle(all.map((row) => row[column]?.text ?? '')));
  return (
    <Card style={styles.card}>
      <View role="table">
        {all.map((row, index) => (
          <View key={index} role="row" style={[styles.row, index ? styles.ruled : styles.header]}>
            {row.map((cell, column) => (
              <View key={column} role={index ? 'cell' : 'columnheader'} style={columns[column]}>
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
