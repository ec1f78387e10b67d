import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useState, type FC} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {shadows, spacing} from '../../../theme/metrics';
import {clampNumber} from '../../../utils/clampNumber';
import {IconButton} from '../../controls/IconButton';
import {ExportPage} from '../page/ExportPage';
import type {NumberedPage} from '../page/pageTypes';
import {MAX_PANEL_HEIGHT, PreviewPanel} from './PreviewPanel';
import {ZoomedPage} from './ZoomedPage';

const PAGE_GAP = spacing.md;

interface PagePreviewProps {
  pages: NumberedPage[];
}

/** The pages side by side, as large as the sheet allows. The edge of the next page stays in view. */
export const PagePreview: FC<PagePreviewProps> = ({pages}) => {
  const panelWidth = useWindowDimensions().width - 2 * spacing.lg;
  const [panelHeight, setPanelHeight] = useState(MAX_PANEL_HEIGHT);
  const [pageIndex, setPageIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  const aspectRatio = pages[0].paper.widthPt / pages[0].paper.heightPt;
  const pageWidth = Math.min((panelHeight - 2 * PAGE_GAP) * aspectRatio, panelWidth - 4 * PAGE_GAP);
  const pageInterval = pageWidth + PAGE_GAP;

  return (
    <PreviewPanel onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}>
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
        snapToInterval={pageInterval}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageInterval))
        }
        contentContainerStyle={[styles.pages, {paddingHorizontal: (panelWidth - pageInterval) / 2}]}
      />
      {isZoomed && <ZoomedPage page={pages[clampNumber(pageIndex, 0, pages.length - 1)]} />}
      <View style={styles.zoomButton}>
        <IconButton
          isRaised
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
    </PreviewPanel>
  );
};

const styles = StyleSheet.create({
  pages: {alignItems: 'center'},
  page: {marginHorizontal: PAGE_GAP / 2, boxShadow: shadows.control},
  zoomButton: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});
