import type {FC} from 'react';
import {EditorLoader} from '../../components/editor/EditorLoader';
import {EditorScreen} from '../../components/editor/EditorScreen';
import type {EditorSession} from '../../core/editor.thunks';
import {EMPTY_ROOM_PLAN_CONTENT, type RoomPlanContent} from '../../domain/roomPlan/roomPlanContent';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';
import {PlanCard} from './canvas/PlanCard';
import {EditorPanel} from './panels/EditorPanel';
import {RoomFiguresRow} from './RoomFiguresRow';
import {RoomPlanSheet} from './sheets/RoomPlanSheet';
import {TemplatePicker} from './TemplatePicker';
import {useRoomPlanEditor} from './useRoomPlanEditor';

interface RoomPlanEditorProps {
  session: EditorSession<RoomPlanContent>;
}

const RoomPlanEditor: FC<RoomPlanEditorProps> = ({session}) => {
  const editor = useRoomPlanEditor(session);

  return (
    <EditorScreen editor={editor} ownSheet={<RoomPlanSheet editor={editor} />}>
      <RoomFiguresRow editor={editor} />
      {editor.mode === 'template' ? (
        <TemplatePicker editor={editor} />
      ) : (
        <>
          <PlanCard editor={editor} />
          <EditorPanel editor={editor} />
        </>
      )}
    </EditorScreen>
  );
};

export const RoomPlanEditorScreen: FC<RootScreenProps<typeof ROUTES.roomPlanEditor>> = ({
  route,
}) => (
  <EditorLoader params={route.params} emptyContent={EMPTY_ROOM_PLAN_CONTENT}>
    {session => <RoomPlanEditor session={session} />}
  </EditorLoader>
);
