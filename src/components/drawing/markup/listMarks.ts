import {
  getShapeReading,
  type MarkupContent,
  type Shape,
  type ShapeKind,
} from '../../../domain/markup/markupContent';
import type {Reading} from '../../../domain/measurement/measurementContent';

const KIND_NAMES: Record<ShapeKind, string> = {
  line: 'Line',
  circle: 'Circle',
  square: 'Square',
  freeform: 'Freeform',
  text: 'Note',
};

export interface ListedMark {
  /** Numbered within its kind, such as "Line 2". */
  name: string;
  shape: Shape;
  reading: Reading | undefined;
}

export function listMarks({shapes, readings}: MarkupContent): ListedMark[] {
  const countsByKind = {line: 0, circle: 0, square: 0, freeform: 0, text: 0};
  return shapes.map(shape => {
    countsByKind[shape.kind] += 1;
    return {
      name: `${KIND_NAMES[shape.kind]} ${countsByKind[shape.kind]}`,
      shape,
      reading: getShapeReading(readings, shape),
    };
  });
}
