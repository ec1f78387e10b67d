import {getChildNames, getPathsInTree} from '../../dev/fakes/filePaths';

export class InMemoryFileSystem {
  /** Contents by path in the document directory. */
  files = new Map();
  /** Buffers by URI. */
  cacheFiles = new Map();

  getFileUri(path) {
    return `file:///documents/${path}`;
  }

  async importFile(sourceUri, path) {
    this.files.set(path, sourceUri);
  }

  async writeFile(path, base64) {
    this.files.set(path, base64);
  }

  async listDirectory(path) {
    return getChildNames(this.files.keys(), path);
  }

  async deletePath(path) {
    getPathsInTree(this.files.keys(), path).forEach(filePath => this.files.delete(filePath));
  }

  async writeCacheFile(fileName, data, encoding) {
    const uri = `file:///cache/${fileName}`;
    this.cacheFiles.set(uri, Buffer.from(data, encoding));
    return uri;
  }
}
