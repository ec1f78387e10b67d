import type {FC} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {materialColors} from './materialColors';

/** A tape measure with its blade drawn out, 72 × 44. */
export const TapeMeasureShape: FC = () => (
  <>
    <Rect x={40} y={32} width={30} height={10} fill={colors.accent} stroke={materialColors.brass} />
    <Path d="M49 33v5M54 33v3M59 33v5M64 33v3" stroke={colors.text} />
    <Path d="M70 32v13M33 4l6 6" stroke={colors.text} strokeWidth={3.5} />
    <Path
      d="M22 0a22 22 0 0 1 22 22v18q0 4-4 4H8q-8 0-8-8V22A22 22 0 0 1 22 0z"
      fill={colors.primary}
    />
    <Circle cx={22} cy={22} r={13} fill={colors.surface} />
    <Circle cx={22} cy={22} r={6} fill={colors.accent} />
  </>
);
