import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ProjectType } from '../../domain/records';
import { useTheme } from '../theme';

/** On a 48 × 48 grid: the cloth is filled, `seams` cross it, and `rig` is what holds it up. */
const DRAWINGS: Record<ProjectType, { cloth: string; seams: string; rig: string }> = {
  Mainsail: {
    cloth: 'M14 4h3.5C29 13 37 25 40 39H14z',
    seams: 'M20 17l9-2.5M24 25l11-3M27 33l12-3',
    rig: 'M10.5 2v44M10.5 42.5H42',
  },
  Jib: {
    cloth: 'M33 6L9 43l29-4c-3.5-10-5.5-22-5-33z',
    seams: 'M23 21l12-1.5M15 33l22-4',
    rig: 'M33 2L4.5 45.5',
  },
  Genoa: {
    cloth: 'M26 4C17 15 8 29 3 43c14 2 29 1.5 42-2C36 30 29.5 17 26 4z',
    seams: 'M45 41L17 15M45 41L8 30M26 4v40',
    rig: 'M26 2v2M26 44v2.5',
  },
  Spinnaker: {
    cloth: 'M24 3C5 7 2 25 11 39c8-5 18-5 26 0C46 25 43 7 24 3z',
    seams: 'M24 3c-8 8-9.5 21-5.5 34M24 3c8 8 9.5 21 5.5 34',
    rig: 'M11 39l8 7M37 39l-8 7',
  },
  Awning: {
    cloth: 'M10 11h28l8 16a5.5 5.5 0 0 1-11 0a5.5 5.5 0 0 1-11 0a5.5 5.5 0 0 1-11 0a5.5 5.5 0 0 1-11 0z',
    seams: 'M17 11l-4 16M24 11v16M31 11l4 16',
    rig: 'M7 7.5h34M8 35v8M40 35v8',
  },
  'Shade sail': {
    cloth: 'M4 13c14 3 27 1 40-7C36 15 31 24 28 34 22 25 14 18 4 13z',
    seams: '',
    rig: 'M4 12v26M44 5v31M28 33v13',
  },
  Cover: {
    cloth: 'M3 27c6-3 12-8 17-14 8 5 17 8 25 9v6z',
    seams: 'M20 13l-3 15M20 13l10 15',
    rig: 'M4 31c3 5 7 8 13 8h23l4-8z',
  },
  Other: {
    cloth: 'M8 8h32v21L29 40H8z',
    seams: 'M13 13h3m3.5 0h3m3.5 0h3m3.5 0H35M13 17v3m0 3.5v3m0 3.5v3M40 29H29v11',
    rig: '',
  },
};

interface SilhouetteProps {
  type: ProjectType;
  size?: number;
  /** For a chosen chip, whose fill is the usual ink. */
  onFill?: boolean;
}

export const Silhouette = memo(function Silhouette({ type, size = 44, onFill }: SilhouetteProps) {
  const { colors } = useTheme();
  const { cloth, seams, rig } = DRAWINGS[type];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none">
      <Path d={cloth} fill={onFill ? colors.onFill : colors.accent} />
      {seams ? <Path d={seams} stroke={onFill ? colors.accent : colors.card} strokeWidth={1.4} /> : null}
      {rig ? (
        <Path
          d={rig}
          stroke={onFill ? colors.onFill : colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : null}
    </Svg>
  );
});
