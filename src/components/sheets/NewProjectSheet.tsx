import type {FC} from 'react';
import {createProject} from '../../core/project.thunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {projectNameSchema} from '../../utils/validation';
import {TextEntrySheet} from './TextEntrySheet';

interface NewProjectSheetProps {
  onCreated: (projectId: string) => void;
}

export const NewProjectSheet: FC<NewProjectSheetProps> = ({onCreated}) => {
  const dispatch = useAppDispatch();

  const handleSubmit = async (name: string) => {
    const project = await dispatch(createProject(name));
    onCreated(project.id);
  };

  return (
    <TextEntrySheet
      title="New project"
      fieldLabel="Project name"
      placeholder="An address or a job"
      schema={projectNameSchema}
      submitLabel="Create project"
      onSubmit={handleSubmit}
    />
  );
};
