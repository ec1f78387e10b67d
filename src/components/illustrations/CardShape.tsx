import type {FC, ReactNode} from 'react';
import {G, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {materialColors} from './materialColors';

interface CardShapeProps {
  width: number;
  height: number;
  radius: number;
  transform: string;
  /** Positioned from the card's top left corner. */
  children: ReactNode;
}

export const CardShape: FC<CardShapeProps> = ({width, height, radius, transform, children}) => (
  <G transform={transform}>
    <Rect
      x={-2}
      y={-1}
      width={width + 4}
      height={height + 7}
      rx={radius + 2}
      fill={materialColors.shadow}
    />
    <Rect width={width} height={height} rx={radius} fill={colors.surface} />
    {children}
  </G>
);
