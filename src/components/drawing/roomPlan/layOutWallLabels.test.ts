import {createKitchenDinerRoom} from '../../../../dev/sample/sampleRooms';
import {createSteppedRoom, createTemplateRoom} from '../../../../test/support/roomPlanFixtures';
import {hasCapsuleOverlap, isCapsuleInside} from '../../../domain/geometry/capsule';
import {analyzeRoom} from '../../../domain/roomPlan/analyzeRoom';
import {layOutWallLabels} from './layOutWallLabels';
import {getFittedGeometry} from './planGeometry';
import {LABEL_MARGIN} from './planMetrics';
import {formatWallLabels} from './roomPlanText';

const BOUNDS = {x: 0, y: 0, width: 366, height: 400};

function getLabels(content) {
  const room = analyzeRoom(content);
  const labels = layOutWallLabels(
    getFittedGeometry(room, BOUNDS, LABEL_MARGIN),
    formatWallLabels(room, 'm'),
    BOUNDS,
  );
  return labels.sort((first, second) => first.wallIndex - second.wallIndex);
}

describe.each([
  ['an L shape with openings', createKitchenDinerRoom()],
  ['a long corridor', createTemplateRoom('rectangle', [40_000, 1000])],
  ['a narrow recess', createTemplateRoom('uShape', [2000, 2000, 150, 2000, 2000, 4000])],
  ['24 walls', createSteppedRoom(24)],
  ['100 walls', createSteppedRoom(100)],
])('in a room with %s', (_name, content) => {
  const labels = getLabels(content);

  it('no label overlaps another', () => {
    expect(
      labels.filter(label =>
        labels.some(other => other !== label && hasCapsuleOverlap(label.plate, other.plate)),
      ),
    ).toEqual([]);
  });

  it('no label leaves the bounds', () => {
    expect(labels.filter(label => !isCapsuleInside(label.plate, BOUNDS))).toEqual([]);
  });
});

it('labels each of 24 walls', () => {
  expect(getLabels(createSteppedRoom(24))).toHaveLength(24);
});

it('distinguishes measured, derived and estimated lengths', () => {
  expect(
    getLabels(createTemplateRoom('lShape', [5200, 3200, 2000])).map(label => label.text),
  ).toEqual(['A · 5.200 m', 'B · 3.200 m', 'C · 2.000 m', 'D ≈ 2.4 m', 'E = 3.200 m', 'F ≈ 5.6 m']);
});

it('shows only the name of a wall that is too short for its length', () => {
  expect(getLabels(createTemplateRoom('rectangle', [40_000, 1000]))[1].text).toBe('B');
});
