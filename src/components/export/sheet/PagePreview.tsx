import {useState, type FC} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors} from '../../../theme/colors';
import {radii, shadows, spacing} from '../../../theme/metrics';
import {ExportPage} from '../page/ExportPage';
import type {NumberedPage} from '../page/pageTypes';

const PAGE_GAP = spacing.md;

interface PagePreviewProps {
  pages: NumberedPage[];
}

/** The pages side by side, as large as the sheet allows. The edge of the next page stays in view. */
export const PagePreview: FC<PagePreviewProps> = ({pages}) => {
  const panelWidth = useWindowDimensions().width - 2 * spacing.lg;
  const aspectRatio = pages[0].paper.widthPt / pages[0].paper.heightPt;
  const maxPanelHeight = (panelWidth - 2 * (spacing.xl + PAGE_GAP)) / aspectRatio + 2 * PAGE_GAP;
  const [panelHeight, setPanelHeight] = useState(maxPanelHeight);
  const pageWidth = (panelHeight - 2 * PAGE_GAP) * aspectRatio;

  return (
    <View
      onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, {height: maxPanelHeight}]}>
      <FlatList
        horizontal
        role="group"
        aria-label="Preview"
        tabIndex={0}
        data={pages}
        keyExtractor={page => page.pageLabel}
        renderItem={({item: page}) => (
          <View style={styles.page}>
            <ExportPage page={page} width={pageWidth} />
          </View>
        )}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        snapToInterval={pageWidth + PAGE_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{paddingHorizontal: (panelWidth - pageWidth - PAGE_GAP) / 2}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.background,
  },
  page: {marginVertical: PAGE_GAP, marginHorizontal: PAGE_GAP / 2, boxShadow: shadows.control},
});
