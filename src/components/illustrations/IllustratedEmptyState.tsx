import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {Card} from '../layout/Card';
import {AppText} from '../text/AppText';

interface IllustratedEmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The button that leads forward. */
  children: ReactNode;
}

/** The empty state of a whole screen. Its illustration takes the height that its parent has left. */
export const IllustratedEmptyState: FC<IllustratedEmptyStateProps> = ({
  illustration,
  title,
  message,
  children,
}) => (
  <View style={styles.container}>
    <View style={styles.illustration}>{illustration}</View>
    <Card>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  container: {flexGrow: 1, gap: spacing.lg},
  illustration: {flexGrow: 1, minHeight: 120, marginHorizontal: spacing.lg},
  title: {marginVertical: spacing.xs, textAlign: 'center'},
  message: {marginHorizontal: spacing.lg, marginBottom: spacing.lg, textAlign: 'center'},
});
