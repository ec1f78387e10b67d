import type {FC} from 'react';
import {TextEntrySheet} from '../../components/sheets/TextEntrySheet';
import {noteSchema} from '../../utils/validation';

interface NoteSheetProps {
  /** Null for a new note. */
  text: string | null;
  onSubmit: (text: string) => void;
}

export const NoteSheet: FC<NoteSheetProps> = ({text, onSubmit}) => (
  <TextEntrySheet
    title={text === null ? 'Add a note' : 'Edit note'}
    fieldLabel="Note"
    placeholder="What needs doing here?"
    initialText={text ?? ''}
    isMultiline
    schema={noteSchema}
    submitLabel="Done"
    onSubmit={onSubmit}
  />
);
