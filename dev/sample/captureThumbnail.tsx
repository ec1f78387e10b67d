import {createRoot} from 'react-dom/client';
import {CaptureHost} from '../../src/components/capture/CaptureHost';
import {ThumbnailDrawing} from '../../src/components/drawing/ThumbnailDrawing';
import type {ItemDocument} from '../../src/domain/item';
import {ServicesContext} from '../../src/hooks/useServices';
import type {AppServices} from '../../src/services/AppServices';

const TIMEOUT_MS = 30_000;

/** Captures a thumbnail as Save does, but outside the app's tree. */
export function captureThumbnail(
  services: AppServices,
  itemDocument: ItemDocument,
): Promise<string> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  return new Promise<string>((resolve, reject) =>
    root.render(
      <ServicesContext value={services}>
        <CaptureHost
          element={<ThumbnailDrawing document={itemDocument} lengthUnit="m" />}
          format="jpg"
          timeoutMs={TIMEOUT_MS}
          onSuccess={resolve}
          onFailure={reject}
        />
      </ServicesContext>,
    ),
  ).finally(() => {
    root.unmount();
    container.remove();
  });
}
