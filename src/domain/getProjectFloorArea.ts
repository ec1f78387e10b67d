import {sumNumbers} from '../utils/sumNumbers';
import type {FloorArea, Item} from './item';

interface ProjectFloorArea {
  /** Null if no room plan has an area. An estimate if the area of any room is one. */
  floorArea: FloorArea | null;
  /** Room plans that have no area, and so are not part of `floorArea`. */
  unfinishedRoomCount: number;
}

/** Sums the floor areas of the room plans among `items`. */
export function getProjectFloorArea(items: readonly Item[]): ProjectFloorArea {
  const rooms = items.filter(item => item.type === 'roomplan');
  const areas = rooms.flatMap(room => room.floorArea ?? []);
  const totalArea = {
    areaMm2: sumNumbers(areas.map(area => area.areaMm2)),
    isEstimate: areas.some(area => area.isEstimate),
  };
  return {
    floorArea: areas.length > 0 ? totalArea : null,
    unfinishedRoomCount: rooms.length - areas.length,
  };
}
