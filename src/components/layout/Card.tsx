import type {FC} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors} from '../../theme/colors';
import {radii, shadows, spacing} from '../../theme/metrics';

export const Card: FC<ViewProps> = ({style, ...viewProps}) => (
  <View style={[styles.card, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
