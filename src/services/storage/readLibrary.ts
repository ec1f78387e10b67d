import type {Draft, Item} from '../../domain/item';
import type {Project} from '../../domain/project';
import type {KeyValueStorage} from '../AppServices';
import {decodeRecord, getRecordIds, getRecordKey} from './recordCodec';
import type {RecordKind, RecordValues} from './schemas/recordSchemas';
import {splitIntoBatches} from './splitIntoBatches';

export interface Library {
  projects: Project[];
  items: Item[];
  drafts: Draft[];
  /** Records that are corrupt or from a newer release. They stay in storage untouched. */
  unreadableRecordCount: number;
}

async function readRecords<Kind extends RecordKind>(
  storage: KeyValueStorage,
  allKeys: readonly string[],
  kind: Kind,
): Promise<(RecordValues[Kind] | null)[]> {
  const batches = await Promise.all(
    splitIntoBatches(getRecordIds(allKeys, kind)).map(ids =>
      storage.getMany(ids.map(id => getRecordKey(kind, id))),
    ),
  );
  return batches.flatMap(batch => Object.values(batch).map(json => decodeRecord(kind, json)));
}

/** Returns a project for each projectId in `items` whose own record is unreadable, so that its items still open. */
function recoverProjects(projects: readonly Project[], items: readonly Item[]): Project[] {
  const projectIds = new Set(projects.map(project => project.id));
  const recoveredProjects: Project[] = [];
  for (const {projectId, createdAt, updatedAt} of items) {
    if (!projectIds.has(projectId)) {
      projectIds.add(projectId);
      recoveredProjects.push({id: projectId, name: 'Recovered project', createdAt, updatedAt});
    }
  }
  return recoveredProjects;
}

/** Reads every project, item summary and draft among `allKeys`. Reads no saved content. */
export async function readLibrary(
  storage: KeyValueStorage,
  allKeys: readonly string[],
): Promise<Library> {
  const [projectRecords, itemRecords, draftRecords] = await Promise.all([
    readRecords(storage, allKeys, 'project'),
    readRecords(storage, allKeys, 'item'),
    readRecords(storage, allKeys, 'draft'),
  ]);
  const projects = projectRecords.filter(project => project !== null);
  const items = itemRecords.filter(item => item !== null);
  return {
    projects: [...projects, ...recoverProjects(projects, items)],
    items,
    drafts: draftRecords.filter(draft => draft !== null),
    unreadableRecordCount: [...projectRecords, ...itemRecords, ...draftRecords].filter(
      record => record === null,
    ).length,
  };
}
