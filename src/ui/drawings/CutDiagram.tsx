import { memo, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { formatSize, formatStock } from '../../domain/lengths';
import { countOf } from '../../domain/text';
import type { Cut } from '../../files/diagram/cut';
import { LAYERS, type Drawing, type Ink, type Layer, type Lettering } from '../../files/diagram/drawing';
import { drawWhole } from '../../files/diagram/views';
import { useTheme, type ColorName } from '../theme';
import { useUnits } from '../units';

const INKS: Record<Ink, ColorName> = {
  cloth: 'card',
  piece: 'accent',
  line: 'accent',
  quiet: 'secondary',
  text: 'text',
};

/** A wash of the accent stands out from the waste in both schemes, and labels still read on it. */
const PIECE_OPACITY = 0.22;

const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });

export function useLettering(): Lettering {
  const { system } = useUnits();
  return useMemo(() => ({ system, size: 14, smallest: 9 }), [system]);
}

export function useCutName({ pieces, lengthMm, rollWidthMm }: Cut) {
  const { system } = useUnits();
  const cloth = `${formatStock(lengthMm, system, 'nearest')} of cloth ${formatSize(rollWidthMm, system)} wide`;
  return `Cutting diagram: ${countOf(pieces.length, 'piece')} on ${cloth}`;
}

/** All the pieces share one path, so thousands cost little more than a few. */
export const CutPicture = memo(function CutPicture({ drawing }: { drawing: Drawing }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={drawing.width} height={drawing.height}>
      {LAYERS.map(({ name, fill, stroke, width, dashes }: Layer, index) => (
        <Path
          key={index}
          d={drawing.paths[name]}
          fill={fill ? colors[INKS[fill]] : 'none'}
          fillOpacity={fill === 'piece' ? PIECE_OPACITY : 1}
          stroke={colors[INKS[stroke]]}
          strokeWidth={width}
          strokeDasharray={dashes}
          strokeLinejoin="round"
        />
      ))}
      {drawing.words.map(({ text, x, y, size, anchor, turned, ink }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          fontFamily={FONT}
          fontSize={size}
          fontWeight={ink === 'text' ? '600' : '400'}
          textAnchor={anchor}
          fill={colors[INKS[ink]]}
          transform={turned ? `rotate(90 ${x} ${y})` : undefined}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
});

/** The whole of a cut, as wide as its parent. */
export const CutDiagram = memo(function CutDiagram(props: Cut & { maxHeight?: number }) {
  const { rollWidthMm, lengthMm, pieces, maxHeight = 320 } = props;
  const lettering = useLettering();
  const [width, setWidth] = useState(0);
  const drawing = useMemo(
    () =>
      width && lengthMm
        ? drawWhole({ rollWidthMm, lengthMm, pieces }, { width, height: maxHeight }, lettering)
        : null,
    [rollWidthMm, lengthMm, pieces, width, maxHeight, lettering],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={useCutName(props)}
      style={{ height: drawing?.height ?? maxHeight }}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      {drawing && <CutPicture drawing={drawing} />}
    </View>
  );
});
