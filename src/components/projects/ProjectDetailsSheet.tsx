import type {FC} from 'react';
import {updateProject} from '../../core/project.thunks';
import type {Project, ProjectDetails} from '../../domain/project';
import {useAppDispatch} from '../../hooks/useAppStore';
import {projectDetailsSchema} from '../../utils/validation';
import {TextFormSheet} from '../sheets/TextFormSheet';

const FIELDS = [
  {name: 'client', label: 'Client', placeholder: 'Who the job is for', autoCapitalize: 'words'},
  {name: 'address', label: 'Address', placeholder: 'Where the site is', autoCapitalize: 'words'},
  {name: 'notes', label: 'Notes', placeholder: 'Shown in the project report', multiline: true},
] as const;

interface ProjectDetailsSheetProps {
  project: Project;
  onSaved: () => void;
}

export const ProjectDetailsSheet: FC<ProjectDetailsSheetProps> = ({project, onSaved}) => {
  const dispatch = useAppDispatch();
  const {client = '', address = '', notes = ''} = project;

  const saveDetails = async (details: Partial<ProjectDetails>) => {
    await dispatch(updateProject(project.id, details));
    onSaved();
  };

  return (
    <TextFormSheet
      title="Project details"
      fields={FIELDS}
      initialValues={{client, address, notes}}
      schema={projectDetailsSchema}
      onSubmit={saveDetails}
    />
  );
};
