import type {FC} from 'react';
import {View} from 'react-native';
import {colors} from '../../theme/colors';
import type {TextVariant} from '../../theme/fonts';
import {AppText} from '../text/AppText';
import {LengthText} from '../text/LengthText';

interface KeyFigureProps {
  label: string;
  value: string;
  variant?: TextVariant;
}

/** A labelled value in white, for the gradient. */
export const KeyFigure: FC<KeyFigureProps> = ({label, value, variant = 'title'}) => (
  <View accessible role="group" aria-label={`${label}: ${value}`}>
    <LengthText variant={variant} color={colors.textOnDark}>
      {value}
    </LengthText>
    <AppText variant="caption" color={colors.textOnDark}>
      {label}
    </AppText>
  </View>
);
