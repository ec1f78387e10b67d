import {useMemo} from 'react';
import {useCanvasZoom, type CanvasZoom} from '../../components/canvas/useCanvasZoom';
import {scalePoint, subtractPoints, type Size} from '../../domain/geometry/point';
import {getBounds, getFitScale, type Rectangle} from '../../domain/geometry/rectangle';
import {expandRectangle, getVertices} from '../../domain/geometry/rectangle';
import {
  clampToFrame,
  createPhotoFrame,
  zoomPhotoFrame,
  type PhotoFrame,
} from '../../domain/markup/photoFrame';
import {spacing} from '../../theme/metrics';

/** Keeps the photo's edge off the screen's edge, where a phone case obstructs the finger. */
const PHOTO_MARGIN_PT = spacing.sm;
const OVERDRAW_PT = 200;

export interface PhotoViewport {
  zoom: CanvasZoom;
  /** The photo in the viewport before zooming. */
  photoBounds: Rectangle;
  /** The photo at the settled zoom, so a distance between frame points is in screen points. */
  frame: PhotoFrame;
  /** The viewport in frame points. */
  visibleRegion: Rectangle;
  /** The part of the frame that is visible or that a short pan reveals. */
  drawnRegion: Rectangle;
}

export function usePhotoViewport(photoSize: Size, viewportSize: Size): PhotoViewport {
  const fitScale = getFitScale(photoSize, {
    width: viewportSize.width - 2 * PHOTO_MARGIN_PT,
    height: viewportSize.height - PHOTO_MARGIN_PT,
  });
  const fittedFrame = useMemo(() => createPhotoFrame(photoSize, fitScale), [photoSize, fitScale]);
  const photoBounds = {
    x: (viewportSize.width - fittedFrame.width) / 2,
    y: (viewportSize.height - PHOTO_MARGIN_PT - fittedFrame.height) / 2,
    width: fittedFrame.width,
    height: fittedFrame.height,
  };

  const zoom = useCanvasZoom({viewportSize, contentBounds: photoBounds, minPanPointers: 2});
  const frame = useMemo(() => zoomPhotoFrame(fittedFrame, zoom.scale), [fittedFrame, zoom.scale]);
  const viewportOrigin = zoom.convertToContentPoint({x: 0, y: 0});
  const {x, y} = scalePoint(subtractPoints(viewportOrigin, photoBounds), zoom.scale);

  const regions = useMemo(() => {
    const visibleRegion = {x, y, ...viewportSize};
    const outerVertices = getVertices(expandRectangle(visibleRegion, OVERDRAW_PT));
    return {
      visibleRegion,
      drawnRegion: getBounds(outerVertices.map(vertex => clampToFrame(vertex, frame))),
    };
  }, [x, y, viewportSize, frame]);

  return {zoom, photoBounds, frame, ...regions};
}
