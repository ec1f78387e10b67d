import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme/colors';
import {PAGE_TEXT_VARIANTS} from '../page/pageMetrics';
import {PageText} from '../page/PageText';
import type {PageBlock} from '../page/pageTypes';

const FIGURE_GAP_PT = 36;

/** Returns one line of up to four short key figures, each under its label. */
export function createFiguresBlock(figures: readonly {label: string; value: string}[]): PageBlock {
  return {
    rows: [
      {
        heightPt: PAGE_TEXT_VARIANTS.caption.lineHeightPt + PAGE_TEXT_VARIANTS.heading.lineHeightPt,
        searchText: figures.map(({label, value}) => `${label} ${value}`).join(' · '),
        renderContent: scale => (
          <View style={[styles.row, {gap: FIGURE_GAP_PT * scale}]}>
            {figures.map(({label, value}) => (
              <View key={label}>
                <PageText scale={scale} variant="caption" color={colors.textSecondary}>
                  {label}
                </PageText>
                <PageText scale={scale} variant="heading">
                  {value}
                </PageText>
              </View>
            ))}
          </View>
        ),
      },
    ],
  };
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
