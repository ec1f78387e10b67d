import {useState} from 'react';
import type {EditorSession} from '../../core/editor.thunks';
import {saveItem} from '../../core/item.thunks';
import type {ItemContent, ItemDocument} from '../../domain/item';
import type {UnitSystem} from '../../domain/length/units';
import {RecordTooLargeError} from '../../services/storage/recordCodec';
import {showToast} from '../../utils/toasts';
import {useAppDispatch} from '../useAppStore';
import {useAsyncAction} from '../useAsyncAction';

export interface SaveControls<Content extends ItemContent> extends Pick<
  EditorSession<Content>,
  'projectId' | 'isNew' | 'baseDocument'
> {
  isSaving: boolean;
  /** Saves the current document and reports the outcome in a toast. */
  saveDocument: (projectId: string, captureThumbnail: () => Promise<string>) => void;
}

function describeSaveError(error: unknown): string {
  return error instanceof RecordTooLargeError
    ? 'Not saved: this item is over 1 MB. Remove some marks or notes, then save again.'
    : 'Not saved. Your work is still here. Check that the phone has free space, then save again.';
}

export function useItemSave<Content extends ItemContent>(
  session: EditorSession<Content>,
  document: ItemDocument<Content>,
  unitSystem: UnitSystem,
  onFailure: () => void,
): SaveControls<Content> {
  const dispatch = useAppDispatch();
  const [{itemId, projectId, isNew, baseDocument}, setSession] = useState(session);

  const {runAction: saveDocument, isPending: isSaving} = useAsyncAction(
    async (targetProjectId: string, captureThumbnail: () => Promise<string>) => {
      const thumbnailBase64 = await captureThumbnail().catch(() => null);
      try {
        await dispatch(
          saveItem({itemId, projectId: targetProjectId, unitSystem, document, thumbnailBase64}),
        );
      } catch (error) {
        showToast('error', describeSaveError(error));
        onFailure();
        throw error;
      }
      setSession({...session, projectId: targetProjectId, isNew: false, baseDocument: document});
      showToast('success', 'Saved');
    },
  );

  return {projectId, isNew, baseDocument, isSaving, saveDocument};
}
