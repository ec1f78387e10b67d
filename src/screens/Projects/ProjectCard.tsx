import {memo, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/layout/Card';
import {ProjectRow} from '../../components/projects/ProjectRow';
import {spacing} from '../../theme/metrics';

export const ProjectCard = memo<ComponentProps<typeof ProjectRow>>(props => (
  <Card style={styles.card}>
    <ProjectRow {...props} />
  </Card>
));

const styles = StyleSheet.create({
  card: {marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 2},
});
