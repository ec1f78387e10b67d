import {Fragment, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {PAGE_MARGIN_PT} from '../../../services/export/paper';
import {colors} from '../../../theme/colors';
import {Logo} from '../../layout/Logo';
import {PageHeader} from './PageHeader';
import {BLOCK_GAP_PT, FOOTER_HEIGHT_PT, TOP_MARGIN_PT} from './pageMetrics';
import {PageText} from './PageText';
import type {NumberedPage} from './pageTypes';
import {getBlockRows} from './paginateBlocks';

interface ExportPageProps {
  page: NumberedPage;
  /** In layout units. Every dimension is multiplied out, because a transform would break a capture. */
  width: number;
}

/** One page of an export. The preview and the shared file both render it. */
export const ExportPage: FC<ExportPageProps> = ({page, width}) => {
  const scale = width / page.paper.widthPt;
  return (
    <View
      style={[
        styles.page,
        {
          width,
          height: page.paper.heightPt * scale,
          paddingTop: TOP_MARGIN_PT * scale,
          paddingHorizontal: PAGE_MARGIN_PT * scale,
        },
      ]}>
      <PageHeader page={page} scale={scale} />
      <View style={[styles.fill, {gap: BLOCK_GAP_PT * scale}]}>
        {page.blocks.map((block, blockIndex) => (
          <View key={blockIndex} style={block.canGrow && styles.fill}>
            {getBlockRows(block).map((row, rowIndex) => (
              <Fragment key={rowIndex}>{row.renderContent(scale)}</Fragment>
            ))}
          </View>
        ))}
      </View>
      <View
        style={[
          styles.footer,
          {height: FOOTER_HEIGHT_PT * scale, gap: 6 * scale, paddingBottom: 12 * scale},
        ]}>
        <Logo size={14 * scale} />
        <PageText scale={scale} variant="caption" color={colors.textSecondary} style={styles.fill}>
          Chalkline
        </PageText>
        <PageText scale={scale} variant="caption" color={colors.textSecondary}>
          {page.pageLabel}
        </PageText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: {backgroundColor: colors.surface},
  fill: {flex: 1},
  footer: {flexDirection: 'row', alignItems: 'center'},
});
