import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {EditorLoader} from '../../components/editor/EditorLoader';
import {EditorScreen} from '../../components/editor/EditorScreen';
import {EditorToolbar} from '../../components/editor/EditorToolbar';
import {BottomBar} from '../../components/layout/BottomBar';
import {LastReadingBanner} from '../../components/lengthEntry/LastReadingBanner';
import {LengthInputButtons} from '../../components/lengthEntry/LengthInputButtons';
import type {EditorSession} from '../../core/editor.thunks';
import {
  EMPTY_MEASUREMENT_CONTENT,
  type MeasurementContent,
} from '../../domain/measurement/measurementContent';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/metrics';
import {LiveValue} from './LiveValue';
import {MeasurementSheet} from './MeasurementSheet';
import {ReadingsCard} from './ReadingsCard';
import {useMeasurementEditor} from './useMeasurementEditor';

interface MeasurementEditorProps {
  session: EditorSession<MeasurementContent>;
}

const MeasurementEditor: FC<MeasurementEditorProps> = ({session}) => {
  const editor = useMeasurementEditor(session);
  const {laser, lengthUnit} = editor;

  return (
    <EditorScreen editor={editor} ownSheet={<MeasurementSheet editor={editor} />}>
      <EditorToolbar editor={editor} backdrop="gradient" />
      <LiveValue valueMm={editor.activeReading?.valueMm ?? 0} lengthUnit={lengthUnit} />
      <ReadingsCard editor={editor} />
      {!editor.isReadOnly && (
        <BottomBar>
          <LastReadingBanner laser={laser} lengthUnit={lengthUnit} />
          <View style={styles.switchRow}>
            <SwitchRow
              label="Back-to-back"
              description="Every laser shot joins the list"
              isOn={editor.isBackToBack}
              onChange={editor.setIsBackToBack}
            />
          </View>
          <LengthInputButtons
            laser={laser}
            onEnterManually={() => editor.openSheet({kind: 'newReading'})}
          />
        </BottomBar>
      )}
    </EditorScreen>
  );
};

export const MeasurementEditorScreen: FC<RootScreenProps<typeof ROUTES.measurementEditor>> = ({
  route,
}) => (
  <EditorLoader params={route.params} emptyContent={EMPTY_MEASUREMENT_CONTENT}>
    {session => <MeasurementEditor session={session} />}
  </EditorLoader>
);

const styles = StyleSheet.create({
  switchRow: {paddingHorizontal: spacing.sm},
});
