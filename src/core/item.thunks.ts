import {getItemFigures} from '../domain/getItemFigures';
import type {Item, ItemDocument} from '../domain/item';
import type {UnitSystem} from '../domain/length/units';
import {
  removeItem,
  removeRecoveredDrafts,
  replaceRecoveredDraft,
  selectProjectItems,
  selectRecoveredDraft,
  upsertItem,
  upsertProject,
} from './library.slice';
import {updateProject} from './project.thunks';
import type {AppThunk} from './storeTypes';

// Each thunk updates the store only after its write succeeds, and rejects if the write fails.

export interface SaveItemRequest {
  itemId: string;
  projectId: string;
  unitSystem: UnitSystem;
  document: ItemDocument;
  /** A JPEG; null if the capture failed. */
  thumbnailBase64: string | null;
}

/** Writes `item`, and sets updatedAt of each project in `projectIds` to the item's. */
function writeItem(
  item: Item,
  projectIds: string[],
  content?: ItemDocument['content'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {repository}) => {
    const projects = projectIds.map(id => ({
      ...getState().library.projectsById[id],
      updatedAt: item.updatedAt,
    }));
    await repository.writeItem(item, projects, content);
    projects.forEach(project => dispatch(upsertProject(project)));
    dispatch(upsertItem(item));
  };
}

export function readItem(itemId: string): AppThunk<Promise<{item: Item; document: ItemDocument}>> {
  return async (_dispatch, _getState, {repository}) => {
    const {item, content} = await repository.readItem(itemId);
    return {item, document: {title: item.title, photoPath: item.photoPath, content}};
  };
}

export function saveItem({
  itemId,
  projectId,
  unitSystem,
  document,
  thumbnailBase64,
}: SaveItemRequest): AppThunk<Promise<Item>> {
  return async (dispatch, getState, {repository}) => {
    // A failed thumbnail never blocks Save.
    const thumbnailPath =
      thumbnailBase64 === null
        ? null
        : await repository.media.writeThumbnail(itemId, thumbnailBase64).catch(() => null);
    const previousItem = selectProjectItems(getState(), projectId).find(({id}) => id === itemId);
    const now = new Date().toISOString();
    const item: Item = {
      id: itemId,
      projectId,
      type: document.content.type,
      title: document.title,
      unitSystem,
      photoPath: document.photoPath,
      thumbnailPath,
      ...getItemFigures(document.content),
      createdAt: previousItem?.createdAt ?? now,
      updatedAt: now,
    };
    await dispatch(writeItem(item, [projectId], document.content));
    return item;
  };
}

/** Also renames the item's recovered draft, which would otherwise restore the old title. */
export function renameItem(item: Item, title: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {repository}) => {
    const draft = selectRecoveredDraft(getState(), item.id);
    if (draft) {
      const renamedDraft = {...draft, document: {...draft.document, title}};
      await repository.writeDraft(renamedDraft);
      dispatch(replaceRecoveredDraft(renamedDraft));
    }
    await dispatch(
      writeItem({...item, title, updatedAt: new Date().toISOString()}, [item.projectId]),
    );
  };
}

export function moveItem(item: Item, projectId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    if (projectId !== item.projectId) {
      await dispatch(
        writeItem({...item, projectId, updatedAt: new Date().toISOString()}, [
          item.projectId,
          projectId,
        ]),
      );
      dispatch(removeItem(item));
    }
  };
}

/** Deletes the item with its draft and files. */
export function deleteItem(item: Item): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {repository, crashReporter}) => {
    await repository.deleteItems([item.id]);
    dispatch(removeItem(item));
    dispatch(removeRecoveredDrafts([item.id]));
    // The deletion has succeeded even if the project's updatedAt cannot be written.
    await dispatch(updateProject(item.projectId, {})).catch(error => crashReporter.capture(error));
  };
}
