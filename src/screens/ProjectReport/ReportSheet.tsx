import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useMemo, useState, type FC} from 'react';
import {usePageSetup} from '../../components/export/page/usePageSetup';
import type {ExportRequest} from '../../components/export/sheet/exportRequest';
import {FormatPicker} from '../../components/export/sheet/FormatPicker';
import {PagePreview} from '../../components/export/sheet/PagePreview';
import {ShareControls} from '../../components/export/sheet/ShareControls';
import {IconTile} from '../../components/layout/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {SheetBody} from '../../components/sheets/SheetBody';
import type {Project} from '../../domain/project';
import {colors} from '../../theme/colors';
import {sizes} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';
import {CsvPreview} from './CsvPreview';
import {getCsvRows} from './getCsvRows';
import {getReportPages} from './getReportPages';
import {ItemChooserSheet} from './ItemChooserSheet';
import type {ReportItems} from './readReportItems';

interface ReportSheetProps extends ReportItems {
  project: Project;
}

export const ReportSheet: FC<ReportSheetProps> = ({project, readableItems, unreadableItems}) => {
  const setup = usePageSetup();
  const [format, setFormat] = useState<'pdf' | 'csv'>('pdf');
  const [isChoosingItems, setIsChoosingItems] = useState(false);
  const [includedIds, setIncludedIds] = useState<readonly string[]>(() =>
    readableItems.map(({item}) => item.id),
  );

  const request = useMemo((): ExportRequest => {
    const includedItems = readableItems.filter(({item}) => includedIds.includes(item.id));
    const nameParts = [project.name, 'Report'];
    return format === 'pdf'
      ? {format, nameParts, pages: getReportPages(project, includedItems, setup)}
      : {format, nameParts, rows: getCsvRows(includedItems, setup.settings)};
  }, [project, readableItems, includedIds, format, setup]);

  if (isChoosingItems) {
    return (
      <ItemChooserSheet
        items={readableItems.map(({item}) => item)}
        initialItemIds={includedIds}
        onCancel={() => setIsChoosingItems(false)}
        onConfirm={itemIds => {
          setIncludedIds(itemIds);
          setIsChoosingItems(false);
        }}
      />
    );
  }

  const itemCount = readableItems.length + unreadableItems.length;
  const sizeText =
    request.format === 'csv'
      ? formatCount(request.rows.length, 'row')
      : formatCount(request.pages.length, 'page');
  return (
    <SheetBody
      title="Share project"
      isScrollable={false}
      headerAccessory={
        <FormatPicker formats={['pdf', 'csv']} value={format} onChange={setFormat} />
      }
      footer={<ShareControls key={format} request={request} />}>
      {request.format === 'csv' ? (
        <CsvPreview rows={request.rows} />
      ) : (
        <PagePreview pages={request.pages} />
      )}
      <ListRow
        title="Choose items"
        subtitle={`${includedIds.length} of ${itemCount} included · ${sizeText}`}
        leading={<IconTile icon={ListChecks} />}
        trailing={<ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />}
        onPress={() => setIsChoosingItems(true)}
      />
    </SheetBody>
  );
};
