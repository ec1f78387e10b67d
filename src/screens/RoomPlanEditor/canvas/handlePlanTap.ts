import {unprojectPoint} from '../../../components/drawing/roomPlan/planProjection';
import {getDistance, type Point} from '../../../domain/geometry/point';
import {applyAlignment, findAlignment, snapToGrid} from '../../../domain/roomPlan/alignPoint';
import {appendVertex, closeSketch} from '../../../domain/roomPlan/sketchEdits';
import {insertVertex} from '../../../domain/roomPlan/vertexEdits';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {getGridSpacing} from './GridBackground';
import {findHandle, findTapTarget, TOUCH_RADIUS} from './hitTesting';
import type {PlanView} from './usePlanView';

const GUIDE_TOLERANCE = 15;

function extendSketch(
  editor: RoomPlanEditorState,
  {geometry, projection}: PlanView,
  point: Point,
): void {
  const {content} = editor.room;
  if (geometry.vertices.length > 0 && getDistance(point, geometry.vertices[0]) <= TOUCH_RADIUS) {
    editor.applySketchEdit(closeSketch(content));
    return;
  }
  const sketchPoint = unprojectPoint(point, projection);
  const guideAnchors = [...content.sketch.slice(0, 1), ...content.sketch.slice(-1)];
  const alignment = findAlignment(sketchPoint, guideAnchors, GUIDE_TOLERANCE / projection.scale);
  const vertex = applyAlignment(
    snapToGrid(sketchPoint, getGridSpacing(projection.scale)),
    alignment,
  );
  editor.applySketchEdit(appendVertex(content, vertex));
}

function pressHandle(
  editor: RoomPlanEditorState,
  {geometry, projection}: PlanView,
  point: Point,
): void {
  const handle = findHandle(point, geometry);
  if (handle?.kind === 'midpoint') {
    editor.applySketchEdit(
      insertVertex(editor.room.content, handle.index, unprojectPoint(handle.position, projection)),
    );
  } else {
    editor.selectVertex(handle?.index ?? null);
  }
}

function selectTarget(
  editor: RoomPlanEditorState,
  {geometry, wallLabels}: PlanView,
  point: Point,
): void {
  const target = findTapTarget(point, geometry, wallLabels);
  editor.selectWall(target?.wallIndex ?? null);
  if (target?.opening) {
    editor.openSheet({kind: 'opening', wallIndex: target.wallIndex, opening: target.opening});
  }
}

export function handlePlanTap(
  editor: RoomPlanEditorState,
  view: PlanView,
  viewportPoint: Point,
): void {
  const point = view.convertToPlanPoint(viewportPoint);
  switch (editor.mode) {
    case 'freehand':
      return extendSketch(editor, view, point);
    case 'vertices':
      return pressHandle(editor, view, point);
    case 'walls':
      return selectTarget(editor, view, point);
  }
}
