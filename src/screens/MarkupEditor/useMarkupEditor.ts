import {useEffect, useState} from 'react';
import {MARK_COLORS} from '../../components/drawing/markup/markColors';
import type {EditorSession} from '../../core/editor.thunks';
import type {MeasuredLength} from '../../domain/length/measuredLength';
import {LIMITS} from '../../domain/limits';
import {
  appendShape,
  findExceededLimit,
  getShapeReading,
  setShapeReading,
  updateShape,
  type MarkupContent,
  type MarkupLimit,
  type Shape,
  type ShapeStyle,
} from '../../domain/markup/markupContent';
import type {Tool} from '../../domain/markup/startDrag';
import {useItemEditor, type ItemEditor} from '../../hooks/editor/useItemEditor';
import {useLaserReading, type LaserControls} from '../../hooks/useLaserReading';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {createId} from '../../utils/createId';
import {showToast} from '../../utils/toasts';
import {useShapeSelection} from './useShapeSelection';

const DEFAULT_STYLE: ShapeStyle = {color: MARK_COLORS[0].color, strokeWidth: 2};

const LIMIT_MESSAGES: Record<MarkupLimit, string> = {
  shapeCount: `Not added: a photo holds ${LIMITS.shapeCount} marks. Delete one to make room.`,
  pointCount:
    'Not added: this photo can’t hold any more drawing. Delete a freeform mark to make room.',
};

export type MarkupSheetState =
  | {kind: 'marks' | 'replacePhoto'}
  | {kind: 'markMenu' | 'newNote' | 'note' | 'readingValue' | 'readingLabel'; shape: Shape};

export interface MarkupEditorState extends ItemEditor<MarkupContent, MarkupSheetState> {
  laser: LaserControls;
  tool: Tool;
  selectTool: (tool: Tool) => void;
  selectedShape: Shape | undefined;
  selectShape: (shapeId: string | null) => void;
  /** The selected shape, if it can carry a reading. */
  readingTarget: Shape | undefined;
  newShapeStyle: ShapeStyle;
  /** Restyles the selected shape and the shapes that are drawn next. */
  changeStyle: (changes: Partial<ShapeStyle>) => void;
  /** Adds and selects `shape`, or reports the limit that it exceeds. */
  addShape: (shape: Shape) => void;
  /** Asks for the text of a new text shape, or reports the limit that it exceeds. */
  startNote: (shape: Shape) => void;
  setLength: (shape: Shape, length: MeasuredLength) => void;
}

export function useMarkupEditor(session: EditorSession<MarkupContent>): MarkupEditorState {
  const editor = useItemEditor<MarkupContent, MarkupSheetState>(session);
  const {content} = editor.document;
  const [tool, setTool] = useState<Tool>('line');
  const [newShapeStyle, setNewShapeStyle] = useState(DEFAULT_STYLE);
  const {selectedShape, selectShape, selectNewShape} = useShapeSelection(content.shapes);
  const readingTarget = selectedShape?.kind === 'text' ? undefined : selectedShape;

  const laser = useLaserReading({
    isEnabled: editor.isAcceptingInput,
    hasEmptyTarget: readingTarget?.readingId === null,
    onLength: length => readingTarget && setLength(readingTarget, length),
  });
  // "Take from device" applies only to the shape that was selected when it was pressed.
  const cancelRequest = useLatestCallback(laser.cancelRequest);
  useEffect(cancelRequest, [readingTarget?.id, cancelRequest]);

  function setLength(shape: Shape, length: MeasuredLength): void {
    const label = getShapeReading(content.readings, shape)?.label ?? null;
    const reading = {...length, id: createId(), label};
    editor.editContent(previous => setShapeReading(previous, shape.id, reading));
  }

  /** Returns false, after showing the reason, if `shape` exceeds a limit. */
  function checkLimits(shape: Shape): boolean {
    const exceededLimit = findExceededLimit(content, shape.points.length);
    if (exceededLimit) {
      showToast('error', LIMIT_MESSAGES[exceededLimit]);
    }
    return exceededLimit === null;
  }

  function addShape(shape: Shape): void {
    if (checkLimits(shape)) {
      editor.editContent(previous => appendShape(previous, shape));
      selectNewShape(shape.id);
    }
  }

  function startNote(shape: Shape): void {
    if (checkLimits(shape)) {
      editor.openSheet({kind: 'newNote', shape});
    }
  }

  function selectTool(nextTool: Tool): void {
    setTool(nextTool);
    selectShape(nextTool === 'select' && selectedShape ? selectedShape.id : null);
  }

  function changeStyle(changes: Partial<ShapeStyle>): void {
    setNewShapeStyle({...newShapeStyle, ...changes});
    if (selectedShape) {
      editor.editContent(previous => updateShape(previous, selectedShape.id, changes));
    }
  }

  return {
    ...editor,
    laser,
    tool,
    selectTool: useLatestCallback(selectTool),
    selectedShape,
    selectShape,
    readingTarget,
    newShapeStyle,
    changeStyle: useLatestCallback(changeStyle),
    addShape,
    startNote,
    setLength,
  };
}
