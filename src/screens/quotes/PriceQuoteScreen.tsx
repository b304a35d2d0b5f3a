import { isEqual } from 'es-toolkit/predicate';
import { observer } from 'mobx-react-lite';
import { Fragment, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { QuoteToPrice } from '../../data/queries/quotes';
import { formatMoney } from '../../domain/cloth';
import { chosenOf, clothName, partName, totalCostOf } from '../../domain/estimates';
import type { Refused } from '../../domain/outcome';
import { QuoteParts } from '../../stores/quotes/parts';
import { isLaid, Pricing } from '../../stores/quotes/pricing';
import { Banner, Button, EmptyState, Fact, More, Screen, Section, Text, Toggle, useUnits } from '../../ui';
import { useLeaveGuard } from '../common/leaving';
import { NotLoaded } from '../common/Loaded';
import { useLive } from '../common/loft';
import { useRunner } from '../common/run';
import { USUAL_WIDTH } from '../makers/cloths';
import { MAKERS } from '../makers/makers';
import { useGo, type ScreenProps } from '../routes';
import { ClothOptions } from './ClothOptions';
import { movePart, optionValuesOf, priceUnitOf, readOption, type ClothValues } from './clothValues';

/** A width is laid out once there is a pause in the typing. */
const PAUSE_MS = 400;

const makerOf = (kind: string) => MAKERS.find((maker) => maker.kind === kind)?.make;

const PriceQuote = observer(function PriceQuote({ quote }: { quote: QuoteToPrice }) {
  const [go, units, { run }] = [useGo(), useUnits(), useRunner()];
  const parts = useMemo(() => new QuoteParts(quote, makerOf, units.system), [quote, units.system]);
  const pricing = useMemo(() => new Pricing(quote, parts), [quote, parts]);
  const [initial] = useState(() =>
    parts.startingCloths(USUAL_WIDTH[units.system], priceUnitOf(units)).map((cloth) => ({
      ...cloth,
      options: cloth.options.map((option) => optionValuesOf(option, units)),
    })),
  );
  const [typed, setValues] = useState<ClothValues[]>(initial);
  const values = parts.withSplitPanels(typed);
  const [refusal, setRefusal] = useState<Pick<Refused, 'message' | 'detail'> | null>(null);
  const [tried, setTried] = useState(false);
  const leave = useLeaveGuard(!isEqual(values, initial));

  const cloths = values.map((cloth) => ({
    ...cloth,
    options: cloth.options.map((option) => readOption(option, units)),
  }));
  const toLay = JSON.stringify(
    cloths.map((cloth) => ({ ...cloth, options: cloth.options.map(({ width }) => width) })),
  );
  const [openedWith] = useState(toLay);
  const layOut = useEffectEvent(() => void pricing.layOut(cloths));
  useEffect(() => {
    const timer = setTimeout(layOut, toLay === openedWith ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [toLay, openedWith, pricing]);
  useEffect(() => pricing.stop, [pricing]);

  const results = pricing.resultsOf(cloths);
  const laid = cloths.flatMap((cloth, index) => {
    const trial = results[index]?.[cloth.chosen];
    return isLaid(trial) ? { ...chosenOf(cloth), length: trial.length } : [];
  });
  const total = laid.length === cloths.length ? totalCostOf(laid) : null;

  function change(next: ClothValues[]) {
    setRefusal(null);
    setValues(next);
  }

  async function save() {
    // A second width that was left empty is simply dropped.
    const isWrong = cloths.some(({ options, chosen }, index) =>
      options.some(
        ({ problems }, at) =>
          problems.price || (problems.width && (at === chosen || values[index]?.options[at]?.width.text)),
      ),
    );
    setTried(isWrong);
    if (isWrong) return;
    const command = pricing.saving(cloths);
    const isWaiting = cloths.some(({ chosen }, index) => !results[index]?.[chosen]);
    if (!command)
      return setRefusal({
        message: isWaiting
          ? 'Still laying it out. Try again in a moment'
          : 'Choose a width that it can be cut from',
      });
    pricing.stop();
    if (await run(command, setRefusal)) leave(() => go.popTo('Project', { id: quote.project.id }));
  }

  const footer = (
    <>
      {refusal && <Banner tone="danger" message={refusal.message} detail={refusal.detail} />}
      {cloths.length > 1 && total !== null && (
        <Fact label="Cloth cost" value={formatMoney(total, units.currencySymbol)} />
      )}
      <Text variant="detail" center>
        {pricing.searching ? 'Looking for a shorter layout…' : 'This reserves no cloth.'}
      </Text>
      <Button label="Save" onPress={save} />
    </>
  );
  const hasParts = values.flatMap(({ parts }) => parts).length > 1;
  return (
    <Screen title="Price the cloth" subtitle={quote.project.name} back footer={footer}>
      {values.map((cloth, index) => {
        const changeCloth = (next: ClothValues) =>
          change(values.map((each) => (each === cloth ? next : each)));
        const read = cloths[index];
        return (
          <Fragment key={index}>
            {values.length > 1 && <Section title={clothName(cloth)} />}
            {read && (
              <ClothOptions
                values={cloth}
                trials={results[index] ?? []}
                onChange={changeCloth}
                {...{ read, tried }}
              />
            )}
            <More
              hint={hasParts ? 'One-way cloth, parts in another cloth' : 'One-way cloth'}
              startOpen={cloth.oneWay}
            >
              <Toggle
                label="One-way cloth"
                hint="No panel is turned end for end"
                value={cloth.oneWay}
                onChange={(oneWay) => changeCloth({ ...cloth, oneWay })}
              />
              {cloth.parts.length > 1 &&
                cloth.parts.map((key) => (
                  <Button
                    key={key}
                    variant="secondary"
                    compact
                    label={`Another cloth for ${partName(key)}`}
                    onPress={() => change(movePart(values, key))}
                  />
                ))}
              {values.slice(0, index).map((other, at) => (
                <Button
                  key={at}
                  variant="secondary"
                  compact
                  label={`Same cloth as ${clothName(other)}`}
                  onPress={() => change(cloth.parts.reduce((moved, key) => movePart(moved, key, at), values))}
                />
              ))}
            </More>
          </Fragment>
        );
      })}
    </Screen>
  );
});

export const PriceQuoteScreen = observer(function PriceQuoteScreen({ route }: ScreenProps<'PriceQuote'>) {
  const live = useLive('quoteToPrice', route.params.id);
  // Saving changes the records, and the form must outlast that in order to leave.
  const [quote, setQuote] = useState(live.value);
  // Only splitting a panel adds an assembly, and the form goes on with its cloths.
  if (live.value && live.value.assemblies.length > (quote?.assemblies.length ?? -1)) setQuote(live.value);
  if (!quote) return <NotLoaded live={live} what="Project" />;
  if (quote.project.isQuote && quote.panels.length) return <PriceQuote quote={quote} />;
  return (
    <Screen title="Price the cloth" subtitle={quote.project.name} back>
      {quote.project.isQuote ? (
        <EmptyState icon="panels" title="No panels yet" message="Make or add its panels first." />
      ) : (
        <EmptyState
          icon="projects"
          title="This is no longer a quote"
          message="Plan its cut on a roll instead."
        />
      )}
    </Screen>
  );
});
