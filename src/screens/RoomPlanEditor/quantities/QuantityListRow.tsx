import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/controls/Touchable';
import type {QuantityInput, QuantityRow} from '../../../components/quantities/describeQuantities';
import {AppText} from '../../../components/text/AppText';
import {LengthText} from '../../../components/text/LengthText';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';

interface QuantityListRowProps {
  row: QuantityRow;
  onInputPress?: (input: QuantityInput) => void;
}

/** A quantity above its working. A row that has an input is a button, with its value in a pill. */
export const QuantityListRow: FC<QuantityListRowProps> = ({
  row: {label, value, working, input},
  onInputPress,
}) => {
  const isEditable = input !== undefined && onInputPress !== undefined;
  const Icon = value === null ? Plus : Pencil;
  const rowProps = {
    'aria-label': `${label}: ${value ?? 'not set'}`,
    accessibilityHint: working,
    style: styles.row,
  };

  const lines = (
    <>
      <View style={styles.valueLine}>
        <AppText variant="bodyMedium" style={styles.label}>
          {label}
        </AppText>
        {isEditable ? (
          <View style={styles.pill}>
            <Icon size={16} color={colors.primary} />
            <LengthText variant="bodyStrong" color={colors.primary}>
              {value ?? 'Add'}
            </LengthText>
          </View>
        ) : (
          <LengthText variant="heading">{value ?? '—'}</LengthText>
        )}
      </View>
      <LengthText variant="caption" color={colors.textSecondary}>
        {working}
      </LengthText>
    </>
  );

  return isEditable ? (
    <Touchable onPress={() => onInputPress(input)} {...rowProps}>
      {lines}
    </Touchable>
  ) : (
    <View accessible role="group" {...rowProps}>
      {lines}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  valueLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 30},
  label: {flex: 1},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
