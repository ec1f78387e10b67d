import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type {FC} from 'react';
import {Button} from '../controls/Button';
import {EmptyStateCard} from './EmptyStateCard';

interface NoProjectsCardProps {
  onCreatePress: () => void;
}

export const NoProjectsCard: FC<NoProjectsCardProps> = ({onCreatePress}) => (
  <EmptyStateCard
    icon={FolderPlus}
    title="No projects yet"
    message="A project keeps one job’s sizes, photos and plans together.">
    <Button label="Create your first project" onPress={onCreatePress} />
  </EmptyStateCard>
);
