import type {FC} from 'react';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {discardDraft} from '../../core/editor.thunks';
import type {Draft} from '../../domain/item';
import {useAppDispatch} from '../../hooks/useAppStore';

interface DiscardDraftSheetProps {
  draft: Draft;
  onClose: () => void;
}

export const DiscardDraftSheet: FC<DiscardDraftSheetProps> = ({draft, onClose}) => {
  const dispatch = useAppDispatch();

  const handleConfirm = async () => {
    await dispatch(discardDraft(draft.itemId));
    onClose();
  };

  return (
    <ConfirmSheet
      title="Discard unsaved work?"
      message={`Everything in “${draft.document.title}” that you haven’t saved will be lost.`}
      confirmLabel="Discard"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};
