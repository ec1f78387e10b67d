import type {FC} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {PreviewPanel} from '../../components/export/sheet/PreviewPanel';
import {Divider} from '../../components/layout/Divider';
import {AppText} from '../../components/text/AppText';
import type {CsvRow} from '../../services/export/csvRow';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

interface CsvPreviewProps {
  rows: CsvRow[];
}

const renderRow = ({item: row}: {item: CsvRow}) => (
  <View accessible style={styles.row}>
    <View style={styles.labels}>
      <AppText variant="captionMedium" numberOfLines={1}>
        {[row.measure, row.label].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
        {row.itemTitle} · {row.source}
      </AppText>
    </View>
    <AppText variant="captionMedium">{row.value}</AppText>
    <AppText variant="caption" color={colors.textSecondary} style={styles.unit}>
      {row.unit}
    </AppText>
  </View>
);

export const CsvPreview: FC<CsvPreviewProps> = ({rows}) => (
  <PreviewPanel>
    {rows.length === 0 ? (
      <AppText color={colors.textSecondary} style={styles.emptyMessage}>
        These items have no measurements yet, so the CSV has only its headings.
      </AppText>
    ) : (
      <FlatList
        role="group"
        aria-label="Preview"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
      />
    )}
  </PreviewPanel>
);

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm},
  labels: {flex: 1},
  unit: {minWidth: 28},
  emptyMessage: {padding: spacing.xl, textAlign: 'center'},
});
