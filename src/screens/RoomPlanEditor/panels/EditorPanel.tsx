import type {FC} from 'react';
import {BottomBar} from '../../../components/layout/BottomBar';
import {LastReadingBanner} from '../../../components/lengthEntry/LastReadingBanner';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {FreehandPanel} from './FreehandPanel';
import {RoomPanel} from './RoomPanel';
import {VertexPanel} from './VertexPanel';
import {WallPanel} from './WallPanel';

interface EditorPanelProps {
  editor: RoomPlanEditorState;
}

const ModePanel: FC<EditorPanelProps> = ({editor}) => {
  if (editor.mode === 'freehand' && !editor.isReadOnly) {
    return <FreehandPanel editor={editor} />;
  }
  if (editor.mode === 'vertices') {
    return <VertexPanel editor={editor} />;
  }
  return editor.selectedWallIndex === null ? (
    <RoomPanel editor={editor} />
  ) : (
    <WallPanel editor={editor} wallIndex={editor.selectedWallIndex} />
  );
};

export const EditorPanel: FC<EditorPanelProps> = ({editor}) => {
  const noTargetHint =
    editor.mode === 'walls' ? 'Tap a wall to use it' : 'Finish the shape to use it';
  return (
    <BottomBar>
      <LastReadingBanner
        laser={editor.laser}
        lengthUnit={editor.lengthUnit}
        noTargetHint={editor.selectedWallIndex === null ? noTargetHint : undefined}
      />
      <ModePanel editor={editor} />
    </BottomBar>
  );
};
