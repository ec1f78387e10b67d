import type {ReactNode} from 'react';
import type {Size} from '../../../domain/geometry/point';
import type {PageBlock, PageContext} from '../page/pageTypes';

interface Drawing {
  /** At most `contentHeightPt`. */
  heightPt: number;
  searchText: string;
  /** Must fill `size`, which is in layout units. `scale` is layout units per PDF point. */
  renderDrawing: (size: Size, scale: number) => ReactNode;
}

/** Returns a drawing that spans the content width. */
export function createDrawingBlock(
  {heightPt, searchText, renderDrawing}: Drawing,
  {contentWidthPt}: PageContext,
): PageBlock {
  const renderContent = (scale: number) =>
    renderDrawing({width: contentWidthPt * scale, height: heightPt * scale}, scale);
  return {rows: [{heightPt, searchText, renderContent}]};
}
