import type {FC} from 'react';
import {Path, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {materialColors} from './materialColors';

/** A lit floodlight on its stand, 60 × 72. */
export const WorkLightShape: FC = () => (
  <>
    <Path d="M30 2v8M11 5l4 7M49 5l-4 7" stroke={colors.accent} strokeWidth={3.5} />
    <Path
      d="M2 36v18q0 6 6 6h44q6 0 6-6V36M2 36h56M30 60l-14 11M30 60l14 11"
      fill="none"
      stroke={colors.textSecondary}
      strokeWidth={3}
    />
    <Rect x={7} y={18} width={46} height={36} rx={8} fill={materialColors.rubber} />
    <Rect x={12} y={23} width={36} height={26} rx={4} fill={colors.accent} />
    <Rect x={20} y={30} width={20} height={12} rx={3} fill={colors.surface} />
  </>
);
