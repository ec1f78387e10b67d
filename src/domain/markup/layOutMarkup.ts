import type {Rectangle} from '../geometry/rectangle';
import {hasOverlap} from '../geometry/rectangle';
import {formatLength} from '../length/formatLength';
import type {LengthUnit} from '../length/units';
import {getLabelCandidates, LABEL_EDGE_MARGIN} from './getLabelCandidates';
import {MARK_METRICS} from './markMetrics';
import {getShapeReading, type MarkupContent, type Shape} from './markupContent';
import {measureLabel, type LabelSize} from './measureLabel';
import type {PhotoFrame} from './photoFrame';
import {getLineEndpoints} from './shapeGeometry';

/** A note or a formatted reading, with its box in frame points. */
export interface Label extends Rectangle, LabelSize {
  shapeId: string;
  isNote: boolean;
  text: string;
  color: string;
}

export interface MarkupLayout {
  frame: PhotoFrame;
  shapes: Shape[];
  /** Back to front. */
  labels: Label[];
}

function layOutLabel(
  shape: Shape,
  text: string,
  frame: PhotoFrame,
  obstacles: readonly Rectangle[],
): Label {
  const isNote = shape.kind === 'text';
  const {noteFontSize, valueFontSize} = MARK_METRICS[shape.strokeWidth];
  const margins = 2 * LABEL_EDGE_MARGIN * frame.markScale;
  const size = measureLabel(text, (isNote ? noteFontSize : valueFontSize) * frame.markScale, {
    width: frame.width - margins,
    height: frame.height - margins,
  });
  const candidates = getLabelCandidates(shape, size, frame);
  const freeBox = candidates.find(box => !obstacles.some(obstacle => hasOverlap(box, obstacle)));
  return {
    ...size,
    ...(freeBox ?? candidates[0]),
    shapeId: shape.id,
    isNote,
    text,
    color: shape.color,
  };
}

/** Positions every label. Notes stay where the user put them; values avoid other labels and line ends. */
export function layOutMarkup(
  {shapes, readings}: Pick<MarkupContent, 'shapes' | 'readings'>,
  frame: PhotoFrame,
  lengthUnit: LengthUnit,
): MarkupLayout {
  const labels = shapes.flatMap(shape =>
    shape.text ? layOutLabel(shape, shape.text, frame, []) : [],
  );
  const endpointBoxes = getLineEndpoints(shapes, frame).map(point => ({
    ...point,
    width: 0,
    height: 0,
  }));

  for (const shape of shapes) {
    const reading = getShapeReading(readings, shape);
    if (reading) {
      const text = formatLength(reading.valueMm, lengthUnit);
      labels.push(layOutLabel(shape, text, frame, [...labels, ...endpointBoxes]));
    }
  }
  return {frame, shapes, labels};
}

/** Returns the part of `layout` whose shape ids satisfy `isIncluded`. */
export function filterLayout(
  {frame, shapes, labels}: MarkupLayout,
  isIncluded: (shapeId: string) => boolean,
): MarkupLayout {
  return {
    frame,
    shapes: shapes.filter(shape => isIncluded(shape.id)),
    labels: labels.filter(label => isIncluded(label.shapeId)),
  };
}
