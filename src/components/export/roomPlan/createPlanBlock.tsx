import {View} from 'react-native';
import {getFitScale} from '../../../domain/geometry/rectangle';
import type {AnalyzedRoom} from '../../../domain/roomPlan/analyzeRoom';
import {layOutAreaLabel} from '../../drawing/roomPlan/layOutAreaLabel';
import {layOutWallLabels} from '../../drawing/roomPlan/layOutWallLabels';
import {getPlanGeometry, getRoomBounds} from '../../drawing/roomPlan/planGeometry';
import {LABEL_MARGIN} from '../../drawing/roomPlan/planMetrics';
import {getCenteredProjection} from '../../drawing/roomPlan/planProjection';
import {RoomPlanDrawing} from '../../drawing/roomPlan/RoomPlanDrawing';
import {formatRoomFigures, formatWallLabels} from '../../drawing/roomPlan/roomPlanText';
import {createDrawingBlock} from '../blocks/createDrawingBlock';
import type {PageBlock, PageContext} from '../page/pageTypes';
import {findStandardScale} from './findStandardScale';
import {SCALE_BAR_HEIGHT_PT, ScaleBar} from './ScaleBar';

const PT_PER_PLAN_UNIT = 0.8;
const MARGINS_PT = 2 * LABEL_MARGIN * PT_PER_PLAN_UNIT;
/** The part of the available space that a sketch with no true scale takes. */
const UNSCALED_SIZE_FRACTION = 0.7;

/** Returns the plan at the largest standard scale that fits `maxHeightPt`, and the note that states the scale. */
export function createPlanBlock(
  room: AnalyzedRoom,
  maxHeightPt: number,
  context: PageContext,
): {block: PageBlock; scaleNote: string} {
  const {contentWidthPt, unit, unitSystem, paper} = context;
  const bounds = getRoomBounds(room);
  const maxPtPerMm = getFitScale(bounds, {
    width: contentWidthPt - MARGINS_PT,
    height: maxHeightPt - MARGINS_PT - SCALE_BAR_HEIGHT_PT,
  });
  const standardScale =
    room.solution.status === 'scaled' ? findStandardScale(maxPtPerMm, unitSystem) : null;
  const ptPerMm = standardScale?.ptPerMm ?? maxPtPerMm * UNSCALED_SIZE_FRACTION;

  const planHeightPt = bounds.height * ptPerMm + MARGINS_PT;
  const size = {width: contentWidthPt / PT_PER_PLAN_UNIT, height: planHeightPt / PT_PER_PLAN_UNIT};
  const geometry = getPlanGeometry(
    room,
    getCenteredProjection(bounds, size, ptPerMm / PT_PER_PLAN_UNIT),
  );
  const wallLabels = layOutWallLabels(geometry, formatWallLabels(room, unit), size);
  const areaLabel =
    standardScale && layOutAreaLabel(geometry, formatRoomFigures(room, unit).area, wallLabels);

  const block = createDrawingBlock(
    {
      heightPt: planHeightPt + SCALE_BAR_HEIGHT_PT,
      searchText: 'Plan',
      renderDrawing: (layoutSize, scale) => (
        <View style={layoutSize}>
          <RoomPlanDrawing
            room={room}
            geometry={geometry}
            size={size}
            scale={scale * PT_PER_PLAN_UNIT}
            wallLabels={wallLabels}
            areaLabel={areaLabel}
          />
          {standardScale && <ScaleBar bar={standardScale.bar} scale={scale} />}
        </View>
      ),
    },
    context,
  );
  return {
    block,
    scaleNote: standardScale ? `Scale ${standardScale.name} on ${paper.name}` : 'Not to scale',
  };
}
