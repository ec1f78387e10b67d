import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type FC} from 'react';
import {selectProjectItems, selectRecoveredDrafts} from '../../core/library.slice';
import {deleteProject, updateProject} from '../../core/project.thunks';
import type {Project} from '../../domain/project';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {formatCount} from '../../utils/formatCount';
import {showToast} from '../../utils/toasts';
import {projectNameSchema} from '../../utils/validation';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {MenuSheet} from '../sheets/MenuSheet';
import {TextEntrySheet} from '../sheets/TextEntrySheet';
import {ProjectDetailsSheet} from './ProjectDetailsSheet';

function describeDeletion(itemCount: number, hasDrafts: boolean): string {
  if (itemCount === 0 && !hasDrafts) {
    return 'This project has no items. Deleting it can’t be undone.';
  }
  const contents = [itemCount > 0 && formatCount(itemCount, 'item'), hasDrafts && 'unsaved work'];
  return `Its ${contents.filter(Boolean).join(', ')} and any photos will be deleted too. This can’t be undone.`;
}

export type ProjectMenuStep = 'menu' | 'rename' | 'details' | 'delete';

interface ProjectMenuSheetProps {
  project: Project;
  initialStep?: ProjectMenuStep;
  onClose: () => void;
  onDeleted?: () => void;
}

/** A project's menu, and the sheets that it leads to. */
export const ProjectMenuSheet: FC<ProjectMenuSheetProps> = ({
  project,
  initialStep = 'menu',
  onClose,
  onDeleted,
}) => {
  const dispatch = useAppDispatch();
  const itemCount = useAppSelector(state => selectProjectItems(state, project.id).length);
  const hasDrafts = useAppSelector(selectRecoveredDrafts).some(
    draft => draft.projectId === project.id,
  );
  const [step, setStep] = useState(initialStep);

  const handleRename = async (name: string) => {
    await dispatch(updateProject(project.id, {name}));
    onClose();
  };

  const handleDelete = async () => {
    await dispatch(deleteProject(project.id));
    onClose();
    onDeleted?.();
    showToast('success', 'Project deleted');
  };

  switch (step) {
    case 'menu':
      return (
        <MenuSheet
          title={project.name}
          options={[
            {label: 'Rename', icon: Pencil, onPress: () => setStep('rename')},
            {
              label: 'Edit details',
              description: 'Client, address and notes',
              icon: NotebookPen,
              onPress: () => setStep('details'),
            },
            {label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setStep('delete')},
          ]}
        />
      );
    case 'rename':
      return (
        <TextEntrySheet
          title="Rename project"
          fieldLabel="Project name"
          initialText={project.name}
          schema={projectNameSchema}
          submitLabel="Rename"
          onSubmit={handleRename}
        />
      );
    case 'details':
      return <ProjectDetailsSheet project={project} onSaved={onClose} />;
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${project.name}”?`}
          message={describeDeletion(itemCount, hasDrafts)}
          confirmLabel="Delete project"
          onConfirm={handleDelete}
          onCancel={onClose}
        />
      );
  }
};
