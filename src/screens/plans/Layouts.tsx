import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { RollToPlan } from '../../data/queries/plans';
import { formatNeed, formatStock, excess } from '../../domain/lengths';
import { lotsMixedBy, MIXED_LOTS } from '../../domain/plans/lots';
import { lengthToOrder } from '../../domain/plans/split';
import { countOf } from '../../domain/text';
import type { Planning } from '../../stores/plans/planning';
import { Banner, Fact, useTheme, useUnits } from '../../ui';
import { CutViewer } from '../../ui/drawings/CutViewer';
import { PieceList } from './PieceList';
import { PlanFigures, useDiagramHeight } from './PlanFigures';

/** The roll field and the progress bar, which a saved plan's screen does not have. */
const SEARCH_CONTROLS = 110;

interface LayoutsProps {
  planning: Planning;
  /** The other rolls of this cloth. */
  spare: readonly RollToPlan[];
  split: boolean;
  onSplit: (split: boolean) => void;
}

const Fit = observer(function Fit({ planning, spare, split, onSplit }: LayoutsProps) {
  const { system } = useUnits();
  const { parts, searching, ready } = planning;
  const last = parts.at(-1);
  if (!last || !ready) return null;
  const short = excess(last.length, last.roll.room);
  const lots = lotsMixedBy(parts);
  const oneRoll = split ? { label: 'Use one roll', onPress: () => onSplit(false) } : undefined;
  const offer = spare.length ? { label: 'Split over rolls', onPress: () => onSplit(true) } : undefined;
  const isOffcut = parts.every(({ roll }) => roll.isOffcut);
  const why = split
    ? 'The other rolls of this cloth cannot take the rest.'
    : `${last.roll.label} has ${formatStock(last.roll.room, system)} free, ${formatNeed(short, system)} too little. ${isOffcut ? 'Choose another roll.' : 'The order holds whole panels.'}`;
  const order = isOffcut
    ? ' on this offcut'
    : `: order ${formatNeed(lengthToOrder(last.diagram, last.roll.room), system)} more`;
  return (
    <>
      {short > 0 && (
        <Banner
          tone="warning"
          message={`Does not fit${searching ? ' yet' : ''}${order}`}
          detail={why}
          action={oneRoll ?? offer}
        />
      )}
      {!short && split && <Banner message={`Fits on ${countOf(parts.length, 'roll')}`} action={oneRoll} />}
      {lots.map((sentence) => (
        <Banner key={sentence} tone="warning" message={MIXED_LOTS} detail={sentence} />
      ))}
    </>
  );
});

/** The best layout so far, on each of its rolls. */
export const Layouts = observer(function Layouts(props: LayoutsProps) {
  const { parts, ready, failed, search } = props.planning;
  const { system } = useUnits();
  const { colors } = useTheme();
  const height = useDiagramHeight(SEARCH_CONTROLS);
  if (failed)
    return (
      <Banner
        tone="danger"
        message="Couldn't lay these panels out"
        detail="Nothing has been changed."
        action={{ label: 'Try again', onPress: () => void search() }}
      />
    );
  if (!parts.length)
    return (
      <ActivityIndicator aria-label="Laying out" size="large" color={colors.accent} style={{ height }} />
    );

  return (
    <View aria-busy={!ready} style={{ gap: 8, opacity: ready ? 1 : 0.4 }}>
      <PlanFigures diagrams={parts.map((part) => part.diagram)} />
      <Fit {...props} />
      {parts.map(({ roll, panels, length, diagram }) => (
        <Fragment key={roll.id}>
          {parts.length > 1 && (
            <Fact
              label={`${countOf(panels.length, 'panel')} on ${roll.label}`}
              value={formatNeed(length, system)}
              detail={`${formatStock(roll.room, system)} free`}
            />
          )}
          <CutViewer cut={diagram} height={parts.length > 1 ? Math.max(180, height * 0.6) : height} />
          <PieceList diagram={diagram} />
        </Fragment>
      ))}
    </View>
  );
});
