import type {FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';
import {ExportPage} from '../page/ExportPage';
import type {NumberedPage} from '../page/pageTypes';

// Makes the page's body text as large as the app's captions.
const ZOOM_SCALE = 1.3;

interface ZoomedPageProps {
  page: NumberedPage;
}

/** Covers its parent with an enlarged page that scrolls on both axes. */
export const ZoomedPage: FC<ZoomedPageProps> = ({page}) => (
  <ScrollView style={[StyleSheet.absoluteFill, styles.backdrop]}>
    <ScrollView
      horizontal
      role="group"
      aria-label="Enlarged page"
      tabIndex={0}
      contentContainerStyle={styles.content}>
      <ExportPage page={page} width={page.paper.widthPt * ZOOM_SCALE} />
    </ScrollView>
  </ScrollView>
);

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.background},
  content: {padding: spacing.md},
});
