import {useMemo, useRef, useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {unprojectPoint} from '../../../components/drawing/roomPlan/planProjection';
import {addPoints, getDistance, subtractPoints, type Point} from '../../../domain/geometry/point';
import {wrapIndex} from '../../../domain/geometry/polygon';
import {applyAlignment, findAlignment, type Alignment} from '../../../domain/roomPlan/alignPoint';
import {insertVertex, moveVertex} from '../../../domain/roomPlan/vertexEdits';
import {useLatestCallback} from '../../../hooks/useLatestCallback';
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
  viewportPoint: Point,
  view: PlanView,
): VertexDrag {
  const {vertices} = view.geometry;
  const getVertex = (offset: number) => vertices[wrapIndex(handle.index + offset, vertices.length)];
  const adjacentVertices: [Point, Point] = [
    getVertex(handle.kind === 'vertex' ? -1 : 0),
    getVertex(1),
  ];
  const point = addPoints(view.convertToPlanPoint(viewportPoint), touchOffset);
  const alignment = findAlignment(point, adjacentVertices, GUIDE_TOLERANCE);
  return {position: applyAlignment(point, alignment), adjacentVertices, alignment};
}

/** Drags a handle with one finger. The plan is edited once, on release. */
export function useVertexDrag(
  editor: RoomPlanEditorState,
  view: PlanView,
): {gesture: PanGesture; drag: VertexDrag | null} {
  const dragStartRef = useRef<DragStart | null>(null);
  const [drag, setDrag] = useState<VertexDrag | null>(null);

  const beginDrag = useLatestCallback((viewportPoint: Point) => {
    const point = view.convertToPlanPoint(viewportPoint);
    const handle = findHandle(point, view.geometry);
    dragStartRef.current = handle && {handle, touchOffset: subtractPoints(handle.position, point)};
  });

  const updateDrag = useLatestCallback((event: Point & {numberOfPointers: number}) => {
    // A second finger turns the drag into a pinch or a pan.
    if (event.numberOfPointers > 1) {
      dragStartRef.current = null;
    }
    setDrag(dragStartRef.current && getVertexDrag(dragStartRef.current, event, view));
  });

  const endDrag = useLatestCallback((viewportPoint: Point, isCompleted: boolean) => {
    setDrag(null);
    if (!isCompleted || !dragStartRef.current) {
      return;
    }
    const {handle} = dragStartRef.current;
    const {position} = getVertexDrag(dragStartRef.current, viewportPoint, view);
    if (getDistance(position, handle.position) >= MIN_DRAG_DISTANCE) {
      const editVertex = handle.kind === 'vertex' ? moveVertex : insertVertex;
      editor.applySketchEdit(
        editVertex(editor.room.content, handle.index, unprojectPoint(position, view.projection)),
      );
    }
  });

  const isEnabled = editor.mode === 'vertices';
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('vertex-drag')
        .enabled(isEnabled)
        .maxPointers(1)
        .runOnJS(true)
        .onBegin(beginDrag)
        .onUpdate(updateDrag)
        .onEnd(endDrag),
    [isEnabled, beginDrag, updateDrag, endDrag],
  );
  return {gesture, drag};
}
