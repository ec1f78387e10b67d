import type {ComponentProps, FC} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {Card} from '../layout/Card';
import {EmptyState} from '../layout/EmptyState';

export const EmptyStateCard: FC<ComponentProps<typeof EmptyState>> = props => (
  <Card style={styles.card}>
    <EmptyState {...props} />
  </Card>
);

const styles = StyleSheet.create({
  // EmptyState has vertical padding of its own.
  card: {paddingTop: spacing.sm, paddingBottom: 0},
});
