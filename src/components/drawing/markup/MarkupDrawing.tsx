import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import type {Rectangle} from '../../../domain/geometry/rectangle';
import {expandRectangle} from '../../../domain/geometry/rectangle';
import type {MarkupLayout} from '../../../domain/markup/layOutMarkup';
import {LabelPlate} from './LabelPlate';
import {ShapeStroke} from './ShapeStroke';

/** In mark units. It keeps the arrowheads of a line along the photo's edge whole. */
const STROKE_OVERHANG = 11;

interface MarkupDrawingProps {
  layout: MarkupLayout;
  /** The part of the frame in which strokes are drawn; all of it by default. It sets the size of the SVG's bitmap. */
  region?: Rectangle;
  isSelected?: boolean;
}

/** Draws strokes and labels. The parent's top-left vertex must be that of the photo. */
export const MarkupDrawing = memo<MarkupDrawingProps>(({layout, region, isSelected = false}) => {
  const {frame, shapes, labels} = layout;
  const {x, y, ...size} = expandRectangle(
    region ?? {x: 0, y: 0, ...frame},
    STROKE_OVERHANG * frame.markScale,
  );
  // Svg truncates its size to integers, which would rescale a fractional viewBox.
  const width = Math.ceil(size.width);
  const height = Math.ceil(size.height);
  return (
    <>
      <Svg
        width={width}
        height={height}
        viewBox={`${x} ${y} ${width} ${height}`}
        style={[styles.strokes, {left: x, top: y}]}>
        {shapes.map(shape => (
          <ShapeStroke key={shape.id} shape={shape} frame={frame} />
        ))}
      </Svg>
      {labels.map(label => (
        <LabelPlate key={label.shapeId} {...label} isSelected={isSelected} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  strokes: {position: 'absolute'},
});
