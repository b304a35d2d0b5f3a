import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Cut } from '../../files/diagram/cut';
import { Lens, type Zoom } from '../../files/diagram/zoom';
import { Pinchable } from '../../platform/Pinchable';
import { IconButton } from '../Button';
import { makeStyles, SPACE } from '../theme';
import { CutPicture, useCutName, useLettering } from './CutDiagram';

const STEP = 2;

interface CutViewerProps {
  cut: Cut;
  height: number;
  /** For a cut that must not be made. */
  faded?: boolean;
}

/** A cutting diagram that zooms. It keeps its height, so nothing moves while a search improves the cut. */
export const CutViewer = memo(function CutViewer({ cut, height, faded }: CutViewerProps) {
  const styles = useStyles();
  const lettering = useLettering();
  const [width, setWidth] = useState(0);
  const [zoom, setZoom] = useState<Zoom | null>(null);
  const lens = useMemo(
    () => (width ? new Lens(cut, { width, height }, lettering) : null),
    [cut, width, height, lettering],
  );
  const drawing = useMemo(() => lens?.draw(zoom), [lens, zoom]);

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
          aria-label={useCutName(cut)}
          style={[styles.frame, { height }, faded && styles.faded]}
          onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
        >
          {drawing && <CutPicture drawing={drawing} />}
        </View>
      </Pinchable>
      <View style={styles.buttons}>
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
          </>
        )}
        <IconButton
          outlined
          label="Zoom out"
          icon={ZoomOut}
          disabled={!zoom}
          onPress={() => scale(1 / STEP)}
        />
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
  frame: { overflow: 'hidden' },
  faded: { opacity: 0.5 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACE.sm },
}));
