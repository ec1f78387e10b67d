import {clear, createStore, delMany, entries, set} from 'idb-keyval';
import type {FileSystem} from '../../src/services/AppServices';
import {getChildNames, getPathsInTree} from '../fakes/filePaths';

const store = createStore('chalkline-files', 'files');

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export class IndexedDbFileSystem implements FileSystem {
  private readonly objectUrls = new Map<string, string>();

  // getFileUri is synchronous, so the blob handles are loaded in advance.
  private constructor(private readonly blobs: Map<string, Blob>) {}

  static async openDatabase(): Promise<IndexedDbFileSystem> {
    return new IndexedDbFileSystem(new Map(await entries<string, Blob>(store)));
  }

  getFileUri(path: string): string {
    // An empty blob fails to decode, as a missing file does.
    const objectUrl =
      this.objectUrls.get(path) ?? URL.createObjectURL(this.blobs.get(path) ?? new Blob());
    this.objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const blob = await readBlob(sourceUri);
    await set(path, blob, store);
    this.blobs.set(path, blob);
  }

  writeFile(path: string, base64: string): Promise<void> {
    return this.importFile(`data:image/jpeg;base64,${base64}`, path);
  }

  async listDirectory(path: string): Promise<string[]> {
    return getChildNames(this.blobs.keys(), path);
  }

  async deletePath(path: string): Promise<void> {
    const deletedPaths = getPathsInTree(this.blobs.keys(), path);
    await delMany(deletedPaths, store);
    for (const deletedPath of deletedPaths) {
      URL.revokeObjectURL(this.getFileUri(deletedPath));
      this.objectUrls.delete(deletedPath);
      this.blobs.delete(deletedPath);
    }
  }

  /** Returns an object URL whose fragment is the file name. */
  async writeCacheFile(
    fileName: string,
    data: string,
    encoding: 'base64' | 'utf8',
  ): Promise<string> {
    const blob =
      encoding === 'utf8'
        ? new Blob([data])
        : await readBlob(`data:application/octet-stream;base64,${data}`);
    return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
  }

  deleteAllFiles(): Promise<void> {
    return clear(store);
  }
}
