import type {ReactNode} from 'react';
import type {LengthUnit, UnitSystem} from '../../../domain/length/units';
import type {Paper} from '../../../services/export/paper';

/** A full-width part of a page that is never split between pages. */
export interface PageRow {
  /** The height that pagination reserves. The content may be shorter. */
  heightPt: number;
  /** Added to the PDF as invisible text. */
  searchText: string;
  /** `scale` is the number of layout units per PDF point. */
  renderContent: (scale: number) => ReactNode;
}

/** Adjacent rows, which may continue on further pages. BLOCK_GAP_PT separates two blocks. */
export interface PageBlock {
  /** Repeated above the rows on each page. */
  header?: PageRow;
  /** A block with no rows is omitted, with its header. */
  rows: PageRow[];
  /** Gives the block the unused height of its page. */
  canGrow?: boolean;
}

/** What the blocks of one item are laid out for. */
export interface PageContext {
  paper: Paper;
  unitSystem: UnitSystem;
  unit: LengthUnit;
  contentWidthPt: number;
  /** The height between the header and the footer of each page. */
  contentHeightPt: number;
}

export interface PageContent {
  blocks: PageBlock[];
  /** Follows the unit system in the header, such as "Scale 1:50 on A4". */
  headerNote?: string;
}

/** The user's text in a page header. An empty string is omitted. */
export interface PageHeading {
  businessName: string;
  businessContact: string;
  projectName: string;
  title: string;
}

export interface Page {
  paper: Paper;
  heading: PageHeading;
  /** The lines at the right of the header: type and date, then unit system and note. */
  detailLines: string[];
  blocks: PageBlock[];
}

export interface NumberedPage extends Page {
  /** Such as "Page 1 of 3". */
  pageLabel: string;
}
