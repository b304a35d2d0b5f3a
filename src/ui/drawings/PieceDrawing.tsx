import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { MarkingOut } from '../../domain/marking';
import { drawPiece } from '../../files/diagram/piece';
import { Text } from '../Text';
import { FittedPicture } from './FittedPicture';

const SIZES = { usual: { letter: 18, figure: 14 }, large: { letter: 24, figure: 16 } };

interface PieceDrawingProps {
  /** For screen readers. */
  name: string;
  marking: MarkingOut;
  maxHeight: number;
  size?: keyof typeof SIZES;
}

/** A piece with its lettered points and the lengths of its sides, as wide as its parent. */
export function PieceDrawing({ name, marking, maxHeight, size = 'usual' }: PieceDrawingProps) {
  const [width, setWidth] = useState(0);
  const drawing = useMemo(
    () => (width ? drawPiece(marking, { width, height: maxHeight }, SIZES[size]) : null),
    [marking, width, maxHeight, size],
  );
  return (
    <View>
      <FittedPicture {...{ name, drawing, maxHeight, setWidth }} />
      <Text variant="caption" fixed center>
        {`Cut line, in ${marking.unit === 'mm' ? 'mm' : 'inches'}${drawing?.isToScale === false ? ' · Not to scale' : ''}`}
      </Text>
    </View>
  );
}
