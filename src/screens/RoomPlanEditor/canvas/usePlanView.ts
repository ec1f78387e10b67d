import {useMemo} from 'react';
import type {CanvasZoom} from '../../../components/canvas/useCanvasZoom';
import {layOutWallLabels} from '../../../components/drawing/roomPlan/layOutWallLabels';
import {
  getPlanGeometry,
  getRoomBounds,
  type PlanGeometry,
} from '../../../components/drawing/roomPlan/planGeometry';
import type {WallLabel} from '../../../components/drawing/roomPlan/planLabel';
import {LABEL_MARGIN} from '../../../components/drawing/roomPlan/planMetrics';
import {
  getFittedProjection,
  IDENTITY_PROJECTION,
  type PlanProjection,
} from '../../../components/drawing/roomPlan/planProjection';
import {formatWallLabels} from '../../../components/drawing/roomPlan/roomPlanText';
import {scalePoint, subtractPoints, type Point, type Size} from '../../../domain/geometry/point';
import {getKnownLengthMm} from '../../../domain/roomPlan/analyzeRoom';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {spacing} from '../../../theme/metrics';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {TOOLBAR_HEIGHT} from './CanvasToolbar';

const ORIGIN: Point = {x: 0, y: 0};

/** The part of the plan that is on screen, in plan units, which are screen points at any zoom. */
export interface PlanView {
  /** The view's top-left vertex, in the coordinates of the unzoomed canvas. */
  origin: Point;
  projection: PlanProjection;
  geometry: PlanGeometry;
  wallLabels: WallLabel[];
  /** The whole plan on the unzoomed canvas. */
  fittedGeometry: PlanGeometry;
  convertToPlanPoint: (viewportPoint: Point) => Point;
}

/** On a very low canvas, the plan takes priority over the space for its labels. */
function getFitMargin({height}: Size): number {
  return Math.min(LABEL_MARGIN + spacing.xs, height / 4);
}

export function usePlanView(
  {room, mode, lengthUnit, selectedWallIndex}: RoomPlanEditorState,
  size: Size,
  zoom: CanvasZoom,
): PlanView {
  // At scale 1 the view holds the whole plan, so a pan changes nothing here.
  const origin = zoom.scale === 1 ? ORIGIN : zoom.convertToContentPoint(ORIGIN);
  const {x, y} = origin;

  const uncoveredSize = useMemo(() => ({...size, height: size.height - TOOLBAR_HEIGHT}), [size]);

  const fittedProjection = useMemo(
    () =>
      mode === 'freehand'
        ? IDENTITY_PROJECTION
        : getFittedProjection(getRoomBounds(room), uncoveredSize, getFitMargin(uncoveredSize)),
    [room, mode, uncoveredSize],
  );

  const projection = useMemo(
    () => ({
      scale: fittedProjection.scale * zoom.scale,
      offset: scalePoint(subtractPoints(fittedProjection.offset, {x, y}), zoom.scale),
    }),
    [fittedProjection, x, y, zoom.scale],
  );

  const fittedGeometry = useMemo(
    () => getPlanGeometry(room, fittedProjection),
    [room, fittedProjection],
  );
  const geometry = useMemo(() => getPlanGeometry(room, projection), [room, projection]);

  const wallLabels = useMemo(() => {
    const texts = formatWallLabels(room, lengthUnit).map((text, wallIndex) =>
      wallIndex === selectedWallIndex && getKnownLengthMm(room.wallLengths[wallIndex]) === null
        ? `${getWallName(wallIndex)} · next`
        : text,
    );
    return layOutWallLabels(geometry, texts, uncoveredSize);
  }, [room, geometry, lengthUnit, selectedWallIndex, uncoveredSize]);

  return {
    origin,
    projection,
    geometry,
    wallLabels,
    fittedGeometry,
    convertToPlanPoint: viewportPoint =>
      scalePoint(subtractPoints(zoom.convertToContentPoint(viewportPoint), origin), zoom.scale),
  };
}
