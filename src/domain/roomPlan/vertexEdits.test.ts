import {
  addOpening,
  createKitchenDinerRoom,
  createUtilityRoom,
} from '../../../dev/sample/sampleRooms';
import {
  createOpeningFixture,
  createSteppedRoom,
  createTypedLength,
} from '../../../test/support/roomPlanFixtures';
import {getRoomFigures} from './getRoomFigures';
import {deleteOpening, upsertOpening} from './openings';
import {flipHorizontally, rotateQuarterTurn} from './roomTemplates';
import {replaceSketch} from './sketchEdits';
import {insertVertex, moveVertex, removeVertex, transformRoom} from './vertexEdits';
import {setWallLength} from './wallLengths';

const KITCHEN = createKitchenDinerRoom();

function getLengthsMm({content}) {
  return content.walls.map(wall => wall.lengthMm);
}

describe('moveVertex', () => {
  const result = moveVertex(KITCHEN, 3, {x: 2000, y: 2000});

  it('clears the lengths of the two adjacent walls only', () => {
    expect(getLengthsMm(result)).toEqual([5200, 3200, null, null, 3200, 5600]);
  });

  it('solves to an outline with the vertex at its new position', () => {
    expect(result.content.walls[3].startVertex).toEqual({
      x: expect.closeTo(2000),
      y: expect.closeTo(2000),
    });
  });

  it('keeps the openings', () => {
    expect(result.content.openings).toEqual(KITCHEN.openings);
  });

  it('rejects a position that makes walls cross', () => {
    expect(moveVertex(KITCHEN, 3, {x: 2000, y: -500})).toEqual({errorCode: 'selfIntersection'});
  });
});

describe('insertVertex', () => {
  it('replaces the split wall with two unmeasured walls', () => {
    expect(getLengthsMm(insertVertex(KITCHEN, 1, {x: 5200, y: 1600}))).toEqual([
      5200,
      null,
      null,
      2000,
      2400,
      3200,
      5600,
    ]);
  });

  it('passes an opening beyond the vertex to the new wall, at the same position', () => {
    const {content} = insertVertex(KITCHEN, 0, {x: 1500, y: 0});

    expect(content.openings[0]).toMatchObject({wallId: content.walls[1].id, offsetMm: 400});
  });

  it('rejects wall 101', () => {
    expect(insertVertex(createSteppedRoom(100), 0, {x: 250, y: 0})).toEqual({
      errorCode: 'tooManyWalls',
    });
  });
});

describe('removeVertex', () => {
  it.each([
    [3, [5200, 3200, null, 3200, 5600]],
    [5, [5200, 3200, 2000, 2400, null]],
  ])(
    'merges the two walls at vertex %i into one unmeasured wall',
    (vertexIndex, expectedLengthsMm) => {
      expect(getLengthsMm(removeVertex(KITCHEN, vertexIndex))).toEqual(expectedLengthsMm);
    },
  );

  it('passes the openings of the first wall to the last when vertex 0 is removed', () => {
    const {content} = removeVertex(
      addOpening(createUtilityRoom(), 0, {kind: 'door', widthMm: 900, offsetMm: 100}),
      0,
    );

    expect(content.openings[0]).toMatchObject({wallId: content.walls[2].id, offsetMm: 3100});
  });

  it('rejects leaving fewer than 3 vertices', () => {
    expect(removeVertex(removeVertex(createUtilityRoom(), 0).content, 0)).toEqual({
      errorCode: 'tooFewVertices',
    });
  });
});

it.each([rotateQuarterTurn, flipHorizontally])(
  'transformRoom with %p keeps the figures',
  transformPoint => {
    expect(getRoomFigures(transformRoom(KITCHEN, transformPoint))).toEqual(getRoomFigures(KITCHEN));
  },
);

it.each([
  ['moveVertex', content => moveVertex(content, 3, {x: 2000, y: 2000}).content],
  ['insertVertex', content => insertVertex(content, 0, {x: 1500, y: 0}).content],
  ['removeVertex', content => removeVertex(content, 3).content],
  ['transformRoom', content => transformRoom(content, rotateQuarterTurn)],
  ['replaceSketch', content => replaceSketch(content, [])],
  ['setWallLength', content => setWallLength(content, 0, createTypedLength(5210))],
  ['upsertOpening', content => upsertOpening(content, createOpeningFixture())],
  ['deleteOpening', content => deleteOpening(content, content.openings[0].id)],
])('%s keeps quantityInputs', (_name, editContent) => {
  const quantityInputs = {ceilingHeight: {valueMm: 2400, entryUnitSystem: 'metric'}};

  expect(editContent({...KITCHEN, quantityInputs}).quantityInputs).toBe(quantityInputs);
});
