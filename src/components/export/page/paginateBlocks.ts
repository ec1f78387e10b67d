import {BLOCK_GAP_PT} from './pageMetrics';
import type {PageBlock, PageRow} from './pageTypes';

// Absorbs floating-point error in a block that was sized to fill the page exactly.
const TOLERANCE_PT = 0.01;

/** Returns the header, if any, and the rows of `block`. */
export function getBlockRows({header, rows}: PageBlock): PageRow[] {
  return header ? [header, ...rows] : rows;
}

/** Returns the height that `blocks` take on one page, with a gap after each. */
export function getBlocksHeightPt(blocks: readonly PageBlock[]): number {
  const visibleBlocks = blocks.filter(block => block.rows.length > 0);
  return visibleBlocks
    .flatMap(getBlockRows)
    .reduce((totalPt, row) => totalPt + row.heightPt, visibleBlocks.length * BLOCK_GAP_PT);
}

/** Distributes `blocks` over one or more pages, splitting a block between rows where needed. */
export function paginateBlocks(
  blocks: readonly PageBlock[],
  contentHeightPt: number,
): PageBlock[][] {
  let pageBlocks: PageBlock[] = [];
  const pages = [pageBlocks];

  for (const block of blocks) {
    let fragment: PageBlock | null = null;
    for (const row of block.rows) {
      // The height of the page's blocks ends with a gap, which a further row of `fragment` lacks.
      const leadingPt = fragment ? -BLOCK_GAP_PT : (block.header?.heightPt ?? 0);
      const bottomPt = getBlocksHeightPt(pageBlocks) + leadingPt + row.heightPt;
      if (pageBlocks.length > 0 && bottomPt > contentHeightPt + TOLERANCE_PT) {
        pageBlocks = [];
        pages.push(pageBlocks);
        fragment = null;
      }
      if (!fragment) {
        fragment = {...block, rows: []};
        pageBlocks.push(fragment);
      }
      fragment.rows.push(row);
    }
  }
  return pages;
}
