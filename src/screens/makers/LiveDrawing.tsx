import { minBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isMeasuredInFeet } from '../../domain/assemblies';
import { countOf } from '../../domain/text';
import { distanceToLine } from '../../geometry/nearness';
import type { AssemblyDrawing } from '../../patterns/assembly';
import { useKeyboardHeight } from '../../platform/keyboard';
import { Button, FixedContext, makeStyles, memoControl, SIZE, SPACE, Text, useRoomToPin } from '../../ui';
import { AssemblyPicture } from '../../ui/drawings/AssemblyPicture';
import type { AnyMaker, Making } from './maker';

/** The header, the footer and the key strip, in points. The drawing shares what is left with the fields. */
const FRAME_ROOM = 260;
/** Beside the fields, it leaves room only for the system's bars, the header and its caption. */
const CAPTION_ROOM = 180;
const HEIGHT = { share: 0.42, least: 72, most: 340 };

interface LiveDrawingProps {
  maker: AnyMaker;
  making?: Making<unknown>;
  sketch?: AssemblyDrawing;
  /** Whether `making` is of the measurements as they now stand. */
  current: boolean;
  caption: string;
  wrong: boolean;
  edge: string | null;
  onEdge: (name: string) => void;
}

export const LiveDrawing = memoControl(function LiveDrawing(props: LiveDrawingProps) {
  const { maker, making, sketch, current, caption, wrong, edge, onEdge } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [viewNo, setViewNo] = useState(0);
  const keyboard = useKeyboardHeight();
  const room = useWindowDimensions().height - keyboard;
  const height = Math.round(
    useRoomToPin() ? room - CAPTION_ROOM : Math.min(HEIGHT.most, HEIGHT.share * (room - FRAME_ROOM)),
  );

  const pieces = useMemo(
    () =>
      making?.assembly.pieces.flatMap(({ code, place }) => (place ? { label: code, outline: place } : [])),
    [making],
  );
  const edges = useMemo(() => making && maker.edgesOf?.(making), [maker, making]);
  const views = [{ label: 'Plan', View: null }, ...(maker.views ?? [])];
  const Other = views[viewNo]?.View;
  const nextNo = (viewNo + 1) % views.length;
  const drawing = making?.assembly.drawing ?? sketch;

  const picture =
    Other && making
      ? width > 0 && <Other {...making} width={width} height={height} />
      : drawing && (
          <AssemblyPicture
            name={`Drawing: ${maker.title}${making ? `, ${countOf(making.assembly.pieces.length, 'panel')}` : ''}`}
            {...{ drawing, pieces, height }}
            inInches={!isMeasuredInFeet(maker.kind)}
            faded={!!making && !current}
            bold={edges?.find(({ name }) => name === edge)?.points}
            onTap={(point) => {
              const nearest = minBy(edges ?? [], ({ points }) => distanceToLine(point, points));
              if (nearest) onEdge(nearest.name);
            }}
          />
        );

  return (
    <FixedContext value>
      <View style={styles.frame}>
        {height >= HEIGHT.least && (
          <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            {picture}
          </View>
        )}
        <View style={[styles.beneath, views.length > 1 && !keyboard && styles.withButton]}>
          <Text
            variant="label"
            color={wrong ? 'danger' : 'secondary'}
            numberOfLines={2}
            style={styles.caption}
          >
            {caption}
          </Text>
          {making && views.length > 1 && !keyboard && (
            <Button
              variant="quiet"
              compact
              label={`Show the ${views[nextNo]?.label.toLowerCase()}`}
              onPress={() => setViewNo(nextNo)}
            />
          )}
        </View>
      </View>
    </FixedContext>
  );
});

const useStyles = makeStyles((colors) => ({
  frame: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    marginBottom: SPACE.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  beneath: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  withButton: { minHeight: SIZE.target },
  caption: { flex: 1, paddingVertical: SPACE.xs },
}));
