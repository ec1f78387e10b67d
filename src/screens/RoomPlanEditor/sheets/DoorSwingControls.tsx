import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {DEFAULT_DOOR_SWING, type DoorSwing} from '../../../domain/roomPlan/roomPlanContent';

const DIRECTION_OPTIONS = [
  {value: 'inward', label: 'Opens in'},
  {value: 'outward', label: 'Opens out'},
] as const;

interface DoorSwingControlsProps {
  swing?: DoorSwing;
  onChange: (swing: DoorSwing) => void;
}

export const DoorSwingControls: FC<DoorSwingControlsProps> = ({
  swing = DEFAULT_DOOR_SWING,
  onChange,
}) => (
  <View style={styles.row}>
    <View style={styles.direction}>
      <SegmentedControl
        label="Swing"
        options={DIRECTION_OPTIONS}
        value={swing.direction}
        onChange={direction => onChange({...swing, direction})}
      />
    </View>
    <Button
      label="Flip hinge"
      variant="outline"
      size="medium"
      onPress={() => onChange({...swing, hinge: swing.hinge === 'start' ? 'end' : 'start'})}
      style={buttonRowStyles.button}
    />
  </View>
);

const styles = StyleSheet.create({
  row: {...buttonRowStyles.row, flexWrap: 'wrap'},
  direction: {flexGrow: 1},
});
