import {useCallback, useState, type ReactNode} from 'react';
import type {ImageFormat} from '../../services/AppServices';
import {createId} from '../../utils/createId';
import {CaptureHost} from './CaptureHost';

interface OffscreenCapture {
  /** Resolves to `element` as a base64 image. One capture runs at a time. */
  captureElement: (element: ReactNode, format: ImageFormat, timeoutMs: number) => Promise<string>;
  /** Must be rendered, outside any scaled view. */
  captureHost: ReactNode;
}

export function useOffscreenCapture(): OffscreenCapture {
  const [captureHost, setCaptureHost] = useState<ReactNode>(null);

  const captureElement = useCallback(
    (element: ReactNode, format: ImageFormat, timeoutMs: number) =>
      new Promise<string>((resolve, reject) =>
        setCaptureHost(
          <CaptureHost
            key={createId()}
            element={element}
            format={format}
            timeoutMs={timeoutMs}
            onSuccess={resolve}
            onFailure={reject}
          />,
        ),
      ).finally(() => setCaptureHost(null)),
    [],
  );

  return {captureElement, captureHost};
}
