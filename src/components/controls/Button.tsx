import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, tones} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {foreground: colors.textOnDark, background: colors.primary},
  tonal: tones.primary,
  outline: {foreground: colors.text, background: colors.surface},
  text: {foreground: colors.primary, background: 'transparent'},
  danger: {foreground: colors.textOnDark, background: colors.danger},
  dangerTonal: tones.danger,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  /** 52 pt for a main action, or 44 pt. */
  size?: 'large' | 'medium';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isDisabled,
  isBusy,
  style,
}) => {
  const {foreground, background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        styles[size],
        variant === 'outline' && styles.outline,
        {backgroundColor: background},
        style,
      ]}>
      {Icon && <Icon size={sizes.smallIcon} color={foreground} opacity={isBusy ? 0 : 1} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        style={[styles.label, isBusy && styles.hidden]}>
        {label}
      </AppText>
      {isBusy && (
        <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: {minHeight: sizes.mainAction, paddingHorizontal: spacing.xl},
  medium: {minHeight: sizes.touchTarget, paddingHorizontal: 18},
  outline: {borderWidth: 1, borderColor: colors.border},
  label: {flexShrink: 1, textAlign: 'center'},
  hidden: {opacity: 0},
});
