import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/layout/Card';
import {AppText} from '../../components/text/AppText';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

interface SettingsCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export const SettingsCard: FC<SettingsCardProps> = ({title, description, children}) => (
  <Card style={styles.card}>
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary}>
        {description}
      </AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
