import {useCallback, useMemo, useState, type FC} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {SearchField} from '../../components/controls/SearchField';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {
  FLOATING_BUTTON_CLEARANCE_PT,
  FloatingAddButton,
} from '../../components/projects/FloatingAddButton';
import {ProjectMenuSheet} from '../../components/projects/ProjectMenuSheet';
import {NewProjectSheet} from '../../components/sheets/NewProjectSheet';
import {SheetHost} from '../../components/sheets/SheetHost';
import {selectProjects} from '../../core/library.slice';
import type {Project} from '../../domain/project';
import {useAppSelector} from '../../hooks/useAppStore';
import {useOpenProject} from '../../hooks/useOpenProject';
import {spacing} from '../../theme/metrics';
import {filterByName} from '../../utils/filterByName';
import {NoMatchesCard} from './NoMatchesCard';
import {NoProjectsState} from './NoProjectsState';
import {ProjectCard} from './ProjectCard';

type Sheet = {kind: 'newProject'} | {kind: 'projectMenu'; project: Project};

export const ProjectsScreen: FC = () => {
  const openProject = useOpenProject();
  const projects = useAppSelector(selectProjects);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const matchingProjects = useMemo(() => filterByName(projects, query), [projects, query]);
  const hasProjects = projects.length > 0;

  const closeSheet = () => setSheet(null);
  const openNewProjectSheet = () => setSheet({kind: 'newProject'});
  const openMenu = useCallback((project: Project) => setSheet({kind: 'projectMenu', project}), []);
  const handleProjectCreated = (projectId: string) => {
    closeSheet();
    setQuery('');
    openProject(projectId);
  };

  return (
    <Screen>
      <ScreenHeader title="Projects" />
      <FlatList
        data={matchingProjects}
        renderItem={({item: project}) => (
          <ProjectCard project={project} onPress={openProject} onMenuPress={openMenu} />
        )}
        ListHeaderComponent={
          hasProjects ? (
            <SearchField label="Search projects" query={query} onChangeQuery={setQuery} />
          ) : null
        }
        ListHeaderComponentStyle={styles.search}
        ListEmptyComponent={
          hasProjects ? (
            <NoMatchesCard query={query} onClearPress={() => setQuery('')} />
          ) : (
            <NoProjectsState onCreatePress={openNewProjectSheet} />
          )
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={3}
        contentContainerStyle={[styles.content, hasProjects && styles.buttonClearance]}
      />
      {hasProjects && <FloatingAddButton label="New project" onPress={openNewProjectSheet} />}
      {sheet && (
        <SheetHost onClose={closeSheet}>
          {sheet.kind === 'projectMenu' ? (
            <ProjectMenuSheet project={sheet.project} onClose={closeSheet} />
          ) : (
            <NewProjectSheet onCreated={handleProjectCreated} />
          )}
        </SheetHost>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.md, paddingTop: spacing.lg},
  buttonClearance: {paddingBottom: FLOATING_BUTTON_CLEARANCE_PT},
  search: {paddingBottom: spacing.lg},
});
