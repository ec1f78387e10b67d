import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Size} from '../../../domain/geometry/point';
import {colors} from '../../../theme/colors';

const BASE_SPACING = 20;

/** Returns the cell size on the unzoomed canvas. Cells halve each time `zoomScale` doubles. */
export function getGridSpacing(zoomScale: number): number {
  return BASE_SPACING / 2 ** Math.floor(Math.log2(zoomScale));
}

interface GridBackgroundProps {
  size: Size;
  zoomScale: number;
  /** The top-left vertex of the visible region, on the unzoomed canvas. */
  originX: number;
  originY: number;
}

export const GridBackground = memo<GridBackgroundProps>(({size, zoomScale, originX, originY}) => {
  const spacing = getGridSpacing(zoomScale);
  const getLinePositions = (origin: number, extent: number) =>
    Array.from(
      {length: Math.ceil(extent / zoomScale / spacing)},
      (_, index) => ((Math.floor(origin / spacing) + 1 + index) * spacing - origin) * zoomScale,
    );
  const path = [
    ...getLinePositions(originX, size.width).map(x => `M${x.toFixed(1)} 0V${size.height}`),
    ...getLinePositions(originY, size.height).map(y => `M0 ${y.toFixed(1)}H${size.width}`),
  ].join('');

  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={path} fill="none" stroke={colors.border} strokeWidth={0.6} />
    </Svg>
  );
});
