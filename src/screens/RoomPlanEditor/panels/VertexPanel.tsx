import type {FC} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {removeVertex, transformRoom} from '../../../domain/roomPlan/vertexEdits';
import {findNextWallIndex} from '../../../domain/roomPlan/wallLengths';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {PanelHeading} from './PanelHeading';
import {SecondaryButton} from './SecondaryButton';
import {TransformButtons} from './TransformButtons';

interface VertexPanelProps {
  editor: RoomPlanEditorState;
}

export const VertexPanel: FC<VertexPanelProps> = ({editor}) => {
  const {
    room: {content},
    selectedVertexIndex,
  } = editor;

  const removeSelectedVertex = () => {
    if (selectedVertexIndex !== null) {
      editor.applySketchEdit(removeVertex(content, selectedVertexIndex));
    }
  };

  const resumeMeasuring = () => {
    editor.setMode('walls');
    editor.selectWall(findNextWallIndex(content));
  };

  return (
    <>
      <PanelHeading title="Edit corners" subtitle="Drag a corner, or a + to add one" />
      <TransformButtons
        onTransform={transformPoint =>
          editor.editContent(previous => transformRoom(previous, transformPoint))
        }>
        <SecondaryButton label="Start again" onPress={editor.clearSketch} />
      </TransformButtons>
      <View style={buttonRowStyles.row}>
        <Button
          label="Remove corner"
          variant="dangerTonal"
          isDisabled={selectedVertexIndex === null}
          onPress={removeSelectedVertex}
          style={buttonRowStyles.button}
        />
        <Button label="Done" onPress={resumeMeasuring} style={buttonRowStyles.button} />
      </View>
    </>
  );
};
