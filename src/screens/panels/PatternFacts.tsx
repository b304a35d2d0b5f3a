import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';
import type { PanelCut } from '../../domain/assemblies';
import { mm } from '../../domain/lengths';
import { describeMarks, finishesOf } from '../../domain/patternWords';
import { patternOf } from '../../domain/plans/cutLine';
import { finishedLineOf } from '../../domain/shape';
import { signedAreaOf } from '../../geometry';
import { lengthAlong } from '../../geometry/vectors';
import { Fact, Text, useUnits } from '../../ui';
import { AssemblyPicture } from '../../ui/drawings/AssemblyPicture';

const MOST_HEIGHT = 240;

function pictureOf(panel: PanelCut) {
  const pattern = patternOf(panel);
  const { edges, marks, cutLine } = pattern;
  const [dots, lines] = partition(marks, ({ points }) => points.length === 1);
  const isAnticlockwise = signedAreaOf(finishedLineOf(pattern)) > 0;
  const dimensions = edges.flatMap(({ name, points }) => {
    const [from, to] = isAnticlockwise ? [points[0], points.at(-1)] : [points.at(-1), points[0]];
    return from && to ? { from, to, name, length: mm(lengthAlong(points)) } : [];
  });
  const guides = [...edges.filter(({ allowanceMm }) => allowanceMm), ...lines].map(({ points }) => points);
  return {
    pattern,
    drawing: { guides, labels: [], dimensions },
    pieces: [{ label: '', outline: cutLine }],
    dots: dots.flatMap(({ points }) => points),
  };
}

/** A shaped panel's cut line, with its finished line, its allowances and its marks. */
export function PatternFacts({ panel }: { panel: PanelCut }) {
  const { system } = useUnits();
  const { pattern, ...picture } = useMemo(() => pictureOf(panel), [panel]);
  const hasOwnEdges = panel.shape?.kind === 'pattern';
  return (
    <>
      <AssemblyPicture name="The panel’s pattern" {...picture} height={MOST_HEIGHT} shrinks inInches />
      {picture.drawing.guides.length > 0 && (
        <Text variant="detail">
          {`Cut on the solid line.${hasOwnEdges ? ' Lengths are along the finished line.' : ''}`}
        </Text>
      )}
      {hasOwnEdges &&
        finishesOf(pattern, system).map(({ finish, edges }) => (
          <Fact key={finish} label={finish} value={edges} />
        ))}
      {pattern.marks.length > 0 && <Fact label="Marks" value={describeMarks(pattern.marks)} />}
    </>
  );
}
