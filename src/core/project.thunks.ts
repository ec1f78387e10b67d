import type {Project, ProjectDetails} from '../domain/project';
import {createId} from '../utils/createId';
import {
  removeProject,
  removeRecoveredDrafts,
  selectProjectItems,
  selectRecoveredDrafts,
  upsertProject,
} from './library.slice';
import type {AppThunk} from './storeTypes';

// Each thunk updates the store only after its write succeeds, and rejects if the write fails.

export function createProject(name: string): AppThunk<Promise<Project>> {
  return async (dispatch, _getState, {repository}) => {
    const now = new Date().toISOString();
    const project = {id: createId(), name, createdAt: now, updatedAt: now};
    await repository.writeProject(project);
    dispatch(upsertProject(project));
    return project;
  };
}

export function updateProject(
  projectId: string,
  details: Partial<ProjectDetails>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {repository}) => {
    const project = {
      ...getState().library.projectsById[projectId],
      ...details,
      updatedAt: new Date().toISOString(),
    };
    await repository.writeProject(project);
    dispatch(upsertProject(project));
  };
}

/** Deletes the project with its items, drafts and files. */
export function deleteProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {repository}) => {
    const itemIds = selectProjectItems(getState(), projectId).map(item => item.id);
    const draftItemIds = selectRecoveredDrafts(getState())
      .filter(draft => draft.projectId === projectId)
      .map(draft => draft.itemId);
    await repository.deleteProject(projectId, itemIds, draftItemIds);
    dispatch(removeRecoveredDrafts([...itemIds, ...draftItemIds]));
    dispatch(removeProject(projectId));
  };
}
