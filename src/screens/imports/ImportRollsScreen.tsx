import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { describeRoll, formatMoney } from '../../domain/cloth';
import { formatCount, formatStock, NOTHING } from '../../domain/lengths';
import { countOf, joined } from '../../domain/text';
import { isDesign } from '../../files/designs';
import { Refusal } from '../../files/input';
import { sheetOf } from '../../files/sheets/open';
import { PRICE_BASES, type PriceBasis } from '../../files/sheets/prices';
import { type Arrival, arrivalsOf, FOR_KNOWN, type ForKnown } from '../../files/sheets/recount';
import { STOCK_LIST } from '../../files/sheets/rollFields';
import { NO_CHOICES } from '../../files/sheets/rows';
import { readStockList, type StockListChoices } from '../../files/sheets/stockList';
import type { Progress } from '../../longWork';
import { liveRollsByLabel, takeStockList } from '../../stores/imports';
import { Banner, Card, Inline, Row, Segmented, Tag, Text, useUnits } from '../../ui';
import { useRaiseLongestRoll } from '../cloth/longerRolls';
import { ReadFailure } from '../common/Loaded';
import { useLoft, useWatched } from '../common/loft';
import type { ScreenProps } from '../routes';
import { Example } from './Example';
import { ImportFrame } from './ImportFrame';
import { type Input, openInput, useChoices, useIntake } from './intake';
import { ListQuestions, openQuestion } from './ListQuestions';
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

const FIRST_CHOICES: StockListChoices = NO_CHOICES;
const UNIT_LABELS = { size: 'Unit of width', stock: 'Unit of length' };

const FOR_KNOWN_HINTS: Record<ForKnown, string> = {
  Skip: 'The loft’s rolls stay as they are.',
  Recount: 'What remains on each is set from the list. Nothing else changes.',
  'Add again': 'As new rolls, beside the ones that the loft has.',
};

function openRolls(input: Input, progress: Progress) {
  if (input.files.some(isDesign))
    throw new Refusal('This is a design, not a stock list. Open a project and choose Import panels.');
  return openInput(input, STOCK_LIST, progress);
}

function Guide() {
  const { system } = useUnits();
  return (
    <Card>
      <Text variant="heading" level={2}>
        From a stock list
      </Text>
      <Text>An Excel, OpenDocument or CSV file, or cells copied from a spreadsheet.</Text>
      <Example rows={EXAMPLES[system]} />
      <Text variant="detail">
        It may also have Remaining, Color, Weight, Dye lot, Shelf and Price. To recount rolls, Label and
        Remaining are enough.
      </Text>
    </Card>
  );
}

function RollPreview(arrival: Arrival) {
  const { roll, isKnown } = arrival;
  const { system, currencySymbol } = useUnits();
  const facts =
    arrival.fate === 'recounted'
      ? [`${formatStock(arrival.stored.remainingLength, system)} on record`]
      : [
          describeRoll(roll, system),
          roll.remainingLength < roll.originalLength &&
            `${formatStock(roll.originalLength, system)} when new`,
          roll.priceCents !== null && `${formatMoney(roll.priceCents, currencySymbol)} per ${roll.priceUnit}`,
          roll.shelf,
        ];
  return (
    <Row
      title={roll.label}
      subtitle={joined(facts)}
      badge={<Text variant="heading">{formatStock(roll.remainingLength, system)}</Text>}
    >
      {(isKnown || roll.isOffcut || roll.isArchived) && (
        <Inline>
          {arrival.fate === 'skipped' && <Tag tone="warning" label={`Skipped: ${arrival.why}`} />}
          {arrival.fate === 'recounted' && <Tag label="Recount" />}
          {arrival.fate === 'recounted' && roll.remainingLength > arrival.stored.originalLength && (
            <Tag tone="warning" label="More than when new" />
          )}
          {arrival.fate === 'added' && isKnown && <Tag tone="warning" label="Label exists" />}
          {roll.isOffcut && <Tag label="Offcut" />}
          {roll.isArchived && <Tag label="Archived" />}
        </Inline>
      )}
    </Row>
  );
}

function labelFor(added: number, counted: number) {
  if (counted === 0) return undefined;
  return added > 0
    ? `Add ${countOf(added, 'roll')}, recount ${formatCount(counted)}`
    : `Recount ${countOf(counted, 'roll')}`;
}

export const ImportRollsScreen = observer(function ImportRollsScreen({
  navigation,
}: ScreenProps<'ImportRolls'>) {
  const loft = useLoft();
  const { unitSystem, longestRoll, currency } = loft.settings;
  const { decimalMark } = useUnits();
  const stock = useWatched(useMemo(() => liveRollsByLabel(loft), [loft]));
  const known = stock.value;

  const intake = useIntake(openRolls);
  const list = intake.opened;
  const [choices, choose] = useChoices(intake.source, FIRST_CHOICES);
  const [{ forKnown }, chooseForKnown] = useChoices<{ forKnown: ForKnown }>(intake.source, {
    forKnown: 'Skip',
  });
  const reading = useReading(
    useMemo(() => {
      if (!list || !known) return null;
      const options = { ...choices, decimalMark, unitSystem, longestRoll, currency, known };
      return (progress: Progress) => readStockList(sheetOf(list, choices.sheet), options, progress);
    }, [list, choices, decimalMark, unitSystem, longestRoll, currency, known]),
  );
  const { drafts, barePrice, overlong = NOTHING } = reading.value ?? {};
  const { arrivals, added, counts, knownCount } = useMemo(() => {
    const all = drafts && known ? arrivalsOf(drafts, known, forKnown) : [];
    return {
      arrivals: all,
      added: all.filter(({ fate }) => fate === 'added').map(({ roll }) => roll),
      counts: all
        .filter((arrival) => arrival.fate === 'recounted')
        .map(({ roll, stored }) => ({
          rollId: stored.id,
          length: roll.remainingLength,
          raiseOriginal: true,
          onRecord: stored.remainingLength,
        })),
      knownCount: all.filter(({ isKnown }) => isKnown).length,
    };
  }, [drafts, known, forKnown]);
  const raise = useRaiseLongestRoll(overlong);
  const asksPrice = barePrice !== undefined && added.length > 0;

  return (
    <ImportFrame
      {...{ intake, reading }}
      title="Import rolls"
      noun="roll"
      guide={<Guide />}
      waitsFor={
        openQuestion(reading.value, choices) ??
        (asksPrice && !choices.priceBasis ? 'Say what a price buys first' : undefined)
      }
      items={arrivals}
      count={added.length + counts.length}
      label={labelFor(added.length, counts.length)}
      renderItem={(arrival) => <RollPreview {...arrival} />}
      add={() => takeStockList(added, counts)}
      onAdded={() => navigation.popTo('Cloth')}
    >
      {stock.failed && <ReadFailure live={stock} />}
      {list && (
        <ListQuestions
          {...{ list, choices, choose }}
          reading={reading.value}
          unitLabels={UNIT_LABELS}
          onSheet={(sheet) => choose({ ...FIRST_CHOICES, sheet, priceBasis: undefined })}
        >
          {asksPrice && (
            <Segmented
              label="A price is per"
              hint={`The list only says ${barePrice}.`}
              options={Object.keys(PRICE_BASES) as PriceBasis[]}
              value={choices.priceBasis ?? null}
              onChange={(priceBasis) => choose({ priceBasis })}
            />
          )}
        </ListQuestions>
      )}
      {raise && (
        <Banner
          tone="warning"
          message={`The list has a roll of ${formatStock(overlong, unitSystem)}`}
          action={raise}
        />
      )}
      {knownCount > 0 && (
        <Segmented
          label={`${countOf(knownCount, 'label is', 'labels are')} in the loft already`}
          hint={FOR_KNOWN_HINTS[forKnown]}
          options={FOR_KNOWN}
          value={forKnown}
          onChange={(chosen) => chooseForKnown({ forKnown: chosen })}
        />
      )}
    </ImportFrame>
  );
});
