import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  writeFile,
} from 'react-native-fs';
import {createId} from '../../utils/createId';
import type {FileSystem} from '../AppServices';
import {decodeFileUri, deleteIfExists, encodeFileUri, readDirectoryIfExists} from './nativeFiles';

// On Android, the cache is the only private directory that react-native-share can expose.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The receiving app may read a file long after the share sheet has closed.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

export const nativeFileSystem: FileSystem = {
  getFileUri: path => encodeFileUri(resolvePath(path)),

  async importFile(sourceUri, path) {
    await createParentDirectory(resolvePath(path));
    await moveFile(decodeFileUri(sourceUri), resolvePath(path));
  },

  async writeFile(path, base64) {
    await createParentDirectory(resolvePath(path));
    await writeFile(resolvePath(path), base64, 'base64');
  },

  async listDirectory(path) {
    const entries = await readDirectoryIfExists(resolvePath(path));
    return entries.map(entry => entry.name);
  },

  deletePath: path => deleteIfExists(resolvePath(path)),

  async writeCacheFile(fileName, data, encoding) {
    // On Android, writeFile parses its path as a URI and misreads "#" or "%" in fileName.
    // moveFile takes the name literally, but on iOS it does not overwrite.
    const temporaryPath = `${EXPORT_DIRECTORY}/${createId()}`;
    const exportPath = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(temporaryPath, data, encoding);
    await deleteIfExists(exportPath);
    await moveFile(temporaryPath, exportPath);
    return encodeFileUri(exportPath);
  },
};

export async function deleteExpiredExports(): Promise<void> {
  const entries = await readDirectoryIfExists(EXPORT_DIRECTORY);
  const expiredEntries = entries.filter(
    entry => Date.now() - Number(entry.mtime) > EXPORT_RETENTION_MS,
  );
  await Promise.all(expiredEntries.map(entry => deleteIfExists(entry.path)));
}
