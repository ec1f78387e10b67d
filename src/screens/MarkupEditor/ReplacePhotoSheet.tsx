import type {FC} from 'react';
import {PhotoSourceButtons} from '../../components/editor/PhotoSourceButtons';
import {QuestionSheet} from '../../components/sheets/QuestionSheet';
import type {Size} from '../../domain/geometry/point';
import {setMarkupPhoto} from '../../domain/markup/markupPhoto';
import type {MarkupEditorState} from './useMarkupEditor';

interface ReplacePhotoSheetProps {
  editor: MarkupEditorState;
}

export const ReplacePhotoSheet: FC<ReplacePhotoSheetProps> = ({editor}) => {
  const replacePhoto = (path: string, size: Size) => {
    editor.editDocument(document => setMarkupPhoto(document, {path, size}));
    editor.closeSheet();
  };

  return (
    <QuestionSheet
      title="Replace photo"
      message="Your marks and measurements stay. Move them to suit the new photo.">
      <PhotoSourceButtons itemId={editor.itemId} onPicked={replacePhoto} />
    </QuestionSheet>
  );
};
