import type {FC} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';

interface LogoProps {
  size: number;
}

export const Logo: FC<LogoProps> = ({size}) => (
  <Svg width={size} height={size} viewBox="0 0 48 48">
    <Rect width={48} height={48} rx={13} fill={colors.primary} />
    <Path
      d="M33 15.5a12 12 0 1 0 0 17"
      fill="none"
      stroke={colors.surface}
      strokeWidth={5}
      strokeLinecap="round"
    />
    <Path d="M24 24h16" stroke={colors.accent} strokeWidth={2.5} strokeLinecap="round" />
    <Circle cx={24} cy={24} r={3.5} fill={colors.accent} />
  </Svg>
);
