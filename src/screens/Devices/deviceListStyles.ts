import {StyleSheet} from 'react-native';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

export const deviceListStyles = StyleSheet.create({
  card: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  entry: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
});
