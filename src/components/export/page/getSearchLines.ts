import type {SearchLine} from '../../../services/export/buildPdf';
import {getHeaderHeightPt} from './PageHeader';
import {BLOCK_GAP_PT, FOOTER_HEIGHT_PT, TOP_MARGIN_PT} from './pageMetrics';
import type {NumberedPage} from './pageTypes';
import {getBlockRows} from './paginateBlocks';

/** Returns the text of a page, each line at about the height at which it is drawn. */
export function getSearchLines({
  paper,
  heading,
  detailLines,
  blocks,
  pageLabel,
}: NumberedPage): SearchLine[] {
  const {businessName, businessContact, projectName, title} = heading;
  const headerTexts = [businessName, businessContact, projectName, title, ...detailLines];
  const lines = [{text: headerTexts.filter(Boolean).join(' · '), topPt: TOP_MARGIN_PT}];

  let topPt = TOP_MARGIN_PT + getHeaderHeightPt(heading, paper);
  for (const block of blocks) {
    for (const row of getBlockRows(block)) {
      lines.push({text: row.searchText, topPt});
      topPt += row.heightPt;
    }
    topPt += BLOCK_GAP_PT;
  }
  return [...lines, {text: pageLabel, topPt: paper.heightPt - FOOTER_HEIGHT_PT + BLOCK_GAP_PT}];
}
