import Share from 'lucide-react-native/icons/share';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {getExportFileName} from '../../../services/export/getExportFileName';
import {colors} from '../../../theme/colors';
import {sizes} from '../../../theme/metrics';
import {Button} from '../../controls/Button';
import {Banner} from '../../layout/Banner';
import {AppText} from '../../text/AppText';
import {ExportProgress} from './ExportProgress';
import {EXPORT_FORMATS, type ExportRequest} from './exportRequest';
import {useExportSharing} from './useExportSharing';

interface ShareControlsProps {
  request: ExportRequest;
}

/** The file name or progress, any failure, and the Share button. Unmounting cancels a running export. */
export const ShareControls: FC<ShareControlsProps> = ({request}) => {
  const sharing = useExportSharing();
  const {noun} = EXPORT_FORMATS[request.format];
  const pageCount = request.format === 'csv' ? 0 : request.pages.length;

  return (
    <>
      {sharing.hasFailed ? (
        <Banner
          tone="danger"
          message={`The ${noun} couldn’t be shared. Nothing is lost. Check that the phone has free space, then try again.`}
        />
      ) : (
        <View style={styles.status}>
          {sharing.currentPageNumber > 0 ? (
            <ExportProgress
              pageNumber={sharing.currentPageNumber}
              pageCount={pageCount}
              onCancel={sharing.cancelExport}
            />
          ) : (
            <AppText
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={2}
              style={styles.fileName}>
              {getExportFileName(request.nameParts, request.format)}
            </AppText>
          )}
        </View>
      )}
      <Button
        label={
          request.format === 'png' && pageCount > 1 ? `Share ${pageCount} images` : `Share ${noun}`
        }
        icon={Share}
        isBusy={sharing.isPending}
        onPress={() => sharing.shareExport(request)}
      />
      {sharing.captureHost}
    </>
  );
};

const styles = StyleSheet.create({
  status: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  fileName: {textAlign: 'center'},
});
