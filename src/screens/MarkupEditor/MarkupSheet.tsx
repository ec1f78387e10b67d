import type {FC} from 'react';
import {listMarks} from '../../components/drawing/markup/listMarks';
import {MarkEditSheet} from './MarkEditSheet';
import {MarkListSheet} from './MarkListSheet';
import {NoteSheet} from './NoteSheet';
import {ReplacePhotoSheet} from './ReplacePhotoSheet';
import type {MarkupEditorState} from './useMarkupEditor';

interface MarkupSheetProps {
  editor: MarkupEditorState;
}

export const MarkupSheet: FC<MarkupSheetProps> = ({editor}) => {
  const {sheet} = editor;
  if (sheet?.kind === 'marks') {
    return <MarkListSheet editor={editor} />;
  }
  if (sheet?.kind === 'replacePhoto') {
    return <ReplacePhotoSheet editor={editor} />;
  }
  if (!sheet || !('shape' in sheet)) {
    return null;
  }
  if (sheet.kind === 'newNote') {
    const addNote = (text: string) => {
      editor.addShape({...sheet.shape, text});
      editor.closeSheet();
    };
    return <NoteSheet text={null} onSubmit={addNote} />;
  }
  const mark = listMarks(editor.document.content).find(({shape}) => shape.id === sheet.shape.id);
  return mark && <MarkEditSheet editor={editor} mark={mark} />;
};
