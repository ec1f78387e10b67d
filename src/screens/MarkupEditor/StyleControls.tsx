import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components/controls/SegmentedControl';
import {Touchable} from '../../components/controls/Touchable';
import {MARK_METRICS} from '../../domain/markup/markMetrics';
import {STROKE_WIDTHS, type ShapeStyle, type StrokeWidth} from '../../domain/markup/markupContent';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';
import {ColorSwatches} from './ColorSwatches';
import {ControlRow} from './ControlRow';

const WIDTH_NAMES: Record<StrokeWidth, string> = {1: 'Thin', 2: 'Medium', 3: 'Thick'};
const WIDTH_OPTIONS = STROKE_WIDTHS.map(value => ({value, label: WIDTH_NAMES[value]}));

interface StyleControlsProps extends ShapeStyle {
  onChange: (changes: Partial<ShapeStyle>) => void;
}

/** The colors. The stroke widths replace them on request, so that nothing covers the photo. */
export const StyleControls = memo<StyleControlsProps>(({onChange, ...shapeStyle}) => {
  const [isChoosingWidth, setIsChoosingWidth] = useState(false);

  const selectWidth = (strokeWidth: StrokeWidth) => {
    onChange({strokeWidth});
    setIsChoosingWidth(false);
  };

  const widthButton = (
    <Touchable
      aria-label={`Thickness: ${WIDTH_NAMES[shapeStyle.strokeWidth]}`}
      aria-expanded={isChoosingWidth}
      onPress={() => setIsChoosingWidth(!isChoosingWidth)}
      style={styles.widthButton}>
      {STROKE_WIDTHS.map(strokeWidth => (
        <View
          key={strokeWidth}
          style={[
            styles.sample,
            strokeWidth === shapeStyle.strokeWidth && styles.selectedSample,
            {height: MARK_METRICS[strokeWidth].lineWidth},
          ]}
        />
      ))}
    </Touchable>
  );

  return (
    <ControlRow trailingButton={widthButton}>
      {isChoosingWidth ? (
        <View style={styles.widthOptions}>
          <SegmentedControl
            label="Thickness"
            options={WIDTH_OPTIONS}
            value={shapeStyle.strokeWidth}
            onChange={selectWidth}
          />
        </View>
      ) : (
        <ColorSwatches selectedColor={shapeStyle.color} onSelect={color => onChange({color})} />
      )}
    </ControlRow>
  );
});

const styles = StyleSheet.create({
  widthButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: sizes.touchTarget,
  },
  sample: {width: 22, borderRadius: radii.pill, backgroundColor: colors.borderStrong},
  selectedSample: {backgroundColor: colors.primary},
  widthOptions: {paddingHorizontal: spacing.sm},
});
