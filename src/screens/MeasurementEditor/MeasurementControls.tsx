import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {BottomBar} from '../../components/layout/BottomBar';
import {LastReadingBanner} from '../../components/lengthEntry/LastReadingBanner';
import {LengthInputButtons} from '../../components/lengthEntry/LengthInputButtons';
import {spacing} from '../../theme/metrics';
import type {MeasurementEditorState} from './useMeasurementEditor';

type MeasurementControlsProps = Pick<
  MeasurementEditorState,
  'laser' | 'lengthUnit' | 'isBackToBack' | 'setIsBackToBack' | 'openSheet'
>;

export const MeasurementControls = memo<MeasurementControlsProps>(
  ({laser, lengthUnit, isBackToBack, setIsBackToBack, openSheet}) => (
    <BottomBar>
      <LastReadingBanner laser={laser} lengthUnit={lengthUnit} />
      <View style={styles.switchRow}>
        <SwitchRow
          label="Back-to-back"
          description="Every laser shot joins the list"
          isOn={isBackToBack}
          onChange={setIsBackToBack}
        />
      </View>
      <LengthInputButtons laser={laser} onEnterManually={() => openSheet({kind: 'newReading'})} />
    </BottomBar>
  ),
);

const styles = StyleSheet.create({
  switchRow: {paddingHorizontal: spacing.sm},
});
