import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { workFor } from '../../domain/marking/work';
import { describeRotation } from '../../domain/plans/cut';
import type { Outline } from '../../geometry';
import type { PlanCut, PlanPiece } from '../../stores/plans/diagram';
import { Columns, SPACE, Text, useUnits } from '../../ui';
import { CutPlace } from '../../ui/drawings/CutPlace';
import { PieceDrawing } from '../../ui/drawings/PieceDrawing';
import { CutsInOrder, MarkingFigures } from './MarkingFigures';

/** From this width, the figures stand beside the drawings, which then have more height. */
const WIDE = 760;
const COLUMN = { gap: SPACE.sm };

/** Where a piece lies, its drawing and its figures. */
export function PieceAtTable({ cut, piece }: { cut: PlanCut; piece: PlanPiece }) {
  const { system } = useUnits();
  const isWide = useWindowDimensions().width >= WIDE;
  const { cuts, marking } = useMemo(() => workFor(piece, cut, system), [piece, cut, system]);
  const inHand = useMemo(() => {
    const { along, across } = marking.datum;
    const square: Outline = [
      [along, 0],
      [along, cut.rollWidthMm],
    ];
    return { piece, lines: across === undefined ? [square] : cuts.map(({ from, to }) => [from, to]) };
  }, [piece, cuts, marking, cut]);
  const rotation = describeRotation(piece);
  const isBlank = cut.straightCuts && !piece.panel.shape;

  return (
    <Columns least={(WIDE - 3 * SPACE.lg) / 2}>
      <View style={COLUMN}>
        <CutPlace
          name={`Where piece ${piece.number} lies`}
          cut={cut}
          inHand={inHand}
          maxHeight={isWide ? 220 : 116}
        />
        {cut.straightCuts && <CutsInOrder cuts={cuts} />}
        <PieceDrawing
          name={`Piece ${piece.number}`}
          marking={marking}
          maxHeight={isWide ? 340 : 190}
          size="large"
        />
        {rotation && (
          <Text variant="caption" center>
            {rotation}
          </Text>
        )}
      </View>
      <View style={COLUMN}>
        <MarkingFigures marking={marking} onlyChecks={isBlank} />
      </View>
    </Columns>
  );
}
