import Calculator from 'lucide-react-native/icons/calculator';
import List from 'lucide-react-native/icons/list';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import type {FC} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/controls/Button';
import {buttonRowStyles} from '../../../components/controls/buttonRowStyles';
import {IconButton} from '../../../components/controls/IconButton';
import {DevicesChip} from '../../../components/devices/DevicesChip';
import type {AnalyzedRoom} from '../../../domain/roomPlan/analyzeRoom';
import {countMeasuredWalls, findNextWallIndex} from '../../../domain/roomPlan/wallLengths';
import {useScreenSizeClass} from '../../../hooks/useScreenSizeClass';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {PanelHeading} from './PanelHeading';
import {SecondaryButton} from './SecondaryButton';

function describeProgress({content, solution}: AnalyzedRoom): string {
  if (content.walls.length === 0) {
    return 'Outline not finished';
  }
  if (solution.status === 'closureError') {
    return 'Check the lengths';
  }
  return findNextWallIndex(content) === null
    ? 'Room measured'
    : `${countMeasuredWalls(content)} of ${content.walls.length} walls measured`;
}

interface RoomPanelProps {
  editor: RoomPlanEditorState;
}

/** The actions on the whole room, shown while no wall is selected. */
export const RoomPanel: FC<RoomPanelProps> = ({editor}) => {
  const {room, isReadOnly} = editor;
  const {isNarrow} = useScreenSizeClass();
  const editVerticesAction = {
    label: 'Edit corners',
    icon: VectorSquare,
    onPress: () => editor.startVertexEditing(null),
  };

  return (
    <>
      <PanelHeading
        title={describeProgress(room)}
        subtitle={isReadOnly ? 'Pinch to zoom the plan' : 'Tap a wall to edit it'}>
        {!isReadOnly && isNarrow && <IconButton {...editVerticesAction} />}
        {!isReadOnly && isNarrow && <DevicesChip isCollapsible backdrop="surface" />}
      </PanelHeading>
      {!isReadOnly && !isNarrow && (
        <View style={buttonRowStyles.row}>
          <SecondaryButton {...editVerticesAction} />
          <DevicesChip backdrop="surface" />
        </View>
      )}
      <View style={buttonRowStyles.row}>
        <Button
          label="Wall list"
          icon={List}
          variant="tonal"
          isDisabled={room.content.walls.length === 0}
          onPress={() => editor.openSheet({kind: 'wallList'})}
          style={buttonRowStyles.button}
        />
        <Button
          label="Quantities"
          icon={Calculator}
          onPress={() => editor.openSheet({kind: 'quantities'})}
          style={buttonRowStyles.button}
        />
      </View>
    </>
  );
};
