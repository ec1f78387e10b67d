import Bluetooth from 'lucide-react-native/icons/bluetooth';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Ruler from 'lucide-react-native/icons/ruler';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeInLeft} from 'react-native-reanimated';
import {IconButton} from '../../components/controls/IconButton';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/text/AppText';
import {LengthText} from '../../components/text/LengthText';
import {formatLength} from '../../domain/length/formatLength';
import type {LengthUnit} from '../../domain/length/units';
import type {Reading} from '../../domain/measurement/measurementContent';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import type {MeasurementSheetState} from './useMeasurementEditor';

export const READING_ROW_HEIGHT = 54;

const ENTRANCE = FadeInLeft.duration(160);

const SOURCE_ICONS = {
  laser: <Bluetooth size={16} color={colors.textSecondary} />,
  manual: <Ruler size={16} color={colors.textSecondary} />,
};

interface ReadingRowProps {
  reading: Reading;
  readingNumber: number;
  isActive: boolean;
  lengthUnit: LengthUnit;
  isReadOnly: boolean;
  onOpenSheet: (sheet: MeasurementSheetState) => void;
}

export const ReadingRow = memo<ReadingRowProps>(
  ({reading, readingNumber, isActive, lengthUnit, isReadOnly, onOpenSheet}) => {
    const valueText = formatLength(reading.valueMm, lengthUnit);
    const accessibleName = [`Reading ${readingNumber}`, reading.label, valueText]
      .filter(Boolean)
      .join(', ');
    const openMenu = () => onOpenSheet({kind: 'readingMenu', reading});

    const cells = (
      <>
        <View style={[styles.badge, isActive && styles.activeBadge]}>
          <AppText variant="captionMedium" color={isActive ? colors.textOnDark : colors.primary}>
            {readingNumber}
          </AppText>
        </View>
        <AppText
          color={reading.label === null ? colors.textSecondary : colors.text}
          numberOfLines={2}
          style={styles.label}>
          {reading.label ?? (isReadOnly ? '' : 'Add label')}
        </AppText>
        {SOURCE_ICONS[reading.source]}
        <LengthText variant="bodyStrong" style={styles.value}>
          {valueText}
        </LengthText>
      </>
    );

    if (isReadOnly) {
      return (
        <View accessible role="group" aria-label={accessibleName} style={styles.row}>
          <View style={styles.cells}>{cells}</View>
        </View>
      );
    }
    return (
      <Animated.View entering={isActive ? ENTRANCE : undefined} style={styles.row}>
        <Touchable
          aria-label={accessibleName}
          onPress={() => onOpenSheet({kind: 'readingLabel', reading})}
          onLongPress={openMenu}
          style={styles.cells}>
          {cells}
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon={EllipsisVertical}
            label={`Options for reading ${readingNumber}`}
            color={colors.textSecondary}
            onPress={openMenu}
          />
        </View>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    height: READING_ROW_HEIGHT,
    marginHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  cells: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  badge: {
    minWidth: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  activeBadge: {backgroundColor: colors.primary},
  label: {flex: 1, lineHeight: 19},
  value: {fontSize: 17},
  menuButton: {justifyContent: 'center', marginRight: -spacing.md},
});
