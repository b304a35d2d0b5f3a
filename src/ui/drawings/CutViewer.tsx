import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, useMemo, useRef, useState } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { formatCount } from '../../domain/lengths';
import type { Cut } from '../../domain/plans/cut';
import { Lens, STEP, type Zoom } from '../../files/diagram/zoom';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { makeStyles, SPACE } from '../theme';
import { CutPicture, useCutName, useLettering } from './CutDiagram';
import { Pinchable } from './Pinchable';

/** A finger that travels further than this is dragging. */
const TAP_SLOP = 8;

/** Responder props that report a tap, and leave drags, pinches and scrolling to others. */
function useTap(onTap: (x: number, y: number) => void): ViewProps {
  const start = useRef<GestureResponderEvent['nativeEvent'] | null>(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      start.current = { ...nativeEvent };
    },
    onResponderMove({ nativeEvent: { pageX, pageY, touches } }) {
      const from = start.current;
      if (from && (touches.length > 1 || Math.hypot(pageX - from.pageX, pageY - from.pageY) > TAP_SLOP))
        start.current = null;
    },
    onResponderRelease() {
      if (start.current) onTap(start.current.locationX, start.current.locationY);
    },
  };
}

interface CutViewerProps {
  cut: Cut;
  height: number;
  /** For a cut that must not be made. */
  faded?: boolean;
}

/** A cutting diagram that zooms. It keeps its height, so nothing moves while a search improves the cut. */
export const CutViewer = memo(function CutViewer({ cut, height, faded }: CutViewerProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const lettering = useLettering(width);
  const [zoom, setZoom] = useState<Zoom | null>(null);
  const lens = useMemo(
    () => (width ? new Lens(cut, { width, height }, lettering) : null),
    [cut, width, height, lettering],
  );
  const drawing = useMemo(() => lens?.draw(zoom), [lens, zoom]);

  const unlabelled = drawing?.unlabelled.length ?? 0;

  const tap = useTap((x, y) => setZoom(lens?.tapped(zoom, x, y) ?? null));
  const scale = (factor: number) => setZoom(lens?.scaled(zoom, factor) ?? null);
  const pager = (way: 1 | -1) => ({
    disabled: !lens?.canPage(zoom, way),
    onPress: () => lens && zoom && setZoom(lens.paged(zoom, way)),
  });

  return (
    <View style={styles.viewer}>
      <Pinchable drags={!!zoom} onMove={(move) => setZoom((last) => lens?.moved(last, move) ?? null)}>
        <View
          accessible
          role="img"
          {...tap}
          aria-label={useCutName(cut)}
          style={[styles.frame, { height }]}
          onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
        >
          {drawing && <CutPicture drawing={drawing} faded={faded} color={cut.color} />}
        </View>
      </Pinchable>
      <View style={styles.buttons}>
        {!zoom && unlabelled > 0 && (
          <Text variant="caption" fixed style={styles.hint}>
            {`${formatCount(unlabelled)} too small to label. Tap to zoom.`}
          </Text>
        )}
        {zoom && (
          <>
            <IconButton
              outlined
              label="Towards the roll's end"
              icon={lens?.upright ? 'up' : ChevronLeft}
              {...pager(-1)}
            />
            <IconButton
              outlined
              label="Further along"
              icon={lens?.upright ? 'down' : 'forward'}
              {...pager(1)}
            />
            <IconButton outlined label="Show it all" icon={Maximize} onPress={() => setZoom(null)} />
            <IconButton outlined label="Zoom out" icon={ZoomOut} onPress={() => scale(1 / STEP)} />
          </>
        )}
        <IconButton
          outlined
          label="Zoom in"
          icon={ZoomIn}
          disabled={!lens?.canZoomIn(zoom)}
          onPress={() => scale(STEP)}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(() => ({
  viewer: { gap: SPACE.xs },
  // So that a tap is placed in the frame, and not in the shape that it lands on.
  frame: { overflow: 'hidden', pointerEvents: 'box-only' },
  hint: { flex: 1, alignSelf: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACE.sm },
}));
