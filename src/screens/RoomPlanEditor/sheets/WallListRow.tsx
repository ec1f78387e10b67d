import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components/controls/Touchable';
import {sizes, spacing} from '../../../theme/metrics';

interface WallListRowProps {
  /** The accessible name. */
  label: string;
  isReadOnly: boolean;
  onPress: () => void;
  children: ReactNode;
}

export const WallListRow: FC<WallListRowProps> = ({label, isReadOnly, onPress, children}) =>
  isReadOnly ? (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {children}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  );

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainAction,
    paddingVertical: spacing.xs,
  },
});
