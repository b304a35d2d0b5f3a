import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, RADIUS, SPACE, Text, useTextScale } from '../../ui';

export interface Answer {
  figure: string;
  details: string[];
  /** The figure is a refusal, and the first detail says why. */
  refused?: boolean;
}

export interface Pinned {
  title: string;
  figure: string;
}

/** Given while the keyboard is up, to show the answer above it. */
export const PinContext = createContext<((pinned: Pinned | null) => void) | null>(null);

interface CalculatorProps {
  title: string;
  answer: Answer | null;
  /** Says what is needed, until there is an answer. */
  prompt: string;
  drawing: ReactNode;
  /** The drawing takes the card's whole width. */
  wideDrawing?: boolean;
  /** Shown beneath the answer. */
  notice?: ReactNode;
  children: ReactNode;
}

export function Calculator({
  title,
  answer,
  prompt,
  drawing,
  wideDrawing,
  notice,
  children,
}: CalculatorProps) {
  const styles = useStyles();
  const pin = useContext(PinContext);
  const [focused, setFocused] = useState(false);
  const stacked = useTextScale() > 1.15 || wideDrawing;
  const figure = answer?.figure ?? '—';

  useEffect(() => {
    if (!pin || !focused) return;
    pin({ title, figure });
    return () => pin(null);
  }, [pin, focused, title, figure]);

  return (
    <View role="group" aria-label={title} onFocus={() => setFocused(true)} onBlur={() => setFocused(false)}>
      <Card style={styles.card}>
        {children}
        <View style={[styles.answer, !stacked && styles.beside, answer?.refused && styles.refused]}>
          <View accessible role="status" aria-live="polite" style={!stacked && styles.words}>
            <Text variant="figure" color={answer ? (answer.refused ? 'danger' : 'text') : 'secondary'}>
              {figure}
            </Text>
            {(answer?.details ?? [prompt]).map((detail, index) => (
              <Text key={index} variant={answer && index === 0 ? 'label' : 'detail'}>
                {detail}
              </Text>
            ))}
          </View>
          <View aria-hidden style={!answer && styles.waiting}>
            {drawing}
          </View>
        </View>
        {notice}
      </Card>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: SPACE.md, gap: SPACE.sm },
  answer: {
    marginTop: SPACE.xs,
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  refused: { backgroundColor: colors.dangerTint },
  waiting: { opacity: 0.35 },
}));
