import {useEffect, useMemo} from 'react';
import type {EditorSession} from '../../core/editor.thunks';
import type {MeasuredLength} from '../../domain/length/measuredLength';
import {analyzeRoom, getKnownLengthMm, type AnalyzedRoom} from '../../domain/roomPlan/analyzeRoom';
import {createDefaultOpening} from '../../domain/roomPlan/createDefaultOpening';
import {getWallName} from '../../domain/roomPlan/getWallName';
import type {Opening, OpeningKind, RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import {setWallLength} from '../../domain/roomPlan/wallLengths';
import {useItemEditor, type ItemEditor} from '../../hooks/editor/useItemEditor';
import {useLaserReading, type LaserControls} from '../../hooks/useLaserReading';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {showToast} from '../../utils/toasts';
import {useSketchEditing, type SketchEditing} from './useSketchEditing';
import {useWallSelection} from './useWallSelection';

type RoomPlanSheetState =
  | {kind: 'wallList' | 'quantities'}
  | {kind: 'wallLength' | 'wallMenu'; wallIndex: number}
  | {kind: 'opening'; wallIndex: number; opening: Opening};

export interface RoomPlanEditorState
  extends ItemEditor<RoomPlanContent, RoomPlanSheetState>, SketchEditing {
  room: AnalyzedRoom;
  laser: LaserControls;
  /** Null unless the mode is 'walls' and the plan can be edited. */
  selectedWallIndex: number | null;
  selectWall: (wallIndex: number | null) => void;
  /** Records the selected wall's length, or clears it if `length` is null. */
  setSelectedWallLength: (length: MeasuredLength | null) => void;
  /** Opens the form for a new opening, if the wall's length is known. */
  startOpening: (kind: OpeningKind, wallIndex: number) => void;
}

export function useRoomPlanEditor(session: EditorSession<RoomPlanContent>): RoomPlanEditorState {
  const editor = useItemEditor<RoomPlanContent, RoomPlanSheetState>(session);
  const {content} = editor.document;
  const room = useMemo(() => analyzeRoom(content), [content]);
  const sketchEditing = useSketchEditing(editor);
  const selection = useWallSelection(editor.document);
  const selectedWallIndex =
    sketchEditing.mode === 'walls' && !editor.isReadOnly ? selection.wallIndex : null;

  const laser = useLaserReading({
    isEnabled: editor.isAcceptingInput,
    hasEmptyTarget:
      selectedWallIndex !== null && content.walls[selectedWallIndex].lengthMm === null,
    onLength: setSelectedWallLength,
  });
  // "Take from device" applies to one wall.
  const cancelLaserRequest = useLatestCallback(laser.cancelRequest);
  useEffect(cancelLaserRequest, [selectedWallIndex, cancelLaserRequest]);

  function setSelectedWallLength(length: MeasuredLength | null): void {
    if (selectedWallIndex !== null) {
      editor.editContent(previous => setWallLength(previous, selectedWallIndex, length));
    }
  }

  function startOpening(kind: OpeningKind, wallIndex: number): void {
    const wallLengthMm = getKnownLengthMm(room.wallLengths[wallIndex]);
    if (wallLengthMm === null) {
      showToast('info', `Measure wall ${getWallName(wallIndex)} first, then add the ${kind}.`);
      return;
    }
    const wallContext = {
      wallId: content.walls[wallIndex].id,
      wallLengthMm,
      roomOpenings: content.openings,
    };
    editor.openSheet({
      kind: 'opening',
      wallIndex,
      opening: createDefaultOpening(kind, editor.unitSystem, wallContext),
    });
  }

  return {
    ...editor,
    ...sketchEditing,
    undoEdit: () => {
      selection.expectUndo();
      editor.undoEdit();
    },
    room,
    laser,
    selectedWallIndex,
    selectWall: selection.selectWall,
    setSelectedWallLength,
    startOpening,
  };
}
