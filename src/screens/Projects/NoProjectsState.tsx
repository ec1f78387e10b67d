import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import {FolderIllustration} from '../../components/illustrations/FolderIllustration';
import {IllustratedEmptyState} from '../../components/illustrations/IllustratedEmptyState';
import {NO_PROJECTS_TEXT} from '../../components/projects/noProjectsText';

interface NoProjectsStateProps {
  onCreatePress: () => void;
}

export const NoProjectsState: FC<NoProjectsStateProps> = ({onCreatePress}) => (
  <IllustratedEmptyState illustration={<FolderIllustration />} {...NO_PROJECTS_TEXT}>
    <Button label="Create your first project" onPress={onCreatePress} />
  </IllustratedEmptyState>
);
