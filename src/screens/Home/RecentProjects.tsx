import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import {Fragment, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {EmptyStateCard} from '../../components/projects/EmptyStateCard';
import {NO_PROJECTS_TEXT} from '../../components/projects/noProjectsText';
import {ProjectRow} from '../../components/projects/ProjectRow';
import {selectProjects} from '../../core/library.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {useOpenProject} from '../../hooks/useOpenProject';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/metrics';

const RECENT_PROJECT_COUNT = 5;

interface RecentProjectsProps {
  onCreatePress: () => void;
}

export const RecentProjects: FC<RecentProjectsProps> = ({onCreatePress}) => {
  const navigation = useAppNavigation();
  const openProject = useOpenProject();
  const projects = useAppSelector(selectProjects);

  if (projects.length === 0) {
    return (
      <EmptyStateCard icon={FolderPlus} {...NO_PROJECTS_TEXT}>
        <Button label="Create your first project" onPress={onCreatePress} />
      </EmptyStateCard>
    );
  }
  return (
    <Card style={styles.card}>
      <SectionHeader title="Projects">
        <Button
          label="See all"
          variant="text"
          onPress={() => navigation.navigate(ROUTES.tabs, {screen: ROUTES.projectsTab})}
          style={styles.link}
        />
      </SectionHeader>
      {projects.slice(0, RECENT_PROJECT_COUNT).map(project => (
        <Fragment key={project.id}>
          <Divider />
          <ProjectRow project={project} onPress={openProject} />
        </Fragment>
      ))}
      <Button
        label="New project"
        icon={Plus}
        variant="tonal"
        size="medium"
        onPress={onCreatePress}
        style={styles.createButton}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs},
  link: {paddingHorizontal: 0},
  createButton: {marginTop: spacing.xs},
});
