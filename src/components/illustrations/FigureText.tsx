import type {FC} from 'react';
import {Text, type TextProps} from 'react-native-svg';
import {colors} from '../../theme/colors';
import {fonts} from '../../theme/fonts';

export const FigureText: FC<TextProps> = props => (
  <Text fontFamily={fonts.semiBold} textAnchor="middle" fill={colors.text} {...props} />
);
