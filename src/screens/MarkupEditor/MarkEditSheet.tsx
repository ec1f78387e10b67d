import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import type {ListedMark} from '../../components/drawing/markup/listMarks';
import {LengthEntrySheet} from '../../components/lengthEntry/LengthEntrySheet';
import {TextEntrySheet} from '../../components/sheets/TextEntrySheet';
import type {MeasuredLength} from '../../domain/length/measuredLength';
import {
  deleteShape,
  setShapeReading,
  updateShape,
  type MarkupContent,
} from '../../domain/markup/markupContent';
import {readingLabelSchema} from '../../utils/validation';
import {MarkMenuSheet} from './MarkMenuSheet';
import {NoteSheet} from './NoteSheet';
import type {MarkupEditorState} from './useMarkupEditor';

interface MarkEditSheetProps {
  editor: MarkupEditorState;
  mark: ListedMark;
}

/** The sheets that change one existing shape. */
export const MarkEditSheet: FC<MarkEditSheetProps> = ({editor, mark}) => {
  const {name, shape, reading} = mark;

  const commitEdit = (getNextContent: (content: MarkupContent) => MarkupContent) => {
    editor.editContent(getNextContent);
    editor.closeSheet();
  };

  const setLength = (length: MeasuredLength) => {
    editor.setLength(shape, length);
    editor.closeSheet();
  };

  const setLabel = (label: string | null) =>
    commitEdit(content =>
      reading && label !== reading.label
        ? setShapeReading(content, shape.id, {...reading, label})
        : content,
    );

  const removeReading = () => commitEdit(content => setShapeReading(content, shape.id, null));

  switch (editor.sheet?.kind) {
    case 'markMenu':
      return (
        <MarkMenuSheet
          mark={mark}
          onOpenSheet={editor.openSheet}
          onRemoveReading={removeReading}
          onDelete={() => commitEdit(content => deleteShape(content, shape.id))}
        />
      );
    case 'note':
      return (
        <NoteSheet
          text={shape.text}
          onSubmit={text => commitEdit(content => updateShape(content, shape.id, {text}))}
        />
      );
    case 'readingValue':
      return (
        <LengthEntrySheet
          title={name}
          lengthUnit={editor.lengthUnit}
          placeholderMm={reading?.valueMm}
          isReplacing={reading !== undefined}
          submitLabel={reading ? 'Replace' : 'Add'}
          onSubmit={setLength}>
          {reading && (
            <Button
              label="Remove measurement"
              variant="dangerTonal"
              size="medium"
              onPress={removeReading}
            />
          )}
        </LengthEntrySheet>
      );
    case 'readingLabel':
      return (
        <TextEntrySheet
          title={name}
          fieldLabel="Label"
          placeholder="What did you measure?"
          initialText={reading?.label ?? ''}
          schema={readingLabelSchema}
          submitLabel="Done"
          onSubmit={label => setLabel(label || null)}
        />
      );
    default:
      return null;
  }
};
