import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { toMm } from '../../domain/lengths';
import { outlineOf } from '../../domain/shape';
import { useTheme } from '../theme';

const MARGIN = 2;

interface OutlineThumbProps {
  panel: Parameters<typeof outlineOf>[0];
  width?: number;
  height?: number;
}

/** The panel to scale, with its length running from left to right and its width upwards, as on the diagram. */
export const OutlineThumb = memo(function OutlineThumb({
  panel,
  width = 44,
  height = width,
}: OutlineThumbProps) {
  const { colors } = useTheme();
  const [lengthMm, widthMm] = [toMm(panel.length), toMm(panel.width)];
  const scale = Math.min((width - 2 * MARGIN) / lengthMm, (height - 2 * MARGIN) / widthMm);
  const left = (width - lengthMm * scale) / 2;
  const top = (height - widthMm * scale) / 2;
  const corners = outlineOf(panel).map(
    ([along, across]) => `${(left + along * scale).toFixed(1)} ${(height - top - across * scale).toFixed(1)}`,
  );
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={`M${corners.join('L')}z`}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
