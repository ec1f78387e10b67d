import FileX from 'lucide-react-native/icons/file-x';
import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/layout/EmptyState';
import {SheetBody} from '../../components/sheets/SheetBody';
import {formatCount} from '../../utils/formatCount';
import type {ReportItems} from './readReportItems';

interface UnreadableItemsSheetProps extends ReportItems {
  onRetry: () => void;
  onSkip: () => void;
}

export const UnreadableItemsSheet: FC<UnreadableItemsSheetProps> = ({
  readableItems,
  unreadableItems,
  onRetry,
  onSkip,
}) => {
  const titles = unreadableItems.map(item => `“${item.title}”`).join(', ');
  return (
    <SheetBody
      title="Share project"
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          {readableItems.length > 0 && (
            <Button
              label={unreadableItems.length === 1 ? 'Leave it out' : 'Leave them out'}
              variant="tonal"
              onPress={onSkip}
            />
          )}
        </>
      }>
      <EmptyState
        icon={FileX}
        tone="danger"
        title={`${formatCount(unreadableItems.length, 'item')} couldn’t be read`}
        message={`The report would be missing ${titles}.`}
      />
    </SheetBody>
  );
};
