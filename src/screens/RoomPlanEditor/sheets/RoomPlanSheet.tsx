import type {FC} from 'react';
import {QuantitiesSheet} from '../quantities/QuantitiesSheet';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {OpeningSheet} from './OpeningSheet';
import {WallLengthSheet} from './WallLengthSheet';
import {WallListSheet} from './WallListSheet';
import {WallMenuSheet} from './WallMenuSheet';

interface RoomPlanSheetProps {
  editor: RoomPlanEditorState;
}

export const RoomPlanSheet: FC<RoomPlanSheetProps> = ({editor}) => {
  const {sheet} = editor;
  switch (sheet?.kind) {
    case 'wallList':
      return <WallListSheet editor={editor} />;
    case 'wallMenu':
      return <WallMenuSheet editor={editor} wallIndex={sheet.wallIndex} />;
    case 'wallLength':
      return <WallLengthSheet editor={editor} wallIndex={sheet.wallIndex} />;
    case 'opening':
      return <OpeningSheet editor={editor} wallIndex={sheet.wallIndex} opening={sheet.opening} />;
    case 'quantities':
      return (
        <QuantitiesSheet
          content={editor.document.content}
          lengthUnit={editor.lengthUnit}
          isReadOnly={editor.isReadOnly}
          onEdit={editor.editContent}
        />
      );
    default:
      return null;
  }
};
