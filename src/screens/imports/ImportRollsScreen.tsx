import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { describeRoll, formatMoney } from '../../domain/cloth';
import { formatStock, NOTHING } from '../../domain/lengths';
import type { RollDraft } from '../../domain/records';
import { codeKey, countOf, joined } from '../../domain/text';
import { isDesign } from '../../files/designs';
import { Refusal } from '../../files/input';
import type { Units } from '../../files/sheets/cells';
import { openStockList, readStockList } from '../../files/sheets/stockList';
import { commands } from '../../stores/commands';
import { liveLabels } from '../../stores/imports';
import { Banner, Card, Inline, Row, Tag, Text, Toggle, useUnits } from '../../ui';
import { useRaiseLongestRoll } from '../cloth/longerRolls';
import { ReadFailure } from '../common/Loaded';
import { useLoft, useWatched } from '../common/loft';
import type { ScreenProps } from '../routes';
import { Example } from './Example';
import { ImportFrame } from './ImportFrame';
import { type Input, listText, useChoices, useIntake } from './intake';
import { hasOpenQuestion, UnitQuestions } from './UnitQuestions';
import { useReading } from './useReading';

const EXAMPLES = {
  metric: [
    ['Label', 'Cloth', 'Width', 'Length'],
    ['D-12', 'Dacron', '137 cm', '42 m'],
    ['M-3', 'Mesh', '300 cm', '18.5 m'],
  ],
  imperial: [
    ['Label', 'Cloth', 'Width', 'Length'],
    ['D-12', 'Dacron', '54 in', '46 yd'],
    ['N-3', 'Nylon', '60 in', '20.5 yd'],
  ],
};

const FIRST_CHOICES: { units: Units; addTaken: boolean } = { units: {}, addTaken: false };

function openRolls(input: Input) {
  if (input.files.some(isDesign))
    throw new Refusal('This is a design, not a stock list. Open a project and choose Import panels.');
  return openStockList(listText(input));
}

function Guide() {
  const { system } = useUnits();
  return (
    <Card>
      <Text variant="heading" level={2}>
        From a stock list
      </Text>
      <Text>A CSV file, or cells copied from a spreadsheet.</Text>
      <Example rows={EXAMPLES[system]} />
      <Text variant="detail">It may also have Remaining, Color, Weight, Dye lot, Shelf and Price.</Text>
    </Card>
  );
}

interface Arrival {
  roll: RollDraft;
  /** The loft, or an earlier row, already has this label. */
  taken: boolean;
}

function arrivalsOf(drafts: readonly RollDraft[], labels: ReadonlySet<string>): Arrival[] {
  const seen = new Set(labels);
  return drafts.map((roll) => {
    const taken = seen.has(codeKey(roll.label));
    seen.add(codeKey(roll.label));
    return { roll, taken };
  });
}

function RollPreview({ roll, taken, addTaken }: Arrival & { addTaken: boolean }) {
  const { system, currencySymbol } = useUnits();
  const facts = [
    describeRoll(roll, system),
    roll.remainingLength < roll.originalLength && `${formatStock(roll.originalLength, system)} when new`,
    roll.priceCents !== null && `${formatMoney(roll.priceCents, currencySymbol)} per ${roll.priceUnit}`,
    roll.shelf,
  ];
  return (
    <Row
      title={roll.label}
      subtitle={joined(facts)}
      badge={<Text variant="heading">{formatStock(roll.remainingLength, system)}</Text>}
    >
      {taken && (
        <Inline>
          <Tag tone="warning" label={addTaken ? 'Label exists' : 'Skipped: label exists'} />
        </Inline>
      )}
    </Row>
  );
}

export const ImportRollsScreen = observer(function ImportRollsScreen({
  navigation,
}: ScreenProps<'ImportRolls'>) {
  const loft = useLoft();
  const { unitSystem, longestRoll } = loft.settings;
  const { decimalMark } = useUnits();
  const labels = useWatched(useMemo(() => liveLabels(loft), [loft]));

  const intake = useIntake(openRolls);
  const list = intake.opened;
  const [{ units, addTaken }, choose] = useChoices(list, FIRST_CHOICES);
  const reading = useReading(
    useMemo(
      () => (list ? () => readStockList(list, { units, decimalMark, unitSystem, longestRoll }) : null),
      [list, units, decimalMark, unitSystem, longestRoll],
    ),
  );
  const { drafts, bareNumbers, overlong = NOTHING } = reading.value ?? {};
  const taken = labels.value;
  const arrivals = useMemo(() => (drafts && taken ? arrivalsOf(drafts, taken) : []), [drafts, taken]);
  const fresh = arrivals.filter((arrival) => !arrival.taken);
  const wanted = addTaken ? arrivals : fresh;
  const raise = useRaiseLongestRoll(overlong);

  return (
    <ImportFrame
      {...{ intake, reading }}
      title="Import rolls"
      noun="roll"
      guide={<Guide />}
      needsUnit={hasOpenQuestion(bareNumbers, units)}
      items={arrivals}
      count={wanted.length}
      renderItem={(arrival) => <RollPreview {...arrival} addTaken={addTaken} />}
      add={() => commands.addRolls(wanted.map(({ roll }) => roll))}
      onAdded={() => navigation.popTo('Cloth')}
    >
      {labels.failed && <ReadFailure live={labels} />}
      <UnitQuestions
        bareNumbers={bareNumbers}
        labels={{ size: 'Unit of width', stock: 'Unit of length' }}
        units={units}
        onChange={(chosen) => choose({ units: chosen })}
      />
      {raise && (
        <Banner
          tone="warning"
          message={`The list has a roll of ${formatStock(overlong, unitSystem)}`}
          action={raise}
        />
      )}
      {fresh.length < arrivals.length && (
        <Toggle
          label={`Also add ${countOf(arrivals.length - fresh.length, 'roll')} whose label exists`}
          hint="As new rolls. The ones you have stay as they are."
          value={addTaken}
          onChange={(chosen) => choose({ addTaken: chosen })}
        />
      )}
    </ImportFrame>
  );
});
