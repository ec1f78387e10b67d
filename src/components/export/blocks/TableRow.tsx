import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../../theme/colors';
import {PAGE_TEXT_VARIANTS} from '../page/pageMetrics';
import {PageText} from '../page/PageText';

const RULE_WIDTH_PT = 0.75;
const CELL_PADDING_PT = 3.5;

export interface LaidOutCell {
  text: string;
  variant: 'body' | 'bodyStrong';
  color: string;
  align: 'left' | 'right';
  /** Excludes the gap between columns. */
  widthPt: number;
}

export function getRowHeightPt(lineCount: number): number {
  return lineCount * PAGE_TEXT_VARIANTS.body.lineHeightPt + 2 * CELL_PADDING_PT;
}

interface TableRowProps {
  cells: readonly LaidOutCell[];
  lineCount: number;
  isHeader: boolean;
  scale: number;
}

export const TableRow: FC<TableRowProps> = ({cells, lineCount, isHeader, scale}) => (
  <View
    style={[
      styles.row,
      {
        minHeight: getRowHeightPt(1) * scale,
        paddingTop: CELL_PADDING_PT * scale,
        // minHeight pads a single line, so that rounding it up to whole pixels adds no height.
        paddingBottom: (lineCount > 1 ? CELL_PADDING_PT : 0) * scale,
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
