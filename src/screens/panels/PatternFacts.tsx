import { memo, useMemo, useState } from 'react';
import { isSameCut, type PanelCut } from '../../domain/assemblies';
import { markingOut } from '../../domain/marking';
import { describeMarks, finishesOf } from '../../domain/patternWords';
import { patternOf } from '../../domain/plans/cutLine';
import { isDrawn } from '../../domain/shape';
import { Button, Fact, Sheet, Text, useUnits } from '../../ui';
import { PieceDrawing } from '../../ui/drawings/PieceDrawing';
import { MarkingFigures } from '../plans/MarkingFigures';
import { StayAwake } from '../plans/StayAwake';

/** A panel's dimensioned drawing, with its allowances and marks, and the figures to mark it out from. */
function Drawn({ panel }: { panel: PanelCut }) {
  const { system } = useUnits();
  const [markingNow, setMarkingNow] = useState(false);
  const pattern = useMemo(() => patternOf(panel), [panel]);
  const marking = useMemo(() => markingOut(pattern, system), [pattern, system]);
  const drawing = (
    <PieceDrawing name="The panel’s pattern" marking={marking} maxHeight={panel.shape ? 220 : 150} />
  );
  return (
    <>
      {drawing}
      {isDrawn(panel.shape) && marking.lines.length > 0 && (
        <Text variant="detail">Cut on the solid line. Dashes are for sewing.</Text>
      )}
      <Button variant="quiet" compact label="Figures for marking out" onPress={() => setMarkingNow(true)} />
      {panel.shape?.kind === 'pattern' &&
        finishesOf(pattern, system).map(({ finish, edges }) => (
          <Fact key={finish} label={finish} value={edges} />
        ))}
      {pattern.marks.length > 0 && <Fact label="Marks" value={describeMarks(pattern.marks)} />}
      {markingNow && (
        <Sheet title="Marking out" onClose={() => setMarkingNow(false)}>
          <StayAwake />
          {drawing}
          <MarkingFigures marking={marking} />
        </Sheet>
      )}
    </>
  );
}

/** Cutting, sewing or renaming a panel leaves its drawing as it is. */
export const PatternFacts = memo(Drawn, (before, now) => isSameCut(before.panel, now.panel));
