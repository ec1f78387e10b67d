import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/text/AppText';
import {LengthText} from '../../../components/text/LengthText';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';

interface PanelHeadingProps {
  title: string;
  subtitle: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export const PanelHeading: FC<PanelHeadingProps> = ({title, subtitle, children}) => (
  <View style={styles.row}>
    <View aria-live="polite" style={styles.labels}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <LengthText variant="caption" color={colors.textSecondary}>
        {subtitle}
      </LengthText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  labels: {flex: 1, paddingLeft: spacing.sm},
});
