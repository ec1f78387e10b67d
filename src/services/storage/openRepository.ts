import {createId} from '../../utils/createId';
import type {AppServices, KeyValueStorage} from '../AppServices';
import {MediaStore} from './MediaStore';
import {ProjectRepository} from './ProjectRepository';
import {readLibrary, type Library} from './readLibrary';
import {decodeRecord, encodeRecord, getRecordKey} from './recordCodec';

/**
 * Each database has its own media directory. If the database is lost, its successor gets another
 * directory, so pruning cannot delete the earlier photos.
 */
async function resolveMediaDirectory(storage: KeyValueStorage): Promise<string> {
  const key = getRecordKey('library', 'media');
  const json = (await storage.getMany([key]))[key];
  const mediaDirectory = decodeRecord('library', json)?.mediaDirectory ?? `media/${createId()}`;
  if (json === null) {
    await storage.setMany(encodeRecord('library', 'media', {mediaDirectory}));
  }
  return mediaDirectory;
}

/** Reads the library and returns it with its repository. Rejects if storage cannot be read. */
export async function openRepository({
  keyValueStorage,
  fileSystem,
  crashReporter,
}: AppServices): Promise<{repository: ProjectRepository; library: Library}> {
  const [allKeys, mediaDirectory] = await Promise.all([
    keyValueStorage.getAllKeys(),
    resolveMediaDirectory(keyValueStorage),
  ]);
  const library = await readLibrary(keyValueStorage, allKeys);
  const repository = new ProjectRepository(
    keyValueStorage,
    new MediaStore(fileSystem, mediaDirectory),
    crashReporter,
  );
  void repository.pruneOrphanedMedia(allKeys);
  return {repository, library};
}
