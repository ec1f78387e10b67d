import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {GradientBackground} from '../../../components/layout/GradientBackground';
import {KeyFigure} from '../../../components/layout/KeyFigure';
import type {QuantityRow} from '../../../components/quantities/describeQuantities';
import {radii, spacing} from '../../../theme/metrics';

const MATERIAL_LABELS = ['Skirting', 'Flooring', 'Wall paint'];

interface OrderSummaryProps {
  rows: readonly QuantityRow[];
}

/** The materials to buy. It is hidden from screen readers, since the list repeats it. */
export const OrderSummary: FC<OrderSummaryProps> = ({rows}) => (
  <View aria-hidden style={styles.panel}>
    <GradientBackground height={300} />
    {rows
      .filter(({label}) => MATERIAL_LABELS.includes(label))
      .map(({label, value}) => (
        <KeyFigure key={label} label={label} value={value ?? '—'} variant="heading" />
      ))}
  </View>
);

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
});
