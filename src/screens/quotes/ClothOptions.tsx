import { useState } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../domain/cloth';
import { costOf, type QuoteCloth } from '../../domain/estimates';
import { formatNeed, formatSize, NOTHING, toMm } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import { isLaid, type Trial } from '../../stores/quotes/pricing';
import {
  Banner,
  Button,
  Columns,
  Icon,
  LengthField,
  makeStyles,
  NumberField,
  RADIUS,
  SPACE,
  Text,
  Touch,
  useUnits,
} from '../../ui';
import { CutViewer } from '../../ui/drawings/CutViewer';
import { useGo } from '../routes';
import type { ClothValues, OptionValues, ReadOption } from './clothValues';

const DIAGRAM_HEIGHT = 240;

interface ResultProps {
  option: ReadOption;
  trial?: Trial;
  /** How much less it costs than the other option. */
  savingCents: number;
  /** Given while two are being compared. */
  choice?: { chosen: boolean; onPress: () => void };
}

/** It keeps its height while it waits, so that nothing moves under a thumb. */
function Result({ option, trial, savingCents, choice }: ResultProps) {
  const styles = useStyles();
  const { system, currencySymbol } = useUnits();
  const cost = isLaid(trial) ? costOf({ ...option, length: trial.length }) : null;
  const length = isLaid(trial) ? formatNeed(trial.length, system) : '—';
  const money = cost === null ? null : formatMoney(cost, currencySymbol);
  const remark = isLaid(trial)
    ? countOf(trial.diagram.pieces.length, 'panel')
    : trial
      ? 'Cannot be used'
      : ' ';
  if (!choice)
    return (
      <View accessible style={[styles.result, styles.alone]}>
        <View style={styles.line}>
          <Text variant="figure">{length}</Text>
          {money && <Text variant="figure">{money}</Text>}
        </View>
        <Text variant="detail">{remark}</Text>
      </View>
    );
  const width = Number.isNaN(option.width) ? 'No width' : formatSize(option.width, system);
  return (
    <Touch
      role="radio"
      aria-checked={choice.chosen}
      onPress={choice.onPress}
      style={[styles.result, choice.chosen && styles.chosen]}
    >
      <View style={styles.line}>
        <Text variant="label">{width}</Text>
        {choice.chosen ? (
          <Icon icon="check" color="accent" size={22} />
        ) : (
          <Text variant="label" color="accent">
            Use
          </Text>
        )}
      </View>
      <Text variant="heading">{length}</Text>
      <Text variant="heading">{money ?? ' '}</Text>
      <Text variant="detail">{remark}</Text>
      <Text variant="label" color="success">
        {savingCents > 0 ? `${formatMoney(savingCents, currencySymbol)} less` : ' '}
      </Text>
    </Touch>
  );
}

interface ClothOptionsProps {
  values: ClothValues;
  read: QuoteCloth<ReadOption>;
  trials: (Trial | undefined)[];
  /** Once Save has been tried, an empty field shows its error too. */
  tried: boolean;
  onChange: (values: ClothValues) => void;
}

/** One cloth of a quote: its width and price, or two of them side by side, and what the panels take. */
export function ClothOptions({ values, read, trials, tried, onChange }: ClothOptionsProps) {
  const styles = useStyles();
  const { currencySymbol, entryFor } = useUnits();
  const go = useGo();
  const [typingIn, setTypingIn] = useState<string | null>(null);
  const [added, setAdded] = useState(false);
  const { options, chosen } = values;
  const comparing = options.length > 1;
  const costs = read.options.map((option, index) => {
    const trial = trials[index];
    return isLaid(trial) ? costOf({ ...option, length: trial.length }) : null;
  });

  const columns = read.options.map((option, index) => {
    const typed = options[index] as OptionValues;
    function field<Name extends keyof OptionValues>(name: Name, label: string) {
      const isDue = tried || (typingIn !== label && (name === 'price' || typed.width.text));
      return {
        label,
        value: typed[name],
        error: isDue ? option.problems[name] : undefined,
        onChange(value: OptionValues[Name]) {
          setTypingIn(label);
          onChange({
            ...values,
            options: options.map((each) => (each === typed ? { ...each, [name]: value } : each)),
          });
        },
        onBlur: () => setTypingIn(null),
      };
    }
    const [cost, other] = [costs[index], costs[1 - index]];
    return {
      width: (
        <LengthField
          {...field('width', index ? 'Other width' : 'Width')}
          kind="size"
          autoFocus={added && index > 0}
        />
      ),
      price: (
        <NumberField
          {...field('price', index ? 'Other price' : 'Price')}
          unit={`${currencySymbol.trim()}/${option.priceUnit}`}
        />
      ),
      result: (
        <Result
          {...{ option, trial: trials[index] }}
          savingCents={cost != null && other != null ? other - cost : 0}
          choice={
            comparing
              ? { chosen: index === chosen, onPress: () => onChange({ ...values, chosen: index }) }
              : undefined
          }
        />
      ),
    };
  });

  function compare() {
    setAdded(true);
    onChange({ ...values, options: [...options, { width: entryFor('size'), price: '' }] });
  }

  const [first, shown] = [columns[0], trials[chosen]];
  return (
    <>
      {comparing ? (
        <>
          <Columns>
            {columns.map(({ width, price }, index) => (
              <View key={index} style={styles.column}>
                {width}
                {price}
              </View>
            ))}
          </Columns>
          <View role="radiogroup" aria-label="Width to use">
            <Columns>{columns.map(({ result }) => result)}</Columns>
          </View>
        </>
      ) : (
        <>
          <Columns>{[first?.width, first?.price]}</Columns>
          {first?.result}
        </>
      )}
      {trials.map((trial, index) => {
        if (!trial || isLaid(trial)) return null;
        const { problem, splitId: id } = trial;
        const pricedOn = String(toMm(read.options[index]?.width ?? NOTHING));
        return (
          <Banner
            key={index}
            tone="warning"
            message={problem}
            action={
              id
                ? { label: 'Split into cloths', onPress: () => go.navigate('SplitPanel', { id, pricedOn }) }
                : undefined
            }
          />
        );
      })}
      {isLaid(shown) && shown.remakes && (
        <Text variant="detail">Saving makes the panels again for this width.</Text>
      )}
      <Button
        variant="quiet"
        compact
        label={comparing ? 'Stop comparing' : 'Compare another width'}
        onPress={
          comparing
            ? () => onChange({ ...values, options: options.slice(chosen, chosen + 1), chosen: 0 })
            : compare
        }
      />
      {isLaid(shown) && <CutViewer cut={shown.diagram} height={DIAGRAM_HEIGHT} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { gap: SPACE.sm },
  result: {
    flexGrow: 1,
    gap: 2,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  alone: { flexGrow: 0, padding: 0, borderWidth: 0, backgroundColor: 'transparent' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
}));
