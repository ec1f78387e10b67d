import type {FC} from 'react';
import {getFittedGeometry} from '../../components/drawing/roomPlan/planGeometry';
import {RoomPlanDrawing} from '../../components/drawing/roomPlan/RoomPlanDrawing';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {IconTile} from '../../components/layout/IconTile';
import type {Size} from '../../domain/geometry/point';
import type {AnalyzedRoom} from '../../domain/roomPlan/analyzeRoom';

const MARGIN = 26;

interface RoomPlanThumbnailProps {
  room: AnalyzedRoom;
  size: Size;
}

export const RoomPlanThumbnail: FC<RoomPlanThumbnailProps> = ({room, size}) =>
  room.content.sketch.length > 1 ? (
    <RoomPlanDrawing room={room} geometry={getFittedGeometry(room, size, MARGIN)} size={size} />
  ) : (
    <IconTile {...ADD_ON_ICONS.roomplan} size={64} />
  );
