import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemDocument} from '../../domain/item';
import type {UnitSystem} from '../../domain/length/units';
import {getMarkupBlocks} from './markup/getMarkupBlocks';
import {getMeasurementBlocks} from './measurement/getMeasurementBlocks';
import {createPages, type PageSetup} from './page/createPages';
import type {Page, PageContent, PageContext} from './page/pageTypes';
import {getRoomPlanBlocks} from './roomPlan/getRoomPlanBlocks';

interface ExportedItem {
  document: ItemDocument;
  unitSystem: UnitSystem;
  /** Empty if the item has no project yet. */
  projectName: string;
}

function getItemBlocks(document: ItemDocument, context: PageContext): PageContent {
  const {content} = document;
  switch (content.type) {
    case 'measurement':
      return getMeasurementBlocks({...document, content}, context);
    case 'markup':
      return getMarkupBlocks({...document, content}, context);
    case 'roomplan':
      return getRoomPlanBlocks({...document, content}, context);
  }
}

export function getItemPages(
  {document, unitSystem, projectName}: ExportedItem,
  setup: PageSetup,
): Page[] {
  return createPages(
    {
      projectName,
      title: document.title,
      typeName: ADD_ONS_BY_ITEM_TYPE[document.content.type].name,
      unitSystem,
      getContent: context => getItemBlocks(document, context),
    },
    setup,
  );
}
