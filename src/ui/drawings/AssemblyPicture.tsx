import { useMemo, useState } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import type { PanelStatus } from '../../domain/records';
import type { Point } from '../../geometry';
import type { AssemblyDrawing } from '../../patterns/assembly';
import { memoControl } from '../memoControl';
import { SIZE, useTheme, type ColorName } from '../theme';
import { useUnits } from '../units';
import { layOut, pathOf, TYPE_SIZE, type DrawnPiece } from './assemblyLayout';

const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });

const INKS: Record<PanelStatus, ColorName> = { Marked: 'secondary', Cut: 'accent', Sewn: 'success' };
/** A panel is plain cloth until it is cut. */
const FILLS: Record<PanelStatus, ColorName> = { ...INKS, Marked: 'card' };
const WASH: Record<PanelStatus, number> = { Marked: 0.85, Cut: 0.24, Sewn: 0.3 };

const ring = (x: number, y: number, r = 5) =>
  `M${x} ${y - r}a${r} ${r} 0 0 0 0 ${2 * r}a${r} ${r} 0 0 0 0 ${-2 * r}z`;

/** The same shapes as a status chip: an empty ring, a half-filled ring, then a tick. */
const MARKS: Record<PanelStatus, (x: number, y: number) => string> = {
  Marked: ring,
  Cut: (x, y) => `${ring(x, y)}v10m-1.5 -9v8m-1.5 -7v6`,
  Sewn: (x, y) => `M${x - 5} ${y}l3.5 4l6.5 -8`,
};

const NO_PIECES: DrawnPiece[] = [];

interface AssemblyPictureProps {
  /** For screen readers. */
  name: string;
  drawing: AssemblyDrawing;
  pieces?: readonly DrawnPiece[];
  /** Places to spot, such as notches. */
  dots?: readonly Point[];
  height: number;
  /** Takes only as much of `height` as the drawing needs. */
  shrinks?: boolean;
  /** Gives imperial lengths in inches alone, rather than in feet and inches. */
  inInches?: boolean;
  faded?: boolean;
  /** A line to pick out, such as the edge that is being changed. */
  bold?: readonly Point[];
  /** Given where the finger was in the drawing, and how far from there it might have been aimed. */
  onTap?: (point: Point, reachMm: number) => void;
}

/** An assembly as it is seen when sewn, as wide as its parent. */
export const AssemblyPicture = memoControl(function AssemblyPicture(props: AssemblyPictureProps) {
  const {
    name,
    drawing,
    pieces = NO_PIECES,
    dots = [],
    height,
    shrinks,
    inInches,
    faded,
    bold,
    onTap,
  } = props;
  const { colors } = useTheme();
  const { system } = useUnits();
  const [width, setWidth] = useState(0);
  const laid = useMemo(
    () => (width ? layOut(drawing, pieces, { width, height, shrinks, inInches }, system) : null),
    [drawing, pieces, width, height, shrinks, inInches, system],
  );

  function tap(event: GestureResponderEvent) {
    // A browser would follow the touch with a click, on whatever the tap has just opened.
    event.preventDefault();
    const { locationX, locationY } = event.nativeEvent;
    if (laid) onTap?.(laid.fromFrame([locationX, locationY]), SIZE.target / 2 / laid.scale);
  }

  const lines = (all: readonly (readonly Point[])[]) => all.map((line) => pathOf(line)).join('');
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={{ height: laid?.height ?? height, opacity: faded ? 0.35 : 1 }}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
      onStartShouldSetResponder={() => !!onTap}
      onResponderRelease={tap}
    >
      {laid && laid.scale < Infinity && (
        <View style={{ pointerEvents: 'none' }}>
          <Svg aria-hidden width={width} height={laid.height} fill="none">
            {laid.pieces.map(({ outline, status }, index) => (
              <Path
                key={index}
                d={pathOf(outline, true)}
                fill={colors[status ? FILLS[status] : 'accent']}
                fillOpacity={status ? WASH[status] : 0.12}
                stroke={colors[status ? INKS[status] : 'accent']}
                strokeWidth={1.25}
                strokeLinejoin="round"
              />
            ))}
            <Path
              d={lines(drawing.guides.map((guide) => guide.map(laid.toFrame)))}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray={pieces.length ? '6 3' : undefined}
              strokeLinejoin="round"
            />
            <Path d={dots.map((dot) => ring(...laid.toFrame(dot), 2.5)).join('')} fill={colors.text} />
            <Path d={lines(laid.dimensionLines)} stroke={colors.edge} />
            {bold && (
              <Path
                d={pathOf(bold.map(laid.toFrame))}
                stroke={colors.accent}
                strokeWidth={5}
                strokeLinecap="round"
              />
            )}
            {laid.pieces.map(
              ({ status, markAt }, index) =>
                status &&
                markAt && (
                  <Path
                    key={index}
                    d={MARKS[status](...markAt)}
                    stroke={colors[INKS[status]]}
                    strokeWidth={2}
                  />
                ),
            )}
            {laid.words.map(({ text, at: [x, y], degrees, strong }, index) => (
              <SvgText
                key={index}
                x={x}
                y={y + 0.35 * TYPE_SIZE}
                fontFamily={FONT}
                fontSize={TYPE_SIZE}
                fontWeight={strong ? '600' : '400'}
                textAnchor="middle"
                fill={strong ? colors.text : colors.secondary}
                transform={degrees ? `rotate(${degrees} ${x} ${y})` : undefined}
              >
                {text}
              </SvgText>
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
});
