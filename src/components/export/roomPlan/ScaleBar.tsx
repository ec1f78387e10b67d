import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme/colors';
import {PAGE_TEXT_VARIANTS} from '../page/pageMetrics';
import {PageText} from '../page/PageText';
import type {StandardScale} from './findStandardScale';

export const SCALE_BAR_HEIGHT_PT = PAGE_TEXT_VARIANTS.caption.lineHeightPt;

interface ScaleBarProps {
  bar: StandardScale['bar'];
  /** Layout units per PDF point. */
  scale: number;
}

export const ScaleBar: FC<ScaleBarProps> = ({bar, scale}) => (
  <View style={[styles.row, {gap: 4 * scale}]}>
    <PageText scale={scale} variant="caption">
      0
    </PageText>
    <View
      style={[
        styles.bar,
        {width: bar.lengthPt * scale, height: 5 * scale, borderWidth: 0.75 * scale},
      ]}>
      <View style={styles.filledHalf} />
    </View>
    <PageText scale={scale} variant="caption">
      {bar.label}
    </PageText>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
  bar: {borderColor: colors.text},
  filledHalf: {flex: 1, width: '50%', backgroundColor: colors.text},
});
