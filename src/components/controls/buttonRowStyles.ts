import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';

/** Styles for buttons that share one row in proportion to their labels. */
export const buttonRowStyles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
});
