import {getDefaultTitle} from '../domain/getDefaultTitle';
import type {Draft, ItemContent, ItemDocument} from '../domain/item';
import type {UnitSystem} from '../domain/length/units';
import type {EditorParams} from '../navigation/routes';
import {createId} from '../utils/createId';
import {readItem} from './item.thunks';
import {
  removeRecoveredDrafts,
  selectProjectItems,
  selectProjects,
  selectRecoveredDraft,
} from './library.slice';
import type {RootState} from './rootReducer';
import type {AppThunk} from './storeTypes';

/** The state that an editor starts from. */
export interface EditorSession<Content extends ItemContent> {
  itemId: string;
  /** Null until the user chooses a project at the first Save. */
  projectId: string | null;
  /** True if the item has never been saved. */
  isNew: boolean;
  unitSystem: UnitSystem;
  /** The saved document, or the empty document of a new item. */
  baseDocument: ItemDocument<Content>;
  /** The recovered draft's document if there is one, otherwise `baseDocument`. */
  initialDocument: ItemDocument<Content>;
  /** True if the user has yet to choose between resuming and discarding a recovered draft. */
  shouldConfirmDraft: boolean;
}

function createEmptyDocument(
  state: RootState,
  projectId: string | null,
  content: ItemContent,
): ItemDocument {
  // Without a project, number the title within the one that the project picker lists first.
  const siblingItems = selectProjectItems(state, projectId ?? selectProjects(state)[0]?.id);
  return {title: getDefaultTitle(content.type, siblingItems), photoPath: null, content};
}

/** Loads the item and draft that `params` refers to, or starts a new item from `emptyContent`. */
export function openEditorSession<Content extends ItemContent>(
  params: EditorParams,
  emptyContent: Content,
): AppThunk<Promise<EditorSession<Content>>> {
  return async (dispatch, getState, {repository}) => {
    const itemId = params.itemId ?? createId();
    const draft = selectRecoveredDraft(getState(), itemId);
    const isNew = draft ? !(await repository.hasItem(itemId)) : params.itemId === undefined;
    const saved = isNew ? null : await dispatch(readItem(itemId));
    const projectId = saved?.item.projectId ?? draft?.projectId ?? params.projectId ?? null;
    const baseDocument =
      saved?.document ?? createEmptyDocument(getState(), projectId, emptyContent);

    return {
      itemId,
      projectId,
      isNew,
      unitSystem: draft?.unitSystem ?? saved?.item.unitSystem ?? getState().settings.defaultUnits,
      // An item's route is chosen by its type, so its content has the type of `emptyContent`.
      baseDocument: baseDocument as ItemDocument<Content>,
      initialDocument: (draft?.document ?? baseDocument) as ItemDocument<Content>,
      shouldConfirmDraft: draft !== undefined && !params.shouldResumeDraft,
    };
  };
}

/** Deletes the photos and thumbnails that only the closed editor referred to. */
export function closeEditorSession(itemId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {repository}) => repository.pruneItemMedia(itemId);
}

/** Moves a picked photo into the item's media directory and returns its path. */
export function importPhoto(itemId: string, sourceUri: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, {repository}) => repository.media.importPhoto(itemId, sourceUri);
}

export function writeDraft(draft: Omit<Draft, 'updatedAt'>): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {repository}) =>
    repository.writeDraft({...draft, updatedAt: new Date().toISOString()});
}

/** Deletes the draft record only, since an open editor's undo history may refer to its photo. */
export function deleteDraft(itemId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, {repository}) => {
    await repository.deleteDraft(itemId);
    if (selectRecoveredDraft(getState(), itemId)) {
      dispatch(removeRecoveredDrafts([itemId]));
    }
  };
}

/** Deletes a draft whose editor is not open, with the photos that only it referred to. */
export function discardDraft(itemId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteDraft(itemId));
    await dispatch(closeEditorSession(itemId));
  };
}
