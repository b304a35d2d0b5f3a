import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE, Span, Text } from '../../ui';
import { NoteTable } from './NoteTable';

const EMPHASIS = { strong: { fontWeight: '700' }, em: { fontStyle: 'italic' } } as const;

/** Without extensions, the lexer gives only its own kinds of token. */
const known = (tokens: Token[]) => tokens as MarkedToken[];

function runs(tokens: Token[]): ReactNode[] {
  return known(tokens).map((token, index) => {
    if (token.type === 'strong' || token.type === 'em')
      return (
        <Span key={index} style={EMPHASIS[token.type]}>
          {runs(token.tokens)}
        </Span>
      );
    return 'tokens' in token && token.tokens ? runs(token.tokens) : token.raw.replaceAll('\n', ' ');
  });
}

function Items({ list }: { list: Tokens.List }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {list.items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text variant="strong" color="accent" aria-hidden={!list.ordered} style={styles.marker}>
            {list.ordered ? `${index + 1}.` : '•'}
          </Text>
          <Text style={styles.words}>{runs(item.tokens)}</Text>
        </View>
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'heading':
      return (
        <Text variant="heading" level={2} style={styles.heading}>
          {runs(token.tokens)}
        </Text>
      );
    case 'paragraph':
      return <Text>{runs(token.tokens)}</Text>;
    case 'blockquote':
      return <Text style={styles.tip}>{runs(token.tokens)}</Text>;
    case 'list':
      return <Items list={token} />;
    case 'table':
      return <NoteTable table={token} draw={runs} />;
    default:
      return null;
  }
}

/** Draws the Markdown that the notes use. Their test refuses any other kind. */
export function Markdown({ text }: { text: string }) {
  const tokens = useMemo(() => known(lexer(text)), [text]);
  return tokens.map((token, index) => <Block key={index} token={token} />);
}

const useStyles = makeStyles((colors) => ({
  heading: { paddingTop: SPACE.md },
  list: { gap: SPACE.sm },
  item: { flexDirection: 'row', gap: SPACE.sm },
  marker: { minWidth: SPACE.lg, flexShrink: 0 },
  words: { flex: 1 },
  tip: {
    marginTop: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
}));
