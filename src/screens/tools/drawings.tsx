import { clamp, range } from 'es-toolkit/math';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Yield } from '../../domain/calculators';
import type { PanelSize } from '../../domain/records';
import { useTheme } from '../../ui';

const SIDE = 104;

const SAMPLE_PANEL = { width: 3, length: 4, seamAllowance: 1 };

/** The cut edge around the stitch line. The allowance is exaggerated, or it could not be seen. */
export function AllowanceDrawing({ panel }: { panel: PanelSize | null }) {
  const { colors } = useTheme();
  const size = panel ?? SAMPLE_PANEL;
  const longest = Math.max(size.width, size.length);
  const band = size.seamAllowance && clamp((400 * size.seamAllowance) / longest, 6, 12);
  const room = SIDE - 2 * band - 4;
  const centred = (margin: number) => {
    const width = Math.max(10, (room * size.width) / longest) + 2 * margin;
    const height = Math.max(10, (room * size.length) / longest) + 2 * margin;
    return { width, height, x: (SIDE - width) / 2, y: (SIDE - height) / 2 };
  };
  const edge = { stroke: colors.accent, strokeWidth: 2 };
  return (
    <Svg width={SIDE} height={SIDE}>
      {band > 0 && <Rect {...centred(band)} {...edge} fill={colors.accent} fillOpacity={0.25} />}
      <Rect {...centred(0)} {...edge} fill={colors.card} strokeDasharray={band ? '5 3' : undefined} />
    </Svg>
  );
}

const SAIL = { height: 124, luff: 22, head: 6, foot: 114, clew: 98, roach: 8 };

/** Where the leech is, at a share of the way up. */
const leechAt = (share: number) =>
  SAIL.clew + (SAIL.luff + 4 - SAIL.clew) * share + 4 * SAIL.roach * share * (1 - share);

const heightAt = (share: number) => SAIL.foot + (SAIL.head - SAIL.foot) * share;

/** The sail from its foot up to a share of its luff. */
function sailUpTo(top: number): string {
  const leech = range(13).map((step) => `${leechAt((top * step) / 12)} ${heightAt((top * step) / 12)}`);
  return `M${SAIL.luff} ${SAIL.foot}L${leech.join('L')}H${SAIL.luff}z`;
}

export function ReefDrawing({ percent }: { percent: number }) {
  const { colors } = useTheme();
  const share = percent / 100;
  const y = heightAt(share);
  const line = { stroke: colors.accent, strokeWidth: 2, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={SIDE} height={SAIL.height} fill="none">
      <Path d={sailUpTo(1)} {...line} fill={colors.card} />
      <Path d={sailUpTo(share)} {...line} fill={colors.accent} fillOpacity={0.25} />
      {range(1, 4).map((step) => (
        <Path key={step} d={`M${SAIL.luff + ((leechAt(share) - SAIL.luff) * step) / 4} ${y}v6`} {...line} />
      ))}
      {[SAIL.luff + 4, leechAt(share) - 5].map((x, index) => (
        <Circle key={index} cx={x} cy={y} r={3} {...line} fill={colors.card} />
      ))}
      <Path d={`M18 1V${SAIL.height}M18 118H${SIDE}`} stroke={colors.text} strokeWidth={2.5} />
      <Path d={`M3 ${y}h10m-5 0V${SAIL.foot}m-5 0h10`} {...line} />
    </Svg>
  );
}

const STRIP = { width: 300, height: 84 };
/** More lines than these would run together, so a huge yield is drawn as a fine mesh. */
const MOST_LINES = { along: 60, across: 16 };

export interface YieldPicture extends Pick<Yield, 'across' | 'along'> {
  /** How much of the roll's width and length the panels cover, from 0 to 1. */
  widthShare: number;
  lengthShare: number;
}

const SAMPLE_YIELD = { across: 2, along: 4, widthShare: 0.9, lengthShare: 0.85 };

/** The remaining cloth from left to right, squeezed to fit, with its panels filled. */
export function YieldDrawing({ picture }: { picture: YieldPicture | null }) {
  const { colors } = useTheme();
  const { across, along, widthShare, lengthShare } = picture ?? SAMPLE_YIELD;
  const width = STRIP.width * Math.min(1, lengthShare);
  const height = STRIP.height * Math.min(1, widthShare);
  const cuts = (count: number, most: number, size: number) =>
    range(1, clamp(count, 1, most)).map((line) => (size * line) / Math.min(count, most));
  const lines = [
    ...cuts(along, MOST_LINES.along, width).map((x) => `M${x} 0V${height}`),
    ...cuts(across, MOST_LINES.across, height).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <Svg
      width="100%"
      height={STRIP.height}
      viewBox={`0 0 ${STRIP.width} ${STRIP.height}`}
      preserveAspectRatio="none"
    >
      <Rect {...STRIP} fill={colors.card} />
      {along > 0 && <Rect width={width} height={height} fill={colors.accent} />}
      {along > 0 && <Path d={`M0 0${lines.join('')}`} stroke={colors.card} strokeWidth={1.25} />}
      <Rect {...STRIP} fill="none" stroke={along ? colors.accent : colors.danger} strokeWidth={3} />
    </Svg>
  );
}
