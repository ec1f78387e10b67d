import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import type {FC} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/controls/Button';
import {listMarks} from '../../components/drawing/markup/listMarks';
import {Divider} from '../../components/layout/Divider';
import {EmptyState} from '../../components/layout/EmptyState';
import {SheetBody} from '../../components/sheets/SheetBody';
import {MarkRow} from './MarkRow';
import type {MarkupEditorState} from './useMarkupEditor';

interface MarkListSheetProps {
  editor: MarkupEditorState;
}

export const MarkListSheet: FC<MarkListSheetProps> = ({editor}) => (
  <SheetBody
    title="Marks"
    isScrollable={false}
    footer={
      editor.isReadOnly ? undefined : (
        <Button
          label="Replace photo"
          variant="tonal"
          size="medium"
          onPress={() => editor.openSheet({kind: 'replacePhoto'})}
        />
      )
    }>
    <FlatList
      data={listMarks(editor.document.content)}
      keyExtractor={mark => mark.shape.id}
      renderItem={({item: mark}) => <MarkRow editor={editor} mark={mark} />}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          icon={PencilRuler}
          title="No marks yet"
          message="Whatever you draw is listed here."
        />
      }
      windowSize={3}
    />
  </SheetBody>
);
