import type {ReactNode} from 'react';
import type {ItemContent} from '../../domain/item';
import type {ItemEditor, SheetState} from '../../hooks/editor/useItemEditor';
import {itemTitleSchema} from '../../utils/validation';
import {Button} from '../controls/Button';
import {ProjectPickerSheet} from '../sheets/ProjectPickerSheet';
import {QuestionSheet} from '../sheets/QuestionSheet';
import {TextEntrySheet} from '../sheets/TextEntrySheet';
import {PhotoSheet} from './PhotoSheet';

interface SharedEditorSheetProps<Content extends ItemContent, OwnSheet extends SheetState> {
  editor: ItemEditor<Content, OwnSheet>;
  onSavePress: () => void;
  onProjectSelect: (projectId: string) => void;
}

/** The body of `editor.sheet` if that is one of the sheets that all editors share. */
export const SharedEditorSheet = <Content extends ItemContent, OwnSheet extends SheetState>({
  editor,
  onSavePress,
  onProjectSelect,
}: SharedEditorSheetProps<Content, OwnSheet>): ReactNode => {
  const {document, editDocument, closeSheet, discardEdits} = editor;

  const renameItem = (title: string) => {
    editDocument(previous => (title === previous.title ? previous : {...previous, title}));
    closeSheet();
  };

  const setPhotoPath = (photoPath: string | null) => {
    editDocument(previous => ({...previous, photoPath}));
    closeSheet();
  };

  const discardDraft = () => {
    discardEdits();
    closeSheet();
  };

  switch (editor.sheet?.kind) {
    case 'rename':
      return (
        <TextEntrySheet
          title="Rename"
          fieldLabel="Title"
          initialText={document.title}
          schema={itemTitleSchema}
          submitLabel="Done"
          onSubmit={renameItem}
        />
      );
    case 'projectPicker':
      return <ProjectPickerSheet title="Save to a project" onSelect={onProjectSelect} />;
    case 'photo':
      return (
        <PhotoSheet
          itemId={editor.itemId}
          photoPath={document.photoPath}
          isReadOnly={editor.isReadOnly}
          onChange={setPhotoPath}
        />
      );
    case 'recoveredDraft':
      return (
        <QuestionSheet
          title="Resume unsaved work?"
          message={`Chalkline closed before your last changes to “${document.title}” were saved.`}>
          <Button label="Resume" onPress={closeSheet} />
          <Button label="Discard" variant="dangerTonal" onPress={discardDraft} />
        </QuestionSheet>
      );
    case 'leave':
      return (
        <QuestionSheet
          title="Save your changes?"
          message={`If you discard them, your unsaved changes to “${document.title}” will be lost.`}>
          <Button label="Save" onPress={onSavePress} />
          <Button label="Discard" variant="dangerTonal" onPress={discardEdits} />
          <Button label="Keep editing" variant="text" onPress={closeSheet} />
        </QuestionSheet>
      );
    default:
      return null;
  }
};
