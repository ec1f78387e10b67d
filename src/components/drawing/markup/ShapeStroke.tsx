import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {MARK_METRICS} from '../../../domain/markup/markMetrics';
import type {Shape} from '../../../domain/markup/markupContent';
import type {PhotoFrame} from '../../../domain/markup/photoFrame';
import {getStrokePath} from './getStrokePath';
import {getContrastColor} from './markColors';

/** In mark units, on each side of the stroke. */
const OUTLINE_WIDTH = 0.9;

interface ShapeStrokeProps {
  shape: Shape;
  frame: PhotoFrame;
}

/** A stroke with a contrasting outline, which keeps it visible on light and dark photos. */
export const ShapeStroke = memo<ShapeStrokeProps>(({shape, frame}) => {
  const path = getStrokePath(shape, frame);
  if (path === null) {
    return null;
  }
  const {lineWidth} = MARK_METRICS[shape.strokeWidth];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={path}
        stroke={getContrastColor(shape.color)}
        strokeOpacity={0.7}
        strokeWidth={(lineWidth + 2 * OUTLINE_WIDTH) * frame.markScale}
      />
      <Path
        testID={`${shape.kind}-stroke`}
        d={path}
        stroke={shape.color}
        strokeWidth={lineWidth * frame.markScale}
      />
    </G>
  );
});
