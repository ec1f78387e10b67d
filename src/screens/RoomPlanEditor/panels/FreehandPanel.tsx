import type {FC} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {closeSketch, MIN_VERTEX_COUNT} from '../../../domain/roomPlan/sketchEdits';
import {formatCount} from '../../../utils/formatCount';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {PanelHeading} from './PanelHeading';

function describeProgress(vertexCount: number): string {
  if (vertexCount === 0) {
    return 'A rough shape is enough';
  }
  const nextStep =
    vertexCount < MIN_VERTEX_COUNT ? 'tap the next one' : 'tap the first one to close';
  return `${formatCount(vertexCount, 'corner')} · ${nextStep}`;
}

interface FreehandPanelProps {
  editor: RoomPlanEditorState;
}

export const FreehandPanel: FC<FreehandPanelProps> = ({editor}) => {
  const {content} = editor.room;
  return (
    <>
      <PanelHeading
        title="Tap each corner in turn"
        subtitle={describeProgress(content.sketch.length)}
      />
      <View style={buttonRowStyles.row}>
        <Button
          label="Start again"
          variant="tonal"
          onPress={editor.clearSketch}
          style={buttonRowStyles.button}
        />
        <Button
          label="Close outline"
          onPress={() => editor.applySketchEdit(closeSketch(content))}
          style={buttonRowStyles.button}
        />
      </View>
    </>
  );
};
