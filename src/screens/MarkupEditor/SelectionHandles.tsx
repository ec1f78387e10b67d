import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Shape} from '../../domain/markup/markupContent';
import type {PhotoFrame} from '../../domain/markup/photoFrame';
import {getHandles, getShapeBounds} from '../../domain/markup/shapeGeometry';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';

const HANDLE_RADIUS_PT = 14;

interface SelectionHandlesProps {
  shape: Shape;
  frame: PhotoFrame;
  isResizable: boolean;
}

export const SelectionHandles: FC<SelectionHandlesProps> = ({shape, frame, isResizable}) => {
  const {x, y, width, height} = getShapeBounds(shape, frame);
  return (
    <>
      {(shape.kind === 'circle' || shape.kind === 'freeform') && (
        <View style={[styles.bounds, {left: x, top: y, width, height}]} />
      )}
      {isResizable &&
        getHandles(shape, frame).map((handle, index) => (
          <View
            key={index}
            testID="handle"
            style={[
              styles.handle,
              {left: handle.x - HANDLE_RADIUS_PT, top: handle.y - HANDLE_RADIUS_PT},
            ]}
          />
        ))}
    </>
  );
};

const styles = StyleSheet.create({
  bounds: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.surface}99`,
  },
  handle: {
    position: 'absolute',
    width: 2 * HANDLE_RADIUS_PT,
    height: 2 * HANDLE_RADIUS_PT,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.primary,
    backgroundColor: `${colors.primary}38`,
    boxShadow: `0 0 0 1.5px ${colors.surface}`,
  },
});
