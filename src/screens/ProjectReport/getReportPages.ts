import {getItemPages} from '../../components/export/getItemPages';
import {createPages, numberPages, type PageSetup} from '../../components/export/page/createPages';
import type {NumberedPage} from '../../components/export/page/pageTypes';
import type {Item} from '../../domain/item';
import type {Project} from '../../domain/project';
import {getSummaryBlocks} from './getSummaryBlocks';
import type {ReportItem} from './readReportItems';

/** Returns the summary in the default unit system, then each item's pages in its own. */
export function getReportPages(
  project: Project,
  reportItems: readonly ReportItem[],
  setup: PageSetup,
): NumberedPage[] {
  const itemPages = [];
  const sections: {item: Item; pageOffset: number}[] = [];
  for (const {item, document} of reportItems) {
    sections.push({item, pageOffset: itemPages.length});
    itemPages.push(
      ...getItemPages({document, unitSystem: item.unitSystem, projectName: project.name}, setup),
    );
  }

  const createSummaryPages = (summaryPageCount: number) => {
    const entries = sections.map(({item, pageOffset}) => ({
      item,
      firstPageNumber: summaryPageCount + pageOffset + 1,
    }));
    return createPages(
      {
        projectName: '',
        title: project.name,
        typeName: 'Project report',
        unitSystem: setup.settings.defaultUnits,
        getContent: context => getSummaryBlocks(project, entries, context),
      },
      setup,
    );
  };
  // The page numbers in the contents depend on the summary's page count, which a first pass finds.
  const summaryPageCount = createSummaryPages(1).length;
  return numberPages([...createSummaryPages(summaryPageCount), ...itemPages]);
}
