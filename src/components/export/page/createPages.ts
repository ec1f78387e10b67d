import type {UnitSystem} from '../../../domain/length/units';
import {getDisplayUnit, type Settings} from '../../../domain/settings';
import {getContentWidthPt, type Paper} from '../../../services/export/paper';
import {formatLongDate} from '../../../utils/formatDate';
import {getHeaderHeightPt} from './PageHeader';
import {FOOTER_HEIGHT_PT, TOP_MARGIN_PT} from './pageMetrics';
import type {NumberedPage, Page, PageContent, PageContext} from './pageTypes';
import {paginateBlocks} from './paginateBlocks';

const UNIT_SYSTEM_NAMES: Record<UnitSystem, string> = {metric: 'Metric', imperial: 'Imperial'};

/** What all the pages of one export share. */
export interface PageSetup {
  paper: Paper;
  settings: Settings;
  /** ISO timestamp. */
  exportedAt: string;
}

/** What a run of pages shows: one item, or the summary of a report. */
interface PageSubject {
  /** Empty if there is no project. */
  projectName: string;
  title: string;
  typeName: string;
  unitSystem: UnitSystem;
  getContent: (context: PageContext) => PageContent;
}

export function createPages(
  {projectName, title, typeName, unitSystem, getContent}: PageSubject,
  {paper, settings, exportedAt}: PageSetup,
): Page[] {
  const {businessName, businessContact} = settings;
  const heading = {businessName, businessContact, projectName, title};
  const contentHeightPt =
    paper.heightPt - TOP_MARGIN_PT - getHeaderHeightPt(heading, paper) - FOOTER_HEIGHT_PT;
  const {blocks, headerNote} = getContent({
    paper,
    unitSystem,
    unit: getDisplayUnit(settings, unitSystem),
    contentWidthPt: getContentWidthPt(paper),
    contentHeightPt,
  });
  const detailLines = [
    `${typeName} · ${formatLongDate(exportedAt)}`,
    [UNIT_SYSTEM_NAMES[unitSystem], headerNote].filter(Boolean).join(' · '),
  ];
  return paginateBlocks(blocks, contentHeightPt).map(pageBlocks => ({
    paper,
    heading,
    detailLines,
    blocks: pageBlocks,
  }));
}

export function numberPages(pages: readonly Page[]): NumberedPage[] {
  return pages.map((page, index) => ({...page, pageLabel: `Page ${index + 1} of ${pages.length}`}));
}
