import {useCallback, useState} from 'react';
import type {EditorSession} from '../../core/editor.thunks';
import {selectIsAddOnEnabled} from '../../core/settings.slice';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemContent, ItemDocument} from '../../domain/item';
import type {LengthUnit, UnitSystem} from '../../domain/length/units';
import {useAppSelector} from '../useAppStore';
import {useDisplayUnit} from '../useDisplayUnit';
import {useDraftStorage} from './useDraftStorage';
import {useEditHistory, type UndoControls} from './useEditHistory';
import {useItemSave, type SaveControls} from './useItemSave';
import {useLeaveGuard} from './useLeaveGuard';

export interface SheetState {
  kind: string;
}

/** The sheets that EditorScreen renders for every editor. */
interface SharedSheet {
  kind: 'rename' | 'projectPicker' | 'photo' | 'recoveredDraft' | 'leave';
}

/** The edit and sheet functions have stable identities. */
export interface ItemEditor<Content extends ItemContent, OwnSheet extends SheetState = never>
  extends UndoControls, SaveControls<Content> {
  itemId: string;
  document: ItemDocument<Content>;
  isDirty: boolean;
  isReadOnly: boolean;
  /** False while the editor is read-only or covered by a sheet. */
  isAcceptingInput: boolean;
  /** Applies a pure function as one undo step. Returning the argument unchanged adds no step. */
  editDocument: (
    getNextDocument: (document: ItemDocument<Content>) => ItemDocument<Content>,
  ) => void;
  /** As `editDocument`, for the content alone. */
  editContent: (getNextContent: (content: Content) => Content) => void;
  discardEdits: () => void;
  unitSystem: UnitSystem;
  lengthUnit: LengthUnit;
  setUnitSystem: (unitSystem: UnitSystem) => void;
  sheet: SharedSheet | OwnSheet | null;
  openSheet: (sheet: SharedSheet | OwnSheet) => void;
  /** Closes the sheet and cancels a pending attempt to leave. */
  closeSheet: () => void;
}

/** The state that all editors share: document, undo, draft, save, leave guard, units and the open sheet. */
export function useItemEditor<Content extends ItemContent, OwnSheet extends SheetState>(
  session: EditorSession<Content>,
): ItemEditor<Content, OwnSheet> {
  const {itemId} = session;
  const {
    state: document,
    editState: editDocument,
    resetHistory,
    ...undoControls
  } = useEditHistory(session.initialDocument);
  const [unitSystem, setUnitSystem] = useState(session.unitSystem);
  const [openedSheet, setOpenedSheet] = useState<SharedSheet | OwnSheet | null>(
    session.shouldConfirmDraft ? {kind: 'recoveredDraft'} : null,
  );
  const isReadOnly = !useAppSelector(state =>
    selectIsAddOnEnabled(state, ADD_ONS_BY_ITEM_TYPE[document.content.type].id),
  );

  const saveControls = useItemSave(session, document, unitSystem, () => cancelLeave());
  const {projectId, isNew, baseDocument, isSaving} = saveControls;
  const isDirty = document !== baseDocument;
  useDraftStorage({itemId, projectId: isNew ? projectId : null, unitSystem, document}, isDirty);

  const {isLeavePending, cancelLeave} = useLeaveGuard(isDirty || isSaving);
  const leaveSheet: SharedSheet | null =
    isLeavePending && isDirty && !isSaving ? {kind: 'leave'} : null;
  const sheet = openedSheet ?? leaveSheet;

  const editContent = useCallback(
    (getNextContent: (content: Content) => Content) =>
      editDocument(previous => {
        const content = getNextContent(previous.content);
        return content === previous.content ? previous : {...previous, content};
      }),
    [editDocument],
  );

  const closeSheet = useCallback(() => {
    setOpenedSheet(null);
    cancelLeave();
  }, [cancelLeave]);

  return {
    ...undoControls,
    ...saveControls,
    saveDocument: (...parameters) => {
      setOpenedSheet(null);
      saveControls.saveDocument(...parameters);
    },
    itemId,
    document,
    isDirty,
    isReadOnly,
    isAcceptingInput: !isReadOnly && sheet === null,
    editDocument,
    editContent,
    discardEdits: () => resetHistory(baseDocument),
    unitSystem,
    lengthUnit: useDisplayUnit(unitSystem),
    setUnitSystem,
    sheet,
    openSheet: setOpenedSheet,
    closeSheet,
  };
}
