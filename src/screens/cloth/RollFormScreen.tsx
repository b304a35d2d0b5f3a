import { observer } from 'mobx-react-lite';
import type { Roll } from '../../data/schema';
import { toSailmakerOz, weightIn } from '../../domain/cloth';
import { formatStock, isUntouched, lengthEntry, type LengthEntry } from '../../domain/lengths';
import { MATERIALS, PRICE_UNITS, WEIGHT_UNITS, type RollDraft } from '../../domain/records';
import { rollProblems, usedProblem } from '../../domain/validation';
import type { Attempt } from '../../stores/loft';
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
import { useRaiseLongestRoll } from './longerRolls';

const LABELS = {
  label: 'Label',
  material: 'Material',
  color: 'Color',
  weightOz: 'Weight',
  weightUnit: 'Weight unit',
  widthMm: 'Width',
  originalLengthMm: 'Original length',
  remainingLengthMm: 'Remaining length',
  dyeLot: 'Dye lot',
  shelf: 'Shelf',
  priceCents: 'Price',
  priceUnit: 'Price is for',
  oneWay: 'One-way cloth',
};

const FOLDED = ['dyeLot', 'shelf', 'priceCents'] as const;
const PER = PRICE_UNITS.map((value) => ({ value, label: value === 'yd' ? 'A yard' : 'A metre' }));

const RollForm = observer(function RollForm({ roll }: { roll?: Roll }) {
  const loft = useLoft();
  const go = useGo();
  const { run } = useRunner();
  const { system, unitFor, currencySymbol } = useUnits();
  const stock = (mm: number | null = null) => lengthEntry(mm, unitFor('stock'));
  const usedMm = roll ? roll.originalLengthMm - roll.remainingLengthMm : 0;
  const weightText = roll?.weightOz ? String(weightIn(roll.weightOz, roll.weightUnit)) : '';
  /** Until it is typed in, the remaining length follows the original length. */
  const follows = (remaining: LengthEntry) => isUntouched(remaining) || !remaining.text.trim();

  const form = useForm({
    labels: LABELS,
    initial: {
      label: roll?.label ?? '',
      material: roll?.material ?? 'Dacron',
      color: roll?.color ?? '',
      weightOz: weightText,
      weightUnit: roll?.weightUnit ?? (system === 'metric' ? 'g/m²' : 'sm oz'),
      widthMm: lengthEntry(roll?.widthMm ?? null, unitFor('size')),
      originalLengthMm: stock(roll?.originalLengthMm),
      remainingLengthMm: stock(roll?.remainingLengthMm),
      dyeLot: roll?.dyeLot ?? '',
      shelf: roll?.shelf ?? '',
      priceCents: roll?.priceCents == null ? '' : (roll.priceCents / 100).toFixed(2),
      priceUnit: roll?.priceUnit ?? (system === 'metric' ? 'm' : 'yd'),
      oneWay: roll?.oneWay ?? false,
    },
    read(reader, values) {
      const weight = reader.optionalAmount('weightOz');
      const price = reader.optionalAmount('priceCents');
      const sameWeight = values.weightOz === weightText && values.weightUnit === roll?.weightUnit;
      const originalLengthMm = reader.length('originalLengthMm');
      const following = follows(values.remainingLengthMm);
      const draft: RollDraft = {
        ...values,
        weightOz: sameWeight ? roll.weightOz : weight && toSailmakerOz(weight, values.weightUnit),
        priceCents: price === null ? null : Math.round(100 * price),
        widthMm: reader.length('widthMm'),
        originalLengthMm,
        remainingLengthMm: following
          ? Math.max(0, originalLengthMm - usedMm)
          : reader.length('remainingLengthMm'),
      };
      if (Number.isNaN(weight)) draft.weightOz = null;
      const longestRollMm = Math.max(loft.settings.longestRollMm, roll?.originalLengthMm ?? 0);
      reader.check(rollProblems(draft, { unitSystem: system, longestRollMm }));
      if (following) reader.check({ originalLengthMm: usedProblem(originalLengthMm, usedMm, system) });
      return draft;
    },
    save({ originalLengthMm, remainingLengthMm, ...rest }, values): Attempt<unknown> {
      if (!roll) return loft.attempt('addRolls', [{ ...rest, originalLengthMm, remainingLengthMm }]);
      return loft.attempt('updateRoll', roll.id, {
        ...rest,
        ...(!isUntouched(values.originalLengthMm) && { originalLengthMm }),
        ...(!follows(values.remainingLengthMm) && { remainingLengthMm }),
      });
    },
  });
  const { values, draft, problems } = form;
  const raiseLongestRoll = useRaiseLongestRoll(draft.originalLengthMm);

  function setOriginal(entry: LengthEntry) {
    form.set('originalLengthMm', entry);
    if (!roll || !follows(values.remainingLengthMm)) return;
    const { draft: next, problems: wrong } = form.read({ ...values, originalLengthMm: entry });
    if (!wrong.originalLengthMm) form.set('remainingLengthMm', stock(next.remainingLengthMm));
  }

  const raiseOriginal = draft.remainingLengthMm > draft.originalLengthMm && {
    label: `Raise original length to ${formatStock(draft.remainingLengthMm, system)}`,
    onPress: () => form.set('originalLengthMm', values.remainingLengthMm),
  };
  const whole = !roll && !problems.originalLengthMm ? formatStock(draft.originalLengthMm, system) : undefined;

  return (
    <FormScreen
      title={roll ? 'Edit roll' : 'New roll'}
      form={form}
      onSaved={() => go.goBack()}
      remove={
        roll && {
          label: 'Delete roll',
          run: async () => (await run('deleteRoll', roll.id)) && (() => go.popToTop()),
        }
      }
    >
      <TextField {...form.field('label')} autoFocus={!roll} placeholder="Dacron 54 white" />
      <ChoiceChips {...form.field('material')} options={MATERIALS} />
      <LengthField {...form.field('widthMm')} kind="size" />
      <LengthField
        {...form.field('originalLengthMm')}
        kind="stock"
        onChange={setOriginal}
        fix={raiseLongestRoll}
      />
      <LengthField
        {...form.field('remainingLengthMm')}
        kind="stock"
        placeholder={whole && `All ${whole}`}
        hint={roll ? undefined : 'Only if it is part-used'}
        fix={raiseOriginal || undefined}
      />
      <BelowTheFold>
        <Columns>
          <TextField {...form.field('color')} />
          <NumberField {...form.field('weightOz')} unit={values.weightUnit} />
        </Columns>
        <Segmented
          {...form.field('weightUnit')}
          hideLabel
          options={WEIGHT_UNITS}
          hint={values.weightUnit === 'sm oz' ? "Sailmaker's ounces, per 28½ × 36 in" : undefined}
        />
        <More hint="Dye lot, shelf, price, one-way cloth" forceOpen={FOLDED.some(form.errorOf)}>
          <Columns>
            <TextField {...form.field('dyeLot')} autoCorrect={false} />
            <TextField {...form.field('shelf')} autoCorrect={false} />
          </Columns>
          <NumberField {...form.field('priceCents')} unit={`${currencySymbol.trim()}/${values.priceUnit}`} />
          <Segmented {...form.field('priceUnit')} hideLabel options={PER} />
          <Toggle
            {...form.field('oneWay')}
            hint="A print or nap: the planner never turns a panel end for end"
          />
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
