import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

export const StepIndicator: FC<StepIndicatorProps> = ({stepIndex, stepCount}) => (
  <View
    accessible
    role="img"
    aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
    style={styles.row}>
    {Array.from({length: stepCount}, (_, index) => (
      <View key={index} style={[styles.dot, index === stepIndex && styles.currentDot]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnDark,
    opacity: 0.45,
  },
  currentDot: {width: spacing.xl, backgroundColor: colors.accent, opacity: 1},
});
