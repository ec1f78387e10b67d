import {useDeferredValue, type FC} from 'react';
import {EditorLoader} from '../../components/editor/EditorLoader';
import {EditorScreen} from '../../components/editor/EditorScreen';
import {EditorToolbar} from '../../components/editor/EditorToolbar';
import type {EditorSession} from '../../core/editor.thunks';
import {
  EMPTY_MEASUREMENT_CONTENT,
  type MeasurementContent,
} from '../../domain/measurement/measurementContent';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';
import {LiveValue} from './LiveValue';
import {MeasurementControls} from './MeasurementControls';
import {MeasurementSheet} from './MeasurementSheet';
import {ReadingsCard} from './ReadingsCard';
import {useMeasurementEditor} from './useMeasurementEditor';

interface MeasurementEditorProps {
  session: EditorSession<MeasurementContent>;
}

const MeasurementEditor: FC<MeasurementEditorProps> = ({session}) => {
  const editor = useMeasurementEditor(session);
  const {document, lengthUnit, isReadOnly, openSheet} = editor;
  // Deferred, so that the live value is drawn before the list.
  const listedReadings = useDeferredValue(document.content.readings);
  const highlightedReading = useDeferredValue(editor.activeReading);

  return (
    <EditorScreen editor={editor} ownSheet={<MeasurementSheet editor={editor} />}>
      <EditorToolbar editor={editor} backdrop="gradient" />
      <LiveValue valueMm={editor.activeReading?.valueMm ?? 0} lengthUnit={lengthUnit} />
      <ReadingsCard
        readings={listedReadings}
        activeReading={highlightedReading}
        photoPath={document.photoPath}
        lengthUnit={lengthUnit}
        isReadOnly={isReadOnly}
        editContent={editor.editContent}
        openSheet={openSheet}
      />
      {!isReadOnly && (
        <MeasurementControls
          laser={editor.laser}
          lengthUnit={lengthUnit}
          isBackToBack={editor.isBackToBack}
          setIsBackToBack={editor.setIsBackToBack}
          openSheet={openSheet}
        />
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
