import {useRef, useState} from 'react';
import type {OneFingerHandlers} from '../../../components/canvas/useOneFingerGesture';
import {unprojectPoint} from '../../../components/drawing/roomPlan/planProjection';
import {addPoints, getDistance, subtractPoints, type Point} from '../../../domain/geometry/point';
import {wrapIndex} from '../../../domain/geometry/polygon';
import {applyAlignment, findAlignment, type Alignment} from '../../../domain/roomPlan/alignPoint';
import {insertVertex, moveVertex} from '../../../domain/roomPlan/vertexEdits';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {findHandle, type Handle} from './hitTesting';
import type {PlanView} from './usePlanView';

const GUIDE_TOLERANCE = 10;
/** A drag that ends this close to its start is no edit, and so clears no length. */
const MIN_DRAG_DISTANCE = 1;

/** A drag in progress, in plan units. */
export interface VertexDrag {
  position: Point;
  adjacentVertices: [previous: Point, next: Point];
  alignment: Alignment;
}

interface DragStart {
  handle: Handle;
  /** From the finger to the handle, so that the handle does not jump under the finger. */
  touchOffset: Point;
}

function getVertexDrag(
  {handle, touchOffset}: DragStart,
  touchPath: readonly Point[],
  view: PlanView,
): VertexDrag {
  const {vertices} = view.geometry;
  const getVertex = (offset: number) => vertices[wrapIndex(handle.index + offset, vertices.length)];
  const adjacentVertices: [Point, Point] = [
    getVertex(handle.kind === 'vertex' ? -1 : 0),
    getVertex(1),
  ];
  const point = addPoints(view.convertToPlanPoint(touchPath[touchPath.length - 1]), touchOffset);
  const alignment = findAlignment(point, adjacentVertices, GUIDE_TOLERANCE);
  return {position: applyAlignment(point, alignment), adjacentVertices, alignment};
}

/** Drags a handle with one finger. The plan is edited once, on release. */
export function useVertexDrag(
  editor: RoomPlanEditorState,
  view: PlanView,
): {dragHandlers: Omit<OneFingerHandlers, 'onTap'>; drag: VertexDrag | null} {
  const dragStartRef = useRef<DragStart | null>(null);
  const [drag, setDrag] = useState<VertexDrag | null>(null);

  function handleDragStart(viewportPoint: Point): void {
    const point = view.convertToPlanPoint(viewportPoint);
    const handle = findHandle(point, view.geometry);
    dragStartRef.current = handle && {handle, touchOffset: subtractPoints(handle.position, point)};
  }

  function handleDragRelease(touchPath: readonly Point[]): void {
    if (!dragStartRef.current) {
      return;
    }
    const {handle} = dragStartRef.current;
    const {position} = getVertexDrag(dragStartRef.current, touchPath, view);
    if (getDistance(position, handle.position) >= MIN_DRAG_DISTANCE) {
      const editVertex = handle.kind === 'vertex' ? moveVertex : insertVertex;
      editor.applySketchEdit(
        editVertex(editor.room.content, handle.index, unprojectPoint(position, view.projection)),
      );
    }
  }

  return {
    drag,
    dragHandlers: {
      onDragStart: handleDragStart,
      onDragUpdate: touchPath =>
        setDrag(dragStartRef.current && getVertexDrag(dragStartRef.current, touchPath, view)),
      onDragRelease: handleDragRelease,
      onDragFinalize: () => setDrag(null),
    },
  };
}
