import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ProjectType } from '../../domain/records';
import { SKETCH_SIDE } from '../../domain/sketch';
import { Silhouette, useTheme } from '../../ui';

interface ProjectMarkProps {
  type: ProjectType;
  sketch: string | null;
  size?: number;
}

/** A project's own outline, with its seams, or else the picture of its type. */
export const ProjectMark = memo(function ProjectMark({ type, sketch, size = 44 }: ProjectMarkProps) {
  const { colors } = useTheme();
  if (!sketch) return <Silhouette type={type} size={size} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SKETCH_SIDE} ${SKETCH_SIDE}`}>
      <Path
        d={sketch}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={(1.25 * SKETCH_SIDE) / size}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
