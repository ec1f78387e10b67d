import Calculator from 'lucide-react-native/icons/calculator';
import {Fragment, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '../../../components/layout/Divider';
import {EmptyState} from '../../../components/layout/EmptyState';
import {
  describeQuantities,
  type QuantityInput,
  type QuantityRow,
} from '../../../components/quantities/describeQuantities';
import {SheetBody} from '../../../components/sheets/SheetBody';
import {formatLength} from '../../../domain/length/formatLength';
import type {LengthUnit} from '../../../domain/length/units';
import type {RoomPlanContent} from '../../../domain/roomPlan/roomPlanContent';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';
import {OrderSummary} from './OrderSummary';
import {QuantityListRow} from './QuantityListRow';

interface QuantityListProps {
  content: RoomPlanContent;
  lengthUnit: LengthUnit;
  /** Absent in read-only mode. */
  onInputPress?: (input: QuantityInput) => void;
}

export const QuantityList: FC<QuantityListProps> = ({content, lengthUnit, onInputPress}) => {
  const rows = describeQuantities(content, lengthUnit);
  const ceilingHeight = content.quantityInputs?.ceilingHeight;
  const ceilingHeightRow: QuantityRow = {
    label: 'Ceiling height',
    value: ceilingHeight ? formatLength(ceilingHeight.valueMm, lengthUnit) : null,
    working: 'For walls, volume and paint',
    input: {kind: 'ceilingHeight'},
  };

  if (rows.length === 0) {
    return (
      <SheetBody title="Quantities">
        <EmptyState
          icon={Calculator}
          title="No floor area yet"
          message="Measure the walls to work out flooring, skirting and paint."
        />
      </SheetBody>
    );
  }
  return (
    <SheetBody title="Quantities">
      <OrderSummary rows={rows} />
      <View style={styles.heightPanel}>
        <QuantityListRow row={ceilingHeightRow} onInputPress={onInputPress} />
      </View>
      <View style={styles.rows}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.label}>
            {rowIndex > 0 && <Divider />}
            <QuantityListRow row={row} onInputPress={onInputPress} />
          </Fragment>
        ))}
      </View>
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  heightPanel: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceMuted,
  },
  rows: {paddingHorizontal: spacing.xs},
});
