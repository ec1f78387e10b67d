import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {Logo} from './Logo';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

interface ErrorScreenProps {
  title: string;
  message: string;
  /** The buttons that lead forward. */
  children: ReactNode;
}

export const ErrorScreen: FC<ErrorScreenProps> = props => (
  <Screen>
    <ScreenHeader title="Chalkline" leading={<Logo size={32} />} />
    <ScrollView contentContainerStyle={styles.content}>
      <Card>
        <EmptyState icon={TriangleAlert} tone="danger" {...props} />
      </Card>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: {padding: spacing.md, paddingVertical: 2 * spacing.xl},
});
