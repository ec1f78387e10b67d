import Folder from 'lucide-react-native/icons/folder';
import type {FC} from 'react';
import {selectProjectItems} from '../../core/library.slice';
import type {Project} from '../../domain/project';
import {useAppSelector} from '../../hooks/useAppStore';
import {formatCount} from '../../utils/formatCount';
import {formatRelativeDate} from '../../utils/formatDate';
import {IconTile} from '../layout/IconTile';
import {ListRow} from '../layout/ListRow';

interface ProjectRowProps {
  project: Project;
  onPress: () => void;
}

export const ProjectRow: FC<ProjectRowProps> = ({project, onPress}) => {
  const items = useAppSelector(state => selectProjectItems(state, project.id));
  return (
    <ListRow
      title={project.name}
      subtitle={`${formatCount(items.length, 'item')} · ${formatRelativeDate(project.updatedAt)}`}
      leading={<IconTile icon={Folder} />}
      onPress={onPress}
    />
  );
};
