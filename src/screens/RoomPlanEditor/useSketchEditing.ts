import {useState} from 'react';
import type {RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import {
  replaceSketch,
  type SketchEditResult,
  type SketchErrorCode,
} from '../../domain/roomPlan/sketchEdits';
import {countMeasuredWalls} from '../../domain/roomPlan/wallLengths';
import type {ItemEditor} from '../../hooks/editor/useItemEditor';
import {formatCount} from '../../utils/formatCount';
import {showToast} from '../../utils/toasts';

/** 'template' and 'freehand' apply to an open sketch; 'walls' and 'vertices' to a closed one. */
type EditorMode = 'template' | 'freehand' | 'walls' | 'vertices';

export interface SketchEditing {
  mode: EditorMode;
  setMode: (mode: EditorMode) => void;
  /** Why the latest edit was refused; null once the content or the mode changes. */
  sketchErrorCode: SketchErrorCode | null;
  applySketchEdit: (result: SketchEditResult) => void;
  /** Empties the plan, as one undo step, and returns to the templates. */
  clearSketch: () => void;
  selectedVertexIndex: number | null;
  selectVertex: (vertexIndex: number | null) => void;
  startVertexEditing: (vertexIndex: number | null) => void;
}

function resolveMode(
  requestedMode: EditorMode,
  {sketch, walls}: RoomPlanContent,
  isReadOnly: boolean,
): EditorMode {
  if (walls.length > 0) {
    return requestedMode === 'vertices' && !isReadOnly ? 'vertices' : 'walls';
  }
  return requestedMode === 'freehand' || sketch.length > 0 || isReadOnly ? 'freehand' : 'template';
}

function reportClearedLengths(previous: RoomPlanContent, next: RoomPlanContent): void {
  const clearedCount = countMeasuredWalls(previous) - countMeasuredWalls(next);
  if (clearedCount > 0) {
    showToast(
      'info',
      `That cleared the length of ${formatCount(clearedCount, 'wall')}. Measure again, or undo.`,
    );
  }
}

export function useSketchEditing({
  document: {content},
  isReadOnly,
  editContent,
}: Pick<ItemEditor<RoomPlanContent>, 'document' | 'isReadOnly' | 'editContent'>): SketchEditing {
  const [requestedMode, setRequestedMode] = useState<EditorMode>('template');
  const [validationError, setValidationError] = useState<{
    content: RoomPlanContent;
    errorCode: SketchErrorCode;
  } | null>(null);
  // A vertex is identified by the wall that starts at it, because edits shift the indices.
  const [vertexWallId, setVertexWallId] = useState<string | null>(null);
  const vertexIndex = content.walls.findIndex(wall => wall.id === vertexWallId);

  const setMode = (mode: EditorMode) => {
    setRequestedMode(mode);
    setValidationError(null);
  };

  const selectVertex = (index: number | null) =>
    setVertexWallId(index === null ? null : content.walls[index].id);

  return {
    mode: resolveMode(requestedMode, content, isReadOnly),
    setMode,
    sketchErrorCode: validationError?.content === content ? validationError.errorCode : null,
    applySketchEdit: result => {
      if ('errorCode' in result) {
        setValidationError({content, errorCode: result.errorCode});
      } else {
        setValidationError(null);
        editContent(() => result.content);
        reportClearedLengths(content, result.content);
      }
    },
    clearSketch: () => {
      setMode('template');
      editContent(previous =>
        previous.sketch.length > 0 ? replaceSketch(previous, []) : previous,
      );
    },
    selectedVertexIndex: vertexIndex === -1 ? null : vertexIndex,
    selectVertex,
    startVertexEditing: index => {
      setMode('vertices');
      selectVertex(index);
    },
  };
}
