import {useMemo, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point, Size} from '../../domain/geometry/point';
import type {Rectangle} from '../../domain/geometry/rectangle';
import {clampTransform, IDENTITY_TRANSFORM, zoomTransform} from './canvasTransform';

const RESET_DURATION_MS = 180;
/** Zooming fully out refits the content. A two-finger pan changes the span by less than this. */
const MAX_REFIT_PINCH_SCALE = 0.8;

interface CanvasZoomOptions {
  viewportSize: Size;
  /** The region, in content coordinates, that cannot be panned out of sight. */
  contentBounds: Rectangle;
  /** 2 leaves one-finger drags to the caller. */
  minPanPointers: 1 | 2;
}

export interface CanvasZoom {
  /** Pinch and pan. Attach it to the untransformed viewport view. */
  gesture: ComposedGesture;
  /** For an Animated.View that fills the viewport. */
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Updated on release. Divide a size by it to keep that size constant on screen. */
  scale: number;
  /** False while the content is zoomed or panned. */
  isFitted: boolean;
  convertToContentPoint: (viewportPoint: Point) => Point;
  resetZoom: () => void;
}

/**
 * Zooms and pans on the UI thread; React renders once, on release. Content coordinates equal
 * viewport coordinates at scale 1, so the caller lays its content out to fit the viewport.
 */
export function useCanvasZoom({
  viewportSize: {width: viewportWidth, height: viewportHeight},
  contentBounds: {x, y, width, height},
  minPanPointers,
}: CanvasZoomOptions): CanvasZoom {
  const liveTransform = useSharedValue(IDENTITY_TRANSFORM);
  const focalPoint = useSharedValue<Point>({x: 0, y: 0});
  const [settledTransform, setSettledTransform] = useState(IDENTITY_TRANSFORM);

  const gesture = useMemo(() => {
    const bounds = {x, y, width, height};
    const viewportSize = {width: viewportWidth, height: viewportHeight};

    const pinch = Gesture.Pinch()
      .withTestId('canvas-pinch')
      .onTouchesMove(({allTouches: [first, second]}) => {
        if (first && second) {
          focalPoint.set({x: (first.x + second.x) / 2, y: (first.y + second.y) / 2});
        }
      })
      .onChange(({scaleChange}) => {
        const zoomed = zoomTransform(liveTransform.get(), scaleChange, focalPoint.get());
        liveTransform.set(clampTransform(zoomed, bounds, viewportSize));
      })
      .onEnd(({scale: pinchScale}) => {
        if (liveTransform.get().scale === 1 && pinchScale < MAX_REFIT_PINCH_SCALE) {
          liveTransform.set(IDENTITY_TRANSFORM);
        }
        scheduleOnRN(setSettledTransform, liveTransform.get());
      });

    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .minPointers(minPanPointers)
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const current = liveTransform.get();
        const panned = {scale: current.scale, x: current.x + changeX, y: current.y + changeY};
        liveTransform.set(clampTransform(panned, bounds, viewportSize));
      })
      .onEnd(() => scheduleOnRN(setSettledTransform, liveTransform.get()));

    return Gesture.Simultaneous(pinch, pan);
  }, [
    x,
    y,
    width,
    height,
    viewportWidth,
    viewportHeight,
    minPanPointers,
    liveTransform,
    focalPoint,
  ]);

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const current = liveTransform.get();
    // A view scales about its center; the extra translation moves that origin to the top left.
    return {
      transform: [
        {translateX: current.x + (viewportWidth / 2) * (current.scale - 1)},
        {translateY: current.y + (viewportHeight / 2) * (current.scale - 1)},
        {scale: current.scale},
      ],
    };
  });

  return {
    gesture,
    animatedStyle,
    scale: settledTransform.scale,
    isFitted: settledTransform.scale === 1 && settledTransform.x === 0 && settledTransform.y === 0,
    convertToContentPoint: viewportPoint => ({
      x: (viewportPoint.x - settledTransform.x) / settledTransform.scale,
      y: (viewportPoint.y - settledTransform.y) / settledTransform.scale,
    }),
    resetZoom: () => {
      liveTransform.set(withTiming(IDENTITY_TRANSFORM, {duration: RESET_DURATION_MS}));
      setSettledTransform(IDENTITY_TRANSFORM);
    },
  };
}
