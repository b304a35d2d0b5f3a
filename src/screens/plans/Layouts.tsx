import { observer } from 'mobx-react-lite';
import { memo, useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { formatNeed, formatStock } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { PlanDiagram } from '../../stores/plans/diagram';
import type { Part } from '../../stores/plans/planning';
import { Banner, Inline, SPACE, Text, useTheme, useUnits } from '../../ui';
import { CutDiagram } from '../../ui/drawings/CutDiagram';
import { CutViewer } from '../../ui/drawings/CutViewer';
import { Fit, type FitProps } from './Fit';
import { PieceList } from './PieceList';
import { PlanFigures, useDiagramHeight } from './PlanFigures';

/** The roll field and the progress bar, which a saved plan's screen does not have. */
const SEARCH_CONTROLS = 110;
/** Among several rolls, one with no more pieces than this gets a small picture that does not zoom. */
const FEW = 6;
const SMALL_HEIGHT = 130;

const OneOfSeveral = memo(function OneOfSeveral({ part, height }: { part: Part; height: number }) {
  const { system } = useUnits();
  const { roll, isNew, panels, length, diagram } = part;
  const byCode = useMemo(() => diagram.pieces.map((piece) => ({ ...piece, number: undefined })), [diagram]);
  return (
    <>
      <Inline spread style={{ marginTop: SPACE.sm }}>
        <Text variant="strong">{isNew ? `${countOf(panels.length, 'panel')} left over` : roll.label}</Text>
        {!isNew && <Text>{`${formatNeed(length, system)} of ${formatStock(roll.room, system)}`}</Text>}
      </Inline>
      {panels.length <= FEW ? (
        <CutDiagram {...diagram} pieces={byCode} maxHeight={SMALL_HEIGHT} />
      ) : (
        <Whole diagram={diagram} height={Math.max(180, height * 0.6)} />
      )}
    </>
  );
});

const Whole = ({ diagram, height }: { diagram: PlanDiagram; height: number }) => (
  <>
    <CutViewer cut={diagram} height={height} />
    <PieceList diagram={diagram} onlyKey />
  </>
);

/** The best layout so far, on each of its rolls. */
export const Layouts = observer(function Layouts(props: FitProps) {
  const { parts, ready, failed, search } = props.planning;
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
      {parts.map((part) =>
        parts.length > 1 ? (
          <OneOfSeveral key={part.isNew ? 'new' : part.roll.id} part={part} height={height} />
        ) : (
          <Whole key={part.roll.id} diagram={part.diagram} height={height} />
        ),
      )}
    </View>
  );
});
