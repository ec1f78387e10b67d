import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/text/AppText';
import type {ItemType} from '../../domain/item';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';

const OPTIONS = [
  {itemType: null, label: 'All'},
  {itemType: 'measurement', label: 'Measurements'},
  {itemType: 'markup', label: 'Photos'},
  {itemType: 'roomplan', label: 'Plans'},
] as const;

interface TypeFilterProps {
  /** Null shows every type. */
  selectedType: ItemType | null;
  onChange: (itemType: ItemType | null) => void;
}

/** The chips fill the row, and scroll when large system text makes them wider than it. */
export const TypeFilter: FC<TypeFilterProps> = ({selectedType, onChange}) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Filter by type"
    alwaysBounceHorizontal={false}
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.row}>
    {OPTIONS.map(({itemType, label}) => {
      const isSelected = itemType === selectedType;
      return (
        <Touchable
          key={label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(itemType)}
          style={styles.target}>
          <View style={[styles.chip, isSelected && styles.selectedChip]}>
            <AppText variant="captionMedium" color={isSelected ? colors.text : colors.textOnDark}>
              {label}
            </AppText>
          </View>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: {flexGrow: 1, gap: spacing.xs},
  target: {flexGrow: 1, minWidth: sizes.touchTarget, paddingVertical: spacing.xs},
  chip: {
    alignItems: 'center',
    padding: 9,
    borderRadius: radii.pill,
    // Opaque, because long project details push the chips onto the light part of the gradient.
    backgroundColor: colors.gradientStart,
  },
  selectedChip: {backgroundColor: colors.surface},
});
