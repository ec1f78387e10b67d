import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';
import {colors} from '../../theme/colors';
import {MAX_FONT_SCALE, textVariants, type TextVariant} from '../../theme/fonts';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
}

export const AppText: FC<AppTextProps> = ({
  variant = 'body',
  color = colors.text,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[textVariants[variant], {color}, style]}
    {...textProps}
  />
);
