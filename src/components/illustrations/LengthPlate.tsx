import type {FC} from 'react';
import {G, Rect} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {FigureText} from './FigureText';

interface LengthPlateProps {
  text: string;
  /** Positions the plate's centre. */
  transform: string;
}

export const LengthPlate: FC<LengthPlateProps> = ({text, transform}) => (
  <G transform={transform}>
    <Rect x={-28} y={-10} width={56} height={20} rx={10} fill={colors.accent} />
    <FigureText y={3.8} fontSize={10.5}>
      {text}
    </FigureText>
  </G>
);
