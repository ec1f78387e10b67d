import {useMemo, useState, type FC} from 'react';
import {
  getPreviousWallName,
  formatWallLength,
} from '../../../components/drawing/roomPlan/roomPlanText';
import {LengthEntrySheet} from '../../../components/lengthEntry/LengthEntrySheet';
import {analyzeRoom} from '../../../domain/roomPlan/analyzeRoom';
import {getWallName} from '../../../domain/roomPlan/getWallName';
import {upsertOpening} from '../../../domain/roomPlan/openings';
import type {Opening} from '../../../domain/roomPlan/roomPlanContent';
import type {RoomPlanEditorState} from '../useRoomPlanEditor';
import {FIELD_LABELS, OpeningFormSheet} from './OpeningFormSheet';
import {useOpeningForm, type LengthFieldName} from './useOpeningForm';
import {WallLocator} from './WallLocator';

interface OpeningSheetProps {
  editor: RoomPlanEditorState;
  wallIndex: number;
  /** An existing opening, or the defaults of a new one. */
  opening: Opening;
}

/** The form of a door or window, which gives way to the keypad while one of its lengths is entered. */
export const OpeningSheet: FC<OpeningSheetProps> = ({editor, wallIndex, opening}) => {
  const {room, lengthUnit} = editor;
  const form = useOpeningForm(editor, opening);
  const [keypadField, setKeypadField] = useState<LengthFieldName | null>(null);
  const previewRoom = useMemo(
    () => analyzeRoom(upsertOpening(room.content, form.opening)),
    [room.content, form.opening],
  );

  const locator = (
    <WallLocator
      room={previewRoom}
      wallIndex={wallIndex}
      isStartMarked
      title={`Wall ${getWallName(wallIndex)} · ${formatWallLength(room.wallLengths[wallIndex], lengthUnit)}`}
      caption={`The offset starts at the yellow corner, by wall ${getPreviousWallName(room, wallIndex)}`}
    />
  );

  if (keypadField === null) {
    return (
      <OpeningFormSheet editor={editor} form={form} onKeypadRequest={setKeypadField}>
        {locator}
      </OpeningFormSheet>
    );
  }
  return (
    <LengthEntrySheet
      title={FIELD_LABELS[keypadField]}
      lengthUnit={lengthUnit}
      placeholderMm={form.values[keypadField]?.valueMm}
      minimumMm={keypadField === 'offset' ? 0 : 1}
      isReplacing={!form.unsetFields.includes(keypadField)}
      hasUnsavedInput={form.isDirty}
      submitLabel="Done"
      onBack={() => setKeypadField(null)}
      onSubmit={length => {
        form.setLength(keypadField, length);
        setKeypadField(null);
      }}>
      {locator}
    </LengthEntrySheet>
  );
};
