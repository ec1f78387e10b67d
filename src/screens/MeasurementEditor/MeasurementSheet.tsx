import Crosshair from 'lucide-react-native/icons/crosshair';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {FC} from 'react';
import {LengthEntrySheet} from '../../components/lengthEntry/LengthEntrySheet';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {TextEntrySheet} from '../../components/sheets/TextEntrySheet';
import type {MeasuredLength} from '../../domain/length/measuredLength';
import {
  deleteReading,
  updateReading,
  type MeasurementContent,
  type Reading,
} from '../../domain/measurement/measurementContent';
import {readingLabelSchema} from '../../utils/validation';
import {LabelPresets} from './LabelPresets';
import type {MeasurementEditorState} from './useMeasurementEditor';

interface MeasurementSheetProps {
  editor: MeasurementEditorState;
}

export const MeasurementSheet: FC<MeasurementSheetProps> = ({editor}) => {
  const {sheet, lengthUnit, openSheet, closeSheet} = editor;
  const {readings} = editor.document.content;
  const getTitle = (reading: Reading) =>
    `Reading ${readings.findIndex(({id}) => id === reading.id) + 1}`;

  const commitEdit = (getNextContent: (content: MeasurementContent) => MeasurementContent) => {
    editor.editContent(getNextContent);
    closeSheet();
  };

  const setLabel = ({id}: Reading, label: string) =>
    commitEdit(content => updateReading(content, id, {label: label || null}));

  const addLastReading = (length: MeasuredLength) => {
    editor.addReading(length);
    closeSheet();
  };

  const retakeReading = ({id}: Reading) => {
    closeSheet();
    editor.retakeReading(id);
  };

  switch (sheet?.kind) {
    case 'newReading':
      return (
        <LengthEntrySheet
          title={`Reading ${readings.length + 1}`}
          lengthUnit={lengthUnit}
          submitLabel="Add"
          onSubmit={editor.isBackToBack ? editor.addReading : addLastReading}
          onSubmitLast={editor.isBackToBack ? addLastReading : undefined}
        />
      );
    case 'readingValue':
      return (
        <LengthEntrySheet
          title={getTitle(sheet.reading)}
          lengthUnit={lengthUnit}
          placeholderMm={sheet.reading.valueMm}
          isReplacing
          submitLabel="Replace"
          onSubmit={length =>
            commitEdit(content => updateReading(content, sheet.reading.id, length))
          }
        />
      );
    case 'readingLabel':
      return (
        <TextEntrySheet
          title={getTitle(sheet.reading)}
          fieldLabel="Label"
          placeholder="What did you measure?"
          initialText={sheet.reading.label ?? ''}
          schema={readingLabelSchema}
          submitLabel="Done"
          onSubmit={label => setLabel(sheet.reading, label)}>
          <LabelPresets
            selectedLabel={sheet.reading.label}
            onSelect={label => setLabel(sheet.reading, label)}
          />
        </TextEntrySheet>
      );
    case 'readingMenu':
      return (
        <MenuSheet
          title={getTitle(sheet.reading)}
          options={[
            {
              label: 'Edit label',
              icon: Tag,
              onPress: () => openSheet({...sheet, kind: 'readingLabel'}),
            },
            {
              label: 'Correct value',
              icon: Pencil,
              onPress: () => openSheet({...sheet, kind: 'readingValue'}),
            },
            {
              label: 'Take from device',
              description: 'The next shot replaces this value',
              icon: Crosshair,
              onPress: () => retakeReading(sheet.reading),
            },
            {
              label: 'Delete reading',
              icon: Trash2,
              isDestructive: true,
              onPress: () => commitEdit(content => deleteReading(content, sheet.reading.id)),
            },
          ]}
        />
      );
    default:
      return null;
  }
};
