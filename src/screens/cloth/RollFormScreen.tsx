import { observer } from 'mobx-react-lite';
import type { Roll } from '../../data/schema';
import { priceIn, toSailmakerOz, weightText } from '../../domain/cloth';
import { excess, formatStock, isUntouched, longer, NOTHING, type LengthEntry } from '../../domain/lengths';
import {
  MATERIALS,
  PRICE_UNITS,
  WEIGHT_UNITS,
  type PriceUnit,
  type RollDraft,
  type WeightUnit,
} from '../../domain/records';
import { usedOf } from '../../domain/stock';
import { rollProblems, usedProblem } from '../../domain/validation';
import { commands, type Command } from '../../stores/commands';
import {
  BelowTheFold,
  ChoiceChips,
  Columns,
  LengthField,
  More,
  NumberField,
  Segmented,
  TextField,
  Toggle,
  useUnits,
} from '../../ui';
import { useForm } from '../common/form';
import { FormScreen } from '../common/FormFrames';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft } from '../common/loft';
import { useRunner } from '../common/run';
import { useGo, type ScreenProps } from '../routes';
import { ColorField } from './ColorField';
import { useRaiseLongestRoll } from './longerRolls';

const LABELS = {
  label: 'Label',
  material: 'Material',
  color: 'Color',
  weightOz: 'Weight',
  weightUnit: 'Weight unit',
  width: 'Width',
  originalLength: 'Original length',
  remainingLength: 'Remaining length',
  dyeLot: 'Dye lot',
  shelf: 'Shelf',
  priceCents: 'Price',
  priceUnit: 'Price is for',
  oneWay: 'One-way cloth',
  product: 'Product name',
  notes: 'Notes',
};

const FOLDED = ['product', 'dyeLot', 'shelf', 'priceCents', 'notes'] as const;
const PER = PRICE_UNITS.map((value) => ({ value, label: value === 'yd' ? 'A yard' : 'A metre' }));

const RollForm = observer(function RollForm({ roll }: { roll?: Roll }) {
  const loft = useLoft();
  const go = useGo();
  const { run } = useRunner();
  const { system, entryFor, currencySymbol } = useUnits();
  const used = roll ? usedOf(roll) : NOTHING;
  const storedWeight = (unit: WeightUnit) => (roll?.weightOz ? weightText(roll.weightOz, unit) : '');
  const storedPrice = (unit: PriceUnit) =>
    roll?.priceCents == null ? '' : (priceIn(roll.priceCents, roll.priceUnit, unit) / 100).toFixed(2);
  /** Until it is typed in, the remaining length follows the original length. */
  const follows = (remaining: LengthEntry) => isUntouched(remaining) || !remaining.text.trim();

  const form = useForm({
    labels: LABELS,
    initial: {
      label: roll?.label ?? '',
      material: roll?.material ?? 'Dacron',
      color: roll?.color ?? '',
      weightOz: roll ? storedWeight(roll.weightUnit) : '',
      weightUnit: roll?.weightUnit ?? (system === 'metric' ? 'g/m²' : 'sm oz'),
      width: entryFor('size', roll?.width),
      originalLength: entryFor('stock', roll?.originalLength),
      remainingLength: entryFor('stock', roll?.remainingLength),
      dyeLot: roll?.dyeLot ?? '',
      shelf: roll?.shelf ?? '',
      priceCents: roll ? storedPrice(roll.priceUnit) : '',
      priceUnit: roll?.priceUnit ?? (system === 'metric' ? 'm' : 'yd'),
      oneWay: roll?.oneWay ?? false,
      product: roll?.product ?? '',
      notes: roll?.notes ?? '',
    },
    read(reader, values) {
      const weight = reader.optionalAmount('weightOz');
      const price = reader.optionalAmount('priceCents');
      const sameWeight = roll && values.weightOz === storedWeight(values.weightUnit);
      const originalLength = reader.length('originalLength');
      const following = follows(values.remainingLength);
      const draft: RollDraft = {
        ...values,
        weightOz: sameWeight ? roll.weightOz : weight && toSailmakerOz(weight, values.weightUnit),
        priceCents: price === null ? null : Math.round(100 * price),
        width: reader.length('width'),
        originalLength,
        remainingLength: following ? excess(originalLength, used) : reader.length('remainingLength'),
      };
      if (Number.isNaN(weight)) draft.weightOz = null;
      const longestRoll = longer(loft.settings.longestRoll, roll?.originalLength ?? NOTHING);
      reader.check(rollProblems(draft, { unitSystem: system, longestRoll }));
      if (following) reader.check({ originalLength: usedProblem(originalLength, used, system) });
      return draft;
    },
    save({ originalLength, remainingLength, ...rest }, values): Command<unknown> {
      if (!roll) return commands.addRolls([{ ...rest, originalLength, remainingLength }], 'form');
      return commands.updateRoll(roll.id, {
        ...rest,
        ...(!isUntouched(values.originalLength) && { originalLength }),
        ...(!follows(values.remainingLength) && { remainingLength }),
      });
    },
  });
  const { values, draft, problems } = form;
  const raiseLongestRoll = useRaiseLongestRoll(draft.originalLength);

  function setOriginal(entry: LengthEntry) {
    form.set('originalLength', entry);
    if (!roll || !follows(values.remainingLength)) return;
    const { draft: next, problems: wrong } = form.read({ ...values, originalLength: entry });
    if (!wrong.originalLength) form.set('remainingLength', entryFor('stock', next.remainingLength));
  }

  // As with a length, a stored figure is converted to the new unit, and a typed one stays as typed.
  function setWeightUnit(unit: WeightUnit) {
    if (values.weightOz === storedWeight(values.weightUnit)) form.set('weightOz', storedWeight(unit));
    form.set('weightUnit', unit);
  }

  function setPriceUnit(unit: PriceUnit) {
    if (values.priceCents === storedPrice(values.priceUnit)) form.set('priceCents', storedPrice(unit));
    form.set('priceUnit', unit);
  }

  const raiseOriginal = draft.remainingLength > draft.originalLength && {
    label: `Raise original length to ${formatStock(draft.remainingLength, system)}`,
    onPress: () => form.set('originalLength', values.remainingLength),
  };
  const whole = !roll && !problems.originalLength ? formatStock(draft.originalLength, system) : undefined;

  return (
    <FormScreen
      title={roll ? 'Edit roll' : 'New roll'}
      form={form}
      onSaved={() => {
        if (!roll) loft.rolls.clearFilter();
        go.goBack();
      }}
      remove={
        roll && {
          label: 'Delete roll',
          run: async () => (await run(commands.deleteRoll(roll.id))) && (() => go.popToTop()),
        }
      }
    >
      <TextField {...form.field('label')} autoFocus={!roll} placeholder="Dacron 54 white" />
      <ChoiceChips {...form.field('material')} options={MATERIALS} />
      <LengthField {...form.field('width')} kind="size" />
      <LengthField
        {...form.field('originalLength')}
        kind="stock"
        onChange={setOriginal}
        fix={raiseLongestRoll}
      />
      <LengthField
        {...form.field('remainingLength')}
        kind="stock"
        placeholder={whole && `All ${whole}`}
        hint={roll ? undefined : 'Only if it is part-used'}
        fix={raiseOriginal || undefined}
      />
      <BelowTheFold>
        <Columns>
          <ColorField {...form.field('color')} />
          <NumberField {...form.field('weightOz')} unit={values.weightUnit} />
        </Columns>
        <Segmented
          {...form.field('weightUnit')}
          hideLabel
          options={WEIGHT_UNITS}
          onChange={setWeightUnit}
          hint={values.weightUnit === 'sm oz' ? "Sailmaker's ounces, per 28½ × 36 in" : undefined}
        />
        <More hint="Product name, dye lot, shelf, price, notes" forceOpen={FOLDED.some(form.errorOf)}>
          <TextField {...form.field('product')} hint="What you order it by, such as Stamoid Top" />
          <Columns>
            <TextField {...form.field('dyeLot')} autoCorrect={false} />
            <TextField {...form.field('shelf')} autoCorrect={false} />
          </Columns>
          <NumberField {...form.field('priceCents')} unit={`${currencySymbol.trim()}/${values.priceUnit}`} />
          <Segmented {...form.field('priceUnit')} hideLabel options={PER} onChange={setPriceUnit} />
          <Toggle
            {...form.field('oneWay')}
            hint="A print or nap: the planner never turns a panel end for end"
          />
          <TextField {...form.field('notes')} multiline />
        </More>
      </BelowTheFold>
    </FormScreen>
  );
});

export const NewRollScreen = () => <RollForm />;

export const EditRollScreen = observer(function EditRollScreen({ route }: ScreenProps<'EditRoll'>) {
  const live = useLive('rollDetail', route.params.id);
  return live.value ? <RollForm roll={live.value} /> : <NotLoaded live={live} what="Roll" />;
});
