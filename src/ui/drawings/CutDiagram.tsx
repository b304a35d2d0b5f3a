import { memo, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { formatSize, formatStock, mm } from '../../domain/lengths';
import type { Cut } from '../../domain/plans/cut';
import { swatchOf, visibleOn } from '../../domain/swatch';
import { countOf, nameSome } from '../../domain/text';
import { LAYERS, type Drawing, type Ink, type Lettering } from '../../files/diagram/drawing';
import { drawWhole, type Frame } from '../../files/diagram/views';
import { useTextScale } from '../../platform/surface';
import { Text } from '../Text';
import { useTheme, type ColorName } from '../theme';
import { useUnits } from '../units';

export const INKS: Record<Ink, ColorName> = {
  cloth: 'card',
  gone: 'sunken',
  pieces: 'job1',
  job2: 'job2',
  job3: 'job3',
  job4: 'job4',
  job5: 'job5',
  job6: 'job6',
  flaw: 'danger',
  line: 'accent',
  quiet: 'secondary',
  text: 'text',
};

const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });

const SMALLEST = 14;
const LARGE = 18;
/** A diagram this wide is on a tablet or a bench, and is read from further off. */
const WIDE = 600;

/** The cloth's colour shows this far round the layout, so that it is seen even where nothing is wasted. */
const SELVEDGE = 3;

/** Taller frames that are tried, in turn, for the sake of the labels. */
const STRETCHES = [1.5, 2];

export function useLettering(width: number): Lettering {
  const { system } = useUnits();
  const size = useTextScale() > 1.15 || width >= WIDE ? LARGE : SMALLEST;
  return useMemo(() => ({ system, size, smallest: SMALLEST }), [system, size]);
}

export function useCutName({ pieces, lengthMm, rollWidthMm }: Cut) {
  const { system } = useUnits();
  const cloth = `${formatStock(mm(lengthMm), system, 'up')} of cloth ${formatSize(mm(rollWidthMm), system)} wide`;
  return `Cutting diagram: ${countOf(pieces.length, 'piece')} on ${cloth}`;
}

interface CutPictureProps {
  drawing: Drawing;
  faded?: boolean;
  /** The roll's colour. Pieces keep their tints, like patterns laid on the cloth, so that their labels stay clear. */
  color?: string | null;
}

/** A job's pieces share one path, so thousands cost little more than a few. */
export const CutPicture = memo(function CutPicture({ drawing, faded, color }: CutPictureProps) {
  const { colors, scheme } = useTheme();
  const shade = swatchOf(color);
  // Navy or black waste would be lost on a dark page.
  const swatch = shade && scheme === 'dark' ? visibleOn(scheme, shade) : shade;
  const layers = LAYERS.filter(({ name }) => drawing.paths[name]).map(
    ({ name, fill, stroke, width, dashes }) => ({
      d: drawing.paths[name],
      fill: fill ? colors[INKS[fill]] : 'none',
      stroke: colors[INKS[stroke]],
      strokeWidth: width,
      strokeDasharray: dashes,
    }),
  );
  const [cloth] = layers;
  if (swatch && cloth)
    layers.splice(
      0,
      1,
      { ...cloth, strokeWidth: 2 * (SELVEDGE + cloth.strokeWidth) },
      { ...cloth, fill: swatch, stroke: swatch, strokeWidth: 2 * SELVEDGE },
    );
  return (
    <Svg aria-hidden width={drawing.width} height={drawing.height}>
      {layers.map((layer, index) => (
        <Path key={index} {...layer} opacity={faded ? 0.4 : 1} strokeLinejoin="round" />
      ))}
      {drawing.words.map(({ text, x, y, size, anchor, turned, ink }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          fontFamily={FONT}
          fontSize={size}
          fontWeight={ink === 'quiet' ? '400' : '600'}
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

function drawLegibly(cut: Cut, { width, height }: Frame, lettering: Lettering): Drawing {
  const usual = drawWhole(cut, { width, height }, lettering);
  if (!usual.unlabelled.length) return usual;
  const taller = STRETCHES.map((stretch) => drawWhole(cut, { width, height: height * stretch }, lettering));
  return taller.find(({ unlabelled }) => !unlabelled.length) ?? usual;
}

/** The whole of a cut, as wide as its parent. It outgrows `maxHeight` only if that labels every piece. */
export const CutDiagram = memo(function CutDiagram(props: Cut & { maxHeight?: number }) {
  const { rollWidthMm, lengthMm, pieces, flaws, maxHeight = 320 } = props;
  const [width, setWidth] = useState(0);
  const lettering = useLettering(width);
  const drawing = useMemo(
    () =>
      width && lengthMm
        ? drawLegibly({ rollWidthMm, lengthMm, pieces, flaws }, { width, height: maxHeight }, lettering)
        : null,
    [rollWidthMm, lengthMm, pieces, flaws, width, maxHeight, lettering],
  );
  const unlabelled = drawing?.unlabelled.map(({ label }) => label) ?? [];
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={useCutName(props)}
        style={{ height: drawing?.height ?? maxHeight }}
        onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
      >
        {drawing && <CutPicture drawing={drawing} color={props.color} />}
      </View>
      {unlabelled.length > 0 && <Text variant="detail">{`Too small to label: ${nameSome(unlabelled)}`}</Text>}
    </>
  );
});
