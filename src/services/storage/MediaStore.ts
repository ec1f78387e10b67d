import {createId} from '../../utils/createId';
import type {FileSystem} from '../AppServices';

/** Photos and thumbnails, in one directory per item. A file is never overwritten: each has a new name. */
export class MediaStore {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly rootDirectory: string,
  ) {}

  async importPhoto(itemId: string, sourceUri: string): Promise<string> {
    const path = this.createFilePath(itemId);
    await this.fileSystem.importFile(sourceUri, path);
    return path;
  }

  async writeThumbnail(itemId: string, base64: string): Promise<string> {
    const path = this.createFilePath(itemId);
    await this.fileSystem.writeFile(path, base64);
    return path;
  }

  listItemIds(): Promise<string[]> {
    return this.fileSystem.listDirectory(this.rootDirectory);
  }

  async deleteItemDirectories(itemIds: readonly string[]): Promise<void> {
    await Promise.all(
      itemIds.map(itemId => this.fileSystem.deletePath(this.getItemDirectory(itemId))),
    );
  }

  async deleteUnusedFiles(
    itemId: string,
    usedPaths: readonly (string | null | undefined)[],
  ): Promise<void> {
    const directory = this.getItemDirectory(itemId);
    const fileNames = await this.fileSystem.listDirectory(directory);
    const unusedPaths = fileNames
      .map(name => `${directory}/${name}`)
      .filter(path => !usedPaths.includes(path));
    await Promise.all(unusedPaths.map(path => this.fileSystem.deletePath(path)));
  }

  private getItemDirectory(itemId: string): string {
    return `${this.rootDirectory}/${itemId}`;
  }

  private createFilePath(itemId: string): string {
    return `${this.getItemDirectory(itemId)}/${createId()}.jpg`;
  }
}
