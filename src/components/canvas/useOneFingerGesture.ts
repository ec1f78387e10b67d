import {useMemo, useRef} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import type {Point} from '../../domain/geometry/point';
import {useLatestCallback} from '../../hooks/useLatestCallback';

const DRAG_THRESHOLD_PT = 6;
const MAX_TAP_DISTANCE_PT = 10;

/** Points are in the coordinates of the view that has the gesture. A path starts at touch-down. */
export interface OneFingerHandlers {
  onTap: (point: Point) => void;
  onDragStart: (startPoint: Point) => void;
  onDragUpdate: (touchPath: readonly Point[]) => void;
  onDragRelease: (touchPath: readonly Point[]) => void;
  /** Called after a release, and in place of it if a second finger lands or the system cancels the touch. */
  onDragFinalize: () => void;
}

/** Recognises taps and drags. A touch that ever has two fingers is neither. */
export function useOneFingerGesture(
  handlers: OneFingerHandlers,
  {isTapEnabled, isDragEnabled}: {isTapEnabled: boolean; isDragEnabled: boolean},
): ComposedGesture {
  const getHandlers = useLatestCallback(() => handlers);
  const touchPathRef = useRef<Point[]>([]);
  const isMultiTouchRef = useRef(false);

  return useMemo(() => {
    // maxPointers(1) is not enough: on iOS it ignores the second finger and continues the drag.
    const drag = Gesture.Pan()
      .withTestId('canvas-drag')
      .enabled(isDragEnabled)
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD_PT)
      .onTouchesDown(({numberOfTouches}) => {
        isMultiTouchRef.current = numberOfTouches > 1;
        if (isMultiTouchRef.current) {
          getHandlers().onDragFinalize();
        }
      })
      .onBegin(({x, y}) => {
        touchPathRef.current = [{x, y}];
      })
      .onStart(() => {
        if (!isMultiTouchRef.current) {
          getHandlers().onDragStart(touchPathRef.current[0]);
        }
      })
      .onUpdate(({x, y}) => {
        if (!isMultiTouchRef.current) {
          touchPathRef.current.push({x, y});
          getHandlers().onDragUpdate(touchPathRef.current);
        }
      })
      .onEnd((_event, isReleased) => {
        if (isReleased && !isMultiTouchRef.current) {
          getHandlers().onDragRelease(touchPathRef.current);
        }
        getHandlers().onDragFinalize();
      });

    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .enabled(isTapEnabled)
      .maxDistance(MAX_TAP_DISTANCE_PT)
      .runOnJS(true)
      .onTouchesDown(({numberOfTouches}) => {
        isMultiTouchRef.current = numberOfTouches > 1;
      })
      .onEnd(({x, y}, isRecognized) => {
        if (isRecognized && !isMultiTouchRef.current) {
          getHandlers().onTap({x, y});
        }
      });

    return Gesture.Race(drag, tap);
  }, [getHandlers, isTapEnabled, isDragEnabled]);
}
