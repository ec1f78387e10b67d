import {useState} from 'react';
import type {EditorSession} from '../../core/editor.thunks';
import type {MeasuredLength} from '../../domain/length/measuredLength';
import {LIMITS} from '../../domain/limits';
import {
  appendReading,
  updateReading,
  type MeasurementContent,
  type Reading,
} from '../../domain/measurement/measurementContent';
import {useItemEditor, type ItemEditor} from '../../hooks/editor/useItemEditor';
import {useLaserReading, type LaserControls} from '../../hooks/useLaserReading';
import {createId} from '../../utils/createId';
import {showToast} from '../../utils/toasts';

export type MeasurementSheetState =
  {kind: 'newReading'} | {kind: 'readingMenu' | 'readingLabel' | 'readingValue'; reading: Reading};

export interface MeasurementEditorState extends ItemEditor<
  MeasurementContent,
  MeasurementSheetState
> {
  laser: LaserControls;
  isBackToBack: boolean;
  setIsBackToBack: (isBackToBack: boolean) => void;
  /** The reading that the live value shows: the one being retaken, or else the last. */
  activeReading: Reading | undefined;
  addReading: (length: MeasuredLength) => void;
  /** Replaces the value of a reading with the next laser reading. */
  retakeReading: (readingId: string) => void;
}

export function useMeasurementEditor(
  session: EditorSession<MeasurementContent>,
): MeasurementEditorState {
  const editor = useItemEditor<MeasurementContent, MeasurementSheetState>(session);
  const {readings} = editor.document.content;
  const [isBackToBack, setIsBackToBack] = useState(true);
  const [retakenReadingId, setRetakenReadingId] = useState<string | null>(null);
  const laser = useLaserReading({
    isEnabled: editor.isAcceptingInput,
    hasEmptyTarget: isBackToBack,
    onLength: handleLaserLength,
  });
  const retakenReading = readings.find(({id}) => id === retakenReadingId);
  // A retake ends with the wait, whether a reading or Cancel ends that.
  if (retakenReadingId !== null && !laser.isWaiting) {
    setRetakenReadingId(null);
  }

  function addReading(length: MeasuredLength): void {
    if (readings.length >= LIMITS.readingCount) {
      showToast(
        'error',
        `Not added: a list holds ${LIMITS.readingCount} readings. Save this one and start another.`,
      );
      return;
    }
    const reading = {...length, id: createId(), label: null};
    editor.editContent(content => appendReading(content, reading));
  }

  function handleLaserLength(length: MeasuredLength): void {
    if (retakenReading) {
      editor.editContent(content => updateReading(content, retakenReading.id, length));
    } else {
      addReading(length);
    }
  }

  function retakeReading(readingId: string): void {
    setRetakenReadingId(readingId);
    laser.requestReading();
  }

  return {
    ...editor,
    laser,
    isBackToBack,
    setIsBackToBack,
    activeReading: retakenReading ?? readings.at(-1),
    addReading,
    retakeReading,
  };
}
