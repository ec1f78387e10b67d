import Plus from 'lucide-react-native/icons/plus';
import {useState, type FC} from 'react';
import {FlatList} from 'react-native';
import {selectProjects} from '../../core/library.slice';
import {useAppSelector} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {colors} from '../../theme/colors';
import {filterByName} from '../../utils/filterByName';
import {Button} from '../controls/Button';
import {SearchField} from '../controls/SearchField';
import {Divider} from '../layout/Divider';
import {ProjectRow} from '../projects/ProjectRow';
import {AppText} from '../text/AppText';
import {NewProjectSheet} from './NewProjectSheet';
import {SheetBody} from './SheetBody';
import {WriteFailureBanner} from './WriteFailureBanner';

const MIN_PROJECT_COUNT_FOR_SEARCH = 7;

interface ProjectPickerSheetProps {
  title: string;
  excludedProjectId?: string;
  /** If it rejects, the sheet shows an error and stays open. */
  onSelect: (projectId: string) => Promise<void> | void;
}

/** Lists projects, most recently used first, and can create one. */
export const ProjectPickerSheet: FC<ProjectPickerSheetProps> = ({
  title,
  excludedProjectId,
  onSelect,
}) => {
  const projects = useAppSelector(selectProjects).filter(({id}) => id !== excludedProjectId);
  const [isCreating, setIsCreating] = useState(projects.length === 0);
  const [query, setQuery] = useState('');
  const {runAction: selectProject, hasFailed} = useAsyncAction(onSelect);

  const handleCreated = (projectId: string) => {
    setIsCreating(false);
    selectProject(projectId);
  };

  if (isCreating) {
    return <NewProjectSheet onCreated={handleCreated} />;
  }
  return (
    <SheetBody
      title={title}
      isScrollable={false}
      footer={
        <Button
          label="New project"
          icon={Plus}
          variant="tonal"
          onPress={() => setIsCreating(true)}
        />
      }>
      {hasFailed && <WriteFailureBanner />}
      {projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH && (
        <SearchField label="Search projects" query={query} onChangeQuery={setQuery} />
      )}
      <FlatList
        data={filterByName(projects, query)}
        renderItem={({item: project}) => (
          <ProjectRow project={project} onPress={() => selectProject(project.id)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color={colors.textSecondary}>No project has that name.</AppText>
        }
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
    </SheetBody>
  );
};
