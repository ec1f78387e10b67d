import {MARK_COLORS} from '../../src/components/drawing/markup/markColors';
import type {Point} from '../../src/domain/geometry/point';
import type {MarkupContent, Shape} from '../../src/domain/markup/markupContent';

const [YELLOW, RED] = MARK_COLORS;

const DIMENSIONS: {id: string; label: string; valueMm: number; points: Point[]}[] = [
  {
    id: 'window',
    label: 'Window width',
    valueMm: 1100,
    points: [
      {x: 0.451, y: 0.29},
      {x: 0.888, y: 0.283},
    ],
  },
  {
    id: 'splashback',
    label: 'Splashback height',
    valueMm: 520,
    points: [
      {x: 0.29, y: 0.441},
      {x: 0.29, y: 0.585},
    ],
  },
  {
    id: 'gap',
    label: 'Dishwasher gap',
    valueMm: 600,
    points: [
      {x: 0.21, y: 0.728},
      {x: 0.475, y: 0.735},
    ],
  },
  {
    id: 'worktop',
    label: 'Floor to worktop',
    valueMm: 870,
    points: [
      {x: 0.604, y: 0.639},
      {x: 0.604, y: 0.917},
    ],
  },
];

const dimensionLines = DIMENSIONS.map(({id, points}): Shape => ({
  id: `${id}-line`,
  kind: 'line',
  points,
  color: YELLOW.color,
  strokeWidth: 2,
  text: null,
  readingId: `${id}-reading`,
}));

/** The "Sink wall" mark-up of kitchen.jpg. */
export const SAMPLE_MARKUP: MarkupContent = {
  type: 'markup',
  photoSize: {width: 1200, height: 1600},
  shapes: [
    ...dimensionLines,
    {
      id: 'tap-circle',
      kind: 'circle',
      points: [
        {x: 0.585, y: 0.479},
        {x: 0.757, y: 0.608},
      ],
      color: RED.color,
      strokeWidth: 2,
      text: null,
      readingId: null,
    },
    {
      id: 'tap-note',
      kind: 'text',
      points: [{x: 0.671, y: 0.444}],
      color: RED.color,
      strokeWidth: 2,
      text: 'Replace tap',
      readingId: null,
    },
  ],
  readings: DIMENSIONS.map(({id, label, valueMm}) => ({
    id: `${id}-reading`,
    valueMm,
    source: 'laser',
    deviceId: null,
    entryUnitSystem: null,
    label,
  })),
};
