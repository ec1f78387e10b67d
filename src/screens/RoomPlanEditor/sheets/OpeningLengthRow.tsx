import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/controls/IconButton';
import {Touchable} from '../../../components/controls/Touchable';
import {AppText} from '../../../components/text/AppText';
import {LengthText} from '../../../components/text/LengthText';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

interface OpeningLengthRowProps {
  label: string;
  /** Null while an optional length is unset. */
  valueText: string | null;
  /** Marks the field that the next laser reading fills. */
  isLaserTarget: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A pill that shows one length of the form, and opens the keypad for it. */
export const OpeningLengthRow: FC<OpeningLengthRowProps> = ({
  label,
  valueText,
  isLaserTarget,
  onPress,
  onClear,
}) => (
  <View style={[styles.frame, isLaserTarget && styles.targetFrame]}>
    <Touchable
      aria-label={`${label}: ${valueText ?? 'not set'}`}
      onPress={onPress}
      style={[styles.field, onClear && styles.clearableField]}>
      <AppText variant="bodyMedium">{label}</AppText>
      <AppText variant="captionMedium" color={colors.primary} numberOfLines={1} style={styles.hint}>
        {isLaserTarget && 'Next shot'}
      </AppText>
      {valueText === null ? (
        <AppText color={colors.textSecondary}>Optional</AppText>
      ) : (
        <LengthText variant="heading">{valueText}</LengthText>
      )}
    </Touchable>
    {onClear && (
      <IconButton
        icon={X}
        label={`Clear ${label.toLowerCase()}`}
        color={colors.textSecondary}
        onPress={onClear}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  targetFrame: {borderColor: colors.primary},
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  clearableField: {paddingRight: 0},
  hint: {flex: 1},
});
