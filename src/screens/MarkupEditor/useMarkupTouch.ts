import {useRef, useState} from 'react';
import type {OneFingerHandlers} from '../../components/canvas/useOneFingerGesture';
import {addPoints, getDistance, type Point} from '../../domain/geometry/point';
import {applyDrag, MIN_SHAPE_SIZE_PT, type DragResult} from '../../domain/markup/applyDrag';
import {findShapeAtPoint} from '../../domain/markup/findShapeAtPoint';
import type {MarkupLayout} from '../../domain/markup/layOutMarkup';
import {createShape, updateShape} from '../../domain/markup/markupContent';
import {convertToStoredPoints} from '../../domain/markup/photoFrame';
import {getTouchableLayout, isOnPhoto, startDrag, type Drag} from '../../domain/markup/startDrag';
import {createId} from '../../utils/createId';
import type {MarkupEditorState} from './useMarkupEditor';

interface MarkupTouch {
  handlers: OneFingerHandlers;
  /** The drag in progress. The document changes once, on release. */
  dragPreview: DragResult | null;
}

/** Turns taps and drags into edits. `viewportOrigin` is the viewport's top-left vertex as a frame point. */
export function useMarkupTouch(
  editor: MarkupEditorState,
  layout: MarkupLayout,
  viewportOrigin: Point,
): MarkupTouch {
  const {tool, selectedShape, newShapeStyle} = editor;
  const dragRef = useRef<Drag | null>(null);
  const [dragPreview, setDragPreview] = useState<DragResult | null>(null);

  const convertToFramePoint = (viewportPoint: Point) => addPoints(viewportOrigin, viewportPoint);
  const getDragResult = (touchPath: readonly Point[]) =>
    dragRef.current && applyDrag(dragRef.current, touchPath.map(convertToFramePoint), layout.frame);

  function handleTap(viewportPoint: Point): void {
    const point = convertToFramePoint(viewportPoint);
    const shape = findShapeAtPoint(getTouchableLayout(layout, tool), point);
    editor.selectShape(shape?.id ?? null);
    if (shape?.kind === 'text' && (tool === 'text' || shape === selectedShape)) {
      editor.openSheet({kind: 'note', shape});
    } else if (tool === 'text' && isOnPhoto(point, layout)) {
      const points = convertToStoredPoints([point], layout.frame);
      editor.startNote({...createShape(createId(), 'text', newShapeStyle), points});
    }
  }

  function handleDragStart(startPoint: Point): void {
    const context = {layout, tool, selectedShape, newShapeId: createId(), newShapeStyle};
    dragRef.current = startDrag(convertToFramePoint(startPoint), context);
    if (dragRef.current?.kind === 'move') {
      editor.selectShape(dragRef.current.shape.id);
    }
  }

  function handleDragRelease(touchPath: readonly Point[]): void {
    const result = getDragResult(touchPath);
    if (!result || result.isTooSmall) {
      // A gloved tap often slips past the drag threshold.
      if (touchPath.every(point => getDistance(point, touchPath[0]) < MIN_SHAPE_SIZE_PT)) {
        handleTap(touchPath[0]);
      }
      return;
    }
    const {id, points} = result.shape;
    const isNewShape = dragRef.current?.shape.points.length === 0;
    if (isNewShape) {
      editor.addShape(result.shape);
    } else {
      editor.editContent(content => updateShape(content, id, {points}));
    }
  }

  return {
    dragPreview,
    handlers: {
      onTap: handleTap,
      onDragStart: handleDragStart,
      onDragUpdate: touchPath => setDragPreview(getDragResult(touchPath)),
      onDragRelease: handleDragRelease,
      onDragFinalize: () => {
        dragRef.current = null;
        setDragPreview(null);
      },
    },
  };
}
