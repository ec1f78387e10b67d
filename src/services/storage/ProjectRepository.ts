import type {Draft, Item, ItemContent} from '../../domain/item';
import type {Project} from '../../domain/project';
import {TaskQueue} from '../../utils/TaskQueue';
import type {CrashReporter, KeyValueStorage} from '../AppServices';
import type {MediaStore} from './MediaStore';
import {decodeRecord, encodeRecord, getRecordKey, UnreadableRecordError} from './recordCodec';
import {splitIntoBatches} from './splitIntoBatches';

const ITEM_RECORD_KINDS = ['item', 'content', 'draft'] as const;

function getItemKeys(itemId: string): string[] {
  return ITEM_RECORD_KINDS.map(kind => getRecordKey(kind, itemId));
}

/**
 * Reads and writes the library. Files are written before the records that refer to them and
 * deleted after, so an interruption can leave an unused file but never a dangling path.
 */
export class ProjectRepository {
  // AsyncStorage does not preserve the order of overlapping calls.
  private readonly queue = new TaskQueue();
  private readonly pendingDrafts = new Map<string, Draft>();

  constructor(
    private readonly storage: KeyValueStorage,
    readonly media: MediaStore,
    private readonly crashReporter: CrashReporter,
  ) {}

  async hasItem(itemId: string): Promise<boolean> {
    const key = getRecordKey('item', itemId);
    const entries = await this.queue.enqueueTask(() => this.storage.getMany([key]));
    return entries[key] !== null;
  }

  readItem(itemId: string): Promise<{item: Item; content: ItemContent}> {
    const [itemKey, contentKey] = getItemKeys(itemId);
    return this.queue.enqueueTask(async () => {
      const entries = await this.storage.getMany([itemKey, contentKey]);
      const item = decodeRecord('item', entries[itemKey]);
      const content = decodeRecord('content', entries[contentKey]);
      if (!item || !content) {
        throw new UnreadableRecordError(
          `Record ${item ? contentKey : itemKey} is missing or invalid`,
        );
      }
      return {item, content};
    });
  }

  async writeProject(project: Project): Promise<void> {
    await this.writeEntries(encodeRecord('project', project.id, project));
  }

  /** Writes an item's summary, the projects that it changes and optionally its content, in one transaction. */
  async writeItem(item: Item, projects: readonly Project[], content?: ItemContent): Promise<void> {
    const entries = encodeRecord('item', item.id, item);
    for (const project of projects) {
      Object.assign(entries, encodeRecord('project', project.id, project));
    }
    if (content) {
      Object.assign(entries, encodeRecord('content', item.id, content));
    }
    await this.writeEntries(entries);
  }

  /** Stores `draft`, unless a later draft of the same item is queued before its turn. */
  writeDraft(draft: Draft): Promise<void> {
    this.pendingDrafts.set(draft.itemId, draft);
    return this.queue.enqueueTask(async () => {
      if (this.pendingDrafts.get(draft.itemId) === draft) {
        this.pendingDrafts.delete(draft.itemId);
        await this.storage.setMany(encodeRecord('draft', draft.itemId, draft));
      }
    });
  }

  deleteDraft(itemId: string): Promise<void> {
    return this.removeKeys([getRecordKey('draft', itemId)]);
  }

  /** Deletes the summary, content, draft and files of each item. */
  async deleteItems(itemIds: readonly string[]): Promise<void> {
    for (const batch of splitIntoBatches(itemIds, ITEM_RECORD_KINDS.length)) {
      await this.removeKeys(batch.flatMap(getItemKeys));
      await this.runCleanup(() => this.media.deleteItemDirectories(batch));
    }
  }

  /** Deletes the project record last, so that an interruption leaves no item without its project. */
  async deleteProject(
    projectId: string,
    itemIds: readonly string[],
    draftItemIds: readonly string[],
  ): Promise<void> {
    for (const itemId of draftItemIds) {
      await this.deleteDraft(itemId);
      await this.pruneItemMedia(itemId);
    }
    await this.deleteItems(itemIds);
    await this.removeKeys([getRecordKey('project', projectId)]);
  }

  /** Deletes the item's files that neither its summary nor its draft refers to. Its editor must be closed. */
  pruneItemMedia(itemId: string): Promise<void> {
    const [itemKey, , draftKey] = getItemKeys(itemId);
    return this.runCleanup(async () => {
      const entries = await this.storage.getMany([itemKey, draftKey]);
      const item = decodeRecord('item', entries[itemKey]);
      const draft = decodeRecord('draft', entries[draftKey]);
      const hasUnreadableRecord =
        (!item && entries[itemKey] !== null) || (!draft && entries[draftKey] !== null);
      if (!hasUnreadableRecord) {
        await this.media.deleteUnusedFiles(itemId, [
          item?.photoPath,
          item?.thumbnailPath,
          draft?.document.photoPath,
        ]);
      }
    });
  }

  /** Deletes the media directories of items that have no record among `allKeys`. No editor may be open. */
  pruneOrphanedMedia(allKeys: readonly string[]): Promise<void> {
    return this.runCleanup(async () => {
      const itemIds = await this.media.listItemIds();
      const storedKeys = new Set(allKeys);
      await this.media.deleteItemDirectories(
        itemIds.filter(itemId => !getItemKeys(itemId).some(key => storedKeys.has(key))),
      );
    });
  }

  private writeEntries(entries: Record<string, string>): Promise<void> {
    return this.queue.enqueueTask(() => this.storage.setMany(entries));
  }

  private removeKeys(keys: string[]): Promise<void> {
    return this.queue.enqueueTask(() => this.storage.removeMany(keys));
  }

  /** Never rejects: a file that cannot be deleted now is deleted by a later prune. */
  private runCleanup(task: () => Promise<void>): Promise<void> {
    return this.queue.enqueueTask(task).catch(error => this.crashReporter.capture(error));
  }
}
