import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';

interface SectionHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The title row of a card or a sheet. */
export const SectionHeader: FC<SectionHeaderProps> = ({title, children}) => (
  <View style={styles.row}>
    <AppText role="heading" variant="heading" numberOfLines={3} style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget},
  title: {flex: 1},
});
