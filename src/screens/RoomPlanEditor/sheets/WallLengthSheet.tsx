import type {FC} from 'react';
import {
  describeClosureGap,
  formatRoomFigures,
} from '../../../components/drawing/roomPlan/roomPlanText';
import {LengthEntrySheet} from '../../../components/lengthEntry/LengthEntrySheet';
import type {MeasuredLength} from '../../../domain/length/measuredLength';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {countMeasuredWalls, findNextWallIndex} from '../../../domain/roomPlan/wallLengths';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {WallLocator} from './WallLocator';

function describeResult({room, lengthUnit}: RoomPlanEditorState): string {
  if (room.solution.status === 'unmeasured') {
    return 'Measure the blue wall';
  }
  return describeClosureGap(room, lengthUnit) ?? `Area ${formatRoomFigures(room, lengthUnit).area}`;
}

interface WallLengthSheetProps {
  editor: RoomPlanEditorState;
  wallIndex: number;
}

/** The keypad for one wall. It moves on to each wall that still needs a length, then closes. */
export const WallLengthSheet: FC<WallLengthSheetProps> = ({editor, wallIndex}) => {
  const {content} = editor.room;
  const {lengthMm} = content.walls[wallIndex];
  const nextWallIndex = findNextWallIndex(content, wallIndex);

  const recordLength = (length: MeasuredLength) => {
    editor.setSelectedWallLength(length);
    editor.selectWall(nextWallIndex);
    if (nextWallIndex === null) {
      editor.closeSheet();
    } else {
      editor.openSheet({kind: 'wallLength', wallIndex: nextWallIndex});
    }
  };

  return (
    <LengthEntrySheet
      title={`Wall ${getWallName(wallIndex)}`}
      lengthUnit={editor.lengthUnit}
      placeholderMm={lengthMm}
      isRoomDimension
      isReplacing={lengthMm !== null}
      submitLabel={nextWallIndex === null ? 'Done' : 'Next wall'}
      onSubmit={recordLength}>
      <WallLocator
        room={editor.room}
        wallIndex={wallIndex}
        title={`${countMeasuredWalls(content)} of ${content.walls.length} measured`}
        caption={describeResult(editor)}
      />
    </LengthEntrySheet>
  );
};
