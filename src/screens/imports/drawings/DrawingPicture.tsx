import { useMemo, useState } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { countOf } from '../../../domain/text';
import type { Figure, Panels, Selection } from '../../../files/designs';
import { centroidOf, distance, type Point } from '../../../geometry';
import { isInside } from '../../../geometry/nearness';
import { makeStyles, memoControl, RADIUS, SIZE, SPACE, useTheme } from '../../../ui';
import { figureAt, shapeOf, type Picture } from './picture';

const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });
const TYPE_SIZE = 14;
const MOST_HEIGHT = 280;
const LEAST_HEIGHT = 96;
/** A finger that moves further than this, in points, is scrolling. */
const SLOP = 10;

/** An outline's state shows in its line and its fill, as well as in its colour. */
const LOOKS = {
  out: { ink: 'secondary', wash: 0, width: 1.25, dashes: [4, 4] },
  asked: { ink: 'warning', wash: 0.08, width: 3, dashes: [9, 6] },
  panel: { ink: 'accent', wash: 0.2, width: 2, dashes: [] },
  faulty: { ink: 'danger', wash: 0.2, width: 3, dashes: [2, 5] },
} as const;

type Look = keyof typeof LOOKS;

export interface OutlinesProps {
  selection: Selection;
  /** Undefined until they have been worked out. */
  panels: Panels | undefined;
  onToggle: (figure: Figure) => void;
}

/** The whole of the files, in which a tap includes an outline or leaves it out. */
export const DrawingPicture = memoControl(function DrawingPicture(
  props: OutlinesProps & { picture: Picture },
) {
  const { picture, selection, panels, onToggle } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [pressedAt, setPressedAt] = useState<Point>([0, 0]);
  const scale = Math.min(
    (width - 2 * SPACE.md) / picture.width,
    (MOST_HEIGHT - 2 * SPACE.md) / picture.height,
  );
  const height = Math.max(LEAST_HEIGHT, width && picture.height * scale + 2 * SPACE.md);
  const [left, top] = [(width - picture.width * scale) / 2, (height - picture.height * scale) / 2];

  const paths = useMemo(() => {
    const taken = new Set(selection.panels);
    const asked = new Set(selection.questions.flatMap(({ figures, isOpen }) => (isOpen ? figures : [])));
    const joined: Record<Look, string> = { out: '', asked: '', panel: '', faulty: '' };
    for (const figure of selection.candidates) {
      const look = panels?.faults.has(figure)
        ? 'faulty'
        : taken.has(figure)
          ? 'panel'
          : asked.has(figure)
            ? 'asked'
            : 'out';
      joined[look] += shapeOf(picture, figure).path;
    }
    return Object.entries(joined) as [Look, string][];
  }, [picture, selection, panels]);

  const labels = selection.panels.flatMap((figure) => {
    const code = panels?.codes.get(figure);
    const { outline, bounds } = shapeOf(picture, figure);
    const fits = code && (bounds.maxY - bounds.minY) * scale > 1.3 * TYPE_SIZE;
    if (!fits) return [];
    const [x, y] = centroidOf(outline);
    const half = (0.33 * TYPE_SIZE * code.length) / scale;
    return [-half, half].every((by) => isInside([x + by, y], outline)) ? { code, x, y } : [];
  });

  function release(event: GestureResponderEvent) {
    // A browser would follow the touch with a click, on whatever has moved under it.
    event.preventDefault();
    const { locationX, locationY, pageX, pageY } = event.nativeEvent;
    if (distance(pressedAt, [pageX, pageY]) > SLOP) return;
    const at = [(locationX - left) / scale, (locationY - top) / scale] as const;
    const figure = figureAt(picture, selection.candidates, at, SIZE.target / 2 / scale);
    if (figure) onToggle(figure);
  }

  const name = `Drawing: ${selection.panels.length} of ${countOf(selection.candidates.length, 'outline')} included`;
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.paper, { height }]}
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => setPressedAt([nativeEvent.pageX, nativeEvent.pageY])}
      onResponderRelease={release}
    >
      {scale > 0 && scale < Infinity && (
        <View style={styles.untouched}>
          <Svg aria-hidden width={width} height={height} fill="none">
            <G transform={`translate(${left} ${top}) scale(${scale})`} strokeLinejoin="round">
              <Path d={picture.detail} stroke={colors.edge} strokeWidth={1 / scale} strokeLinecap="round" />
              {paths.map(([look, path]) => {
                const { ink, wash, width: lineWidth, dashes } = LOOKS[look];
                return (
                  <Path
                    key={look}
                    d={path}
                    fill={colors[ink]}
                    fillOpacity={wash}
                    stroke={colors[ink]}
                    strokeWidth={lineWidth / scale}
                    strokeDasharray={dashes.length > 0 ? dashes.map((dash) => dash / scale) : undefined}
                  />
                );
              })}
            </G>
            {labels.map(({ code, x, y }, index) => (
              <SvgText
                key={index}
                x={left + x * scale}
                y={top + y * scale + 0.35 * TYPE_SIZE}
                fontFamily={FONT}
                fontSize={TYPE_SIZE}
                fontWeight="600"
                textAnchor="middle"
                fill={colors.text}
              >
                {code}
              </SvgText>
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  paper: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: colors.card },
  untouched: { pointerEvents: 'none' },
}));
