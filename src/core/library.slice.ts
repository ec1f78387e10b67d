import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Draft, Item} from '../domain/item';
import type {Project} from '../domain/project';
import type {Library} from '../services/storage/readLibrary';

interface LibraryState {
  projectsById: Record<string, Project>;
  /** Newest first. Grouped so that the cost of a Save depends on one project, not on the library. */
  itemsByProjectId: Record<string, Item[]>;
  /** Drafts found at launch that the user has not yet resumed or discarded. */
  recoveredDrafts: Draft[];
  unreadableRecordCount: number;
}

const NO_ITEMS: Item[] = [];

/** Orders ISO timestamps newest first. */
function compareTimestamps(first: string, second: string): number {
  return Number(first < second) - Number(first > second);
}

function createLibraryState({
  projects,
  items,
  drafts,
  unreadableRecordCount,
}: Library): LibraryState {
  const itemsByProjectId = Object.fromEntries<Item[]>(projects.map(project => [project.id, []]));
  for (const item of items) {
    itemsByProjectId[item.projectId].push(item);
  }
  for (const projectItems of Object.values(itemsByProjectId)) {
    projectItems.sort((first, second) => compareTimestamps(first.createdAt, second.createdAt));
  }
  return {
    projectsById: Object.fromEntries(projects.map(project => [project.id, project])),
    itemsByProjectId,
    recoveredDrafts: drafts,
    unreadableRecordCount,
  };
}

export const librarySlice = createSlice({
  name: 'library',
  initialState: createLibraryState({projects: [], items: [], drafts: [], unreadableRecordCount: 0}),
  reducers: {
    setLibrary: (_state, {payload: library}: PayloadAction<Library>) => createLibraryState(library),
    upsertProject(state, {payload: project}: PayloadAction<Project>) {
      state.projectsById[project.id] = project;
      state.itemsByProjectId[project.id] ??= [];
    },
    removeProject(state, {payload: projectId}: PayloadAction<string>) {
      delete state.projectsById[projectId];
      delete state.itemsByProjectId[projectId];
    },
    upsertItem(state, {payload: item}: PayloadAction<Item>) {
      const items = state.itemsByProjectId[item.projectId];
      const itemIndex = items.findIndex(({id}) => id === item.id);
      if (itemIndex >= 0) {
        items[itemIndex] = item;
      } else {
        const olderItemIndex = items.findIndex(({createdAt}) => createdAt <= item.createdAt);
        items.splice(olderItemIndex >= 0 ? olderItemIndex : items.length, 0, item);
      }
    },
    removeItem(state, {payload: item}: PayloadAction<Item>) {
      state.itemsByProjectId[item.projectId] = state.itemsByProjectId[item.projectId].filter(
        ({id}) => id !== item.id,
      );
    },
    replaceRecoveredDraft(state, {payload: draft}: PayloadAction<Draft>) {
      state.recoveredDrafts = state.recoveredDrafts.map(other =>
        other.itemId === draft.itemId ? draft : other,
      );
    },
    removeRecoveredDrafts(state, {payload: itemIds}: PayloadAction<string[]>) {
      state.recoveredDrafts = state.recoveredDrafts.filter(
        draft => !itemIds.includes(draft.itemId),
      );
    },
  },
  selectors: {
    /** Most recently updated first. */
    selectProjects: createSelector(
      (state: LibraryState) => state.projectsById,
      projectsById =>
        Object.values(projectsById).sort((first, second) =>
          compareTimestamps(first.updatedAt, second.updatedAt),
        ),
    ),
    selectProject: (state, projectId: string | null): Project | undefined =>
      projectId === null ? undefined : state.projectsById[projectId],
    /** Newest first. */
    selectProjectItems: (state, projectId: string) => state.itemsByProjectId[projectId] ?? NO_ITEMS,
    selectRecoveredDrafts: state => state.recoveredDrafts,
    selectRecoveredDraft: (state, itemId: string) =>
      state.recoveredDrafts.find(draft => draft.itemId === itemId),
    selectUnreadableRecordCount: state => state.unreadableRecordCount,
  },
});

export const {
  setLibrary,
  upsertProject,
  removeProject,
  upsertItem,
  removeItem,
  replaceRecoveredDraft,
  removeRecoveredDrafts,
} = librarySlice.actions;
export const {
  selectProjects,
  selectProject,
  selectProjectItems,
  selectRecoveredDrafts,
  selectRecoveredDraft,
  selectUnreadableRecordCount,
} = librarySlice.selectors;
