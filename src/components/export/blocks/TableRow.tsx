import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme/colors';
import {PAGE_TEXT_VARIANTS} from '../page/pageMetrics';
import {PageText} from '../page/PageText';

const RULE_WIDTH_PT = 0.75;
const CELL_PADDING_PT = 2.5;
// Exceeds the padding, so that rounding a line up to whole pixels adds no height.
const ROW_SPACING_PT = 7;

export interface LaidOutCell {
  text: string;
  variant: 'body' | 'bodyStrong';
  color: string;
  align: 'left' | 'right';
  /** Excludes the gap between columns. */
  widthPt: number;
}

export function getRowHeightPt(lineCount: number): number {
  return lineCount * PAGE_TEXT_VARIANTS.body.lineHeightPt + ROW_SPACING_PT;
}

interface TableRowProps {
  cells: readonly LaidOutCell[];
  isHeader: boolean;
  scale: number;
}

export const TableRow: FC<TableRowProps> = ({cells, isHeader, scale}) => (
  <View
    style={[
      styles.row,
      {
        minHeight: getRowHeightPt(1) * scale,
        paddingVertical: CELL_PADDING_PT * scale,
      },
    ]}>
    {cells.map(({text, variant, color, align, widthPt}, columnIndex) => (
      <View key={columnIndex} style={{width: widthPt * scale}}>
        <PageText scale={scale} variant={variant} color={color} style={{textAlign: align}}>
          {text}
        </PageText>
      </View>
    ))}
    <View
      style={[
        StyleSheet.absoluteFill,
        isHeader ? styles.headerRule : styles.rule,
        {borderBottomWidth: RULE_WIDTH_PT * scale},
      ]}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-between'},
  // The rule is an overlay, because a border rounded up to a pixel would add height to each row.
  rule: {borderBottomColor: colors.border},
  headerRule: {borderBottomColor: colors.text},
});
