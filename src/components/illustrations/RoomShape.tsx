import type {FC} from 'react';
import {G, Path} from 'react-native-svg';
import {colors} from '../../theme/colors';

/** The plan of an L-shaped room with a door and a window, 130 × 140. */
export const RoomShape: FC = () => (
  <G fill="none" strokeLinecap="butt" strokeLinejoin="miter">
    <Path d="M0 0h130v80H80v60H0z" fill={colors.primaryTint} />
    <Path d="M90 0h40v80H80v60H42M14 140H0V0h44" stroke={colors.text} strokeWidth={5} />
    <Path
      d="M44-2h46M44 2h46M14 140v-28a28 28 0 0 1 28 28"
      stroke={colors.textSecondary}
      strokeWidth={1.2}
    />
  </G>
);
