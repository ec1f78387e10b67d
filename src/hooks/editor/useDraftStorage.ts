import {useEffect, useRef} from 'react';
import {closeEditorSession, deleteDraft, writeDraft} from '../../core/editor.thunks';
import type {Draft} from '../../domain/item';
import {showToast} from '../../utils/toasts';
import {useAppDispatch} from '../useAppStore';
import {useServices} from '../useServices';

/** Keeps a stored draft for exactly as long as `isDirty`, and deletes unused photos when the editor closes. */
export function useDraftStorage(
  {itemId, projectId, unitSystem, document}: Omit<Draft, 'updatedAt'>,
  isDirty: boolean,
): void {
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const hasDraftRef = useRef(false);

  useEffect(() => {
    if (isDirty) {
      dispatch(writeDraft({itemId, projectId, unitSystem, document})).catch(error => {
        crashReporter.capture(error);
        showToast('error', 'Couldn’t keep a recovery copy. Save before you close the app.');
      });
    } else if (hasDraftRef.current) {
      dispatch(deleteDraft(itemId)).catch(error => crashReporter.capture(error));
    }
    hasDraftRef.current = isDirty;
  }, [isDirty, itemId, projectId, unitSystem, document, dispatch, crashReporter]);

  useEffect(() => () => void dispatch(closeEditorSession(itemId)), [itemId, dispatch]);
}
