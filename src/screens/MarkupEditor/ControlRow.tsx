import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

interface ControlRowProps {
  trailingButton: ReactNode;
  children: ReactNode;
}

/** Six options, a divider and one button. */
export const ControlRow: FC<ControlRowProps> = ({trailingButton, children}) => (
  <View style={styles.row}>
    <View style={styles.options}>{children}</View>
    <View style={styles.divider} />
    <View style={styles.trailingButton}>{trailingButton}</View>
  </View>
);

const styles = StyleSheet.create({
  // Extends into the bar's padding, so that seven 44 pt targets fit a 320 pt screen.
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm},
  options: {flex: 6},
  divider: {width: 1, height: 28, backgroundColor: colors.border},
  trailingButton: {flex: 1},
});
