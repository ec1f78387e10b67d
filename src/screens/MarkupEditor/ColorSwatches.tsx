import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {MARK_COLORS} from '../../components/drawing/markup/markColors';
import {colors} from '../../theme/colors';
import {radii, sizes} from '../../theme/metrics';

interface ColorSwatchesProps {
  selectedColor: string;
  onSelect: (color: string) => void;
}

export const ColorSwatches: FC<ColorSwatchesProps> = ({selectedColor, onSelect}) => (
  <View role="radiogroup" aria-label="Colour" style={styles.row}>
    {MARK_COLORS.map(({name, color}) => (
      <Touchable
        key={color}
        role="radio"
        aria-label={name}
        aria-checked={color === selectedColor}
        onPress={() => onSelect(color)}
        style={styles.target}>
        <View style={[styles.ring, color === selectedColor && styles.selectedRing]}>
          <View
            style={[
              styles.swatch,
              color === colors.surface && styles.whiteSwatch,
              {backgroundColor: color},
            ]}
          />
        </View>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  target: {flex: 1, alignItems: 'center', justifyContent: 'center', height: sizes.touchTarget},
  ring: {padding: 2, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.surface},
  selectedRing: {borderColor: colors.text},
  swatch: {width: 28, height: 28, borderRadius: radii.pill},
  whiteSwatch: {borderWidth: 1, borderColor: colors.borderStrong},
});
