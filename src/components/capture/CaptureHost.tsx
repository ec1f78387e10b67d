import {useCallback, useEffect, useRef, useState, type FC, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import type {ImageFormat} from '../../services/AppServices';
import {CaptureHoldContext} from './CaptureHoldContext';

export interface CaptureRequest {
  /** An opaque view with an explicit width and height. */
  element: ReactNode;
  format: ImageFormat;
  timeoutMs: number;
  onSuccess: (base64: string) => void;
  onFailure: (error: unknown) => void;
}

/** Mounts `element` off screen and captures it once its photos have loaded. */
export const CaptureHost: FC<CaptureRequest> = ({
  element,
  format,
  timeoutMs,
  onSuccess,
  onFailure,
}) => {
  const {viewCapture} = useServices();
  const viewRef = useRef<View>(null);
  const [holdCount, setHoldCount] = useState(0);

  const holdCapture = useCallback(() => {
    setHoldCount(count => count + 1);
    return () => setHoldCount(count => count - 1);
  }, []);

  useEffect(() => {
    const view = viewRef.current;
    if (holdCount > 0 || !view) {
      return;
    }
    // Native views are mounted on the frame after the commit, and drawn by the frame after that.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => {
        viewCapture.captureView(view, format).then(onSuccess, onFailure);
      });
    });
    return () => cancelAnimationFrame(frameId);
  }, [holdCount, viewCapture, format, onSuccess, onFailure]);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => onFailure(new Error(`View capture exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    return () => {
      clearTimeout(timeoutId);
      // Has no effect on a request that has already settled.
      onFailure(new Error('CaptureHost unmounted before the capture finished'));
    };
  }, [timeoutMs, onFailure]);

  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={viewRef} collapsable={false}>
        <CaptureHoldContext value={holdCapture}>{element}</CaptureHoldContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  offscreen: {position: 'absolute', top: 0, left: -10_000, pointerEvents: 'none'},
});
