import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {AppText} from '../../components/text/AppText';
import {LengthText} from '../../components/text/LengthText';
import {formatLength} from '../../domain/length/formatLength';
import type {LengthUnit} from '../../domain/length/units';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

const EXAMPLE_VALUE_MM = 2172;

const UNIT_LABELS: Record<LengthUnit, string> = {
  m: 'm',
  cm: 'cm',
  mm: 'mm',
  'ft-in': 'Feet and inches',
  in: 'Inches only',
};

interface DisplayUnitControlProps<Unit> {
  label: string;
  units: readonly Unit[];
  selectedUnit: Unit;
  onChange: (unit: Unit) => void;
}

/** Chooses how one unit system is displayed, and shows an example. */
export const DisplayUnitControl = <Unit extends LengthUnit>({
  label,
  units,
  selectedUnit,
  onChange,
}: DisplayUnitControlProps<Unit>): ReactNode => (
  <View style={styles.field}>
    <View style={styles.labels}>
      <AppText variant="bodyStrong">{label}</AppText>
      <LengthText variant="bodyMedium" color={colors.textSecondary}>
        {formatLength(EXAMPLE_VALUE_MM, selectedUnit)}
      </LengthText>
    </View>
    <SegmentedControl
      label={label}
      options={units.map(unit => ({value: unit, label: UNIT_LABELS[unit]}))}
      value={selectedUnit}
      onChange={onChange}
    />
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  labels: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});
