import type {FC} from 'react';
import {EditorLoader} from '../../components/editor/EditorLoader';
import {EditorScreen} from '../../components/editor/EditorScreen';
import {EditorToolbar} from '../../components/editor/EditorToolbar';
import {BottomBar} from '../../components/layout/BottomBar';
import type {EditorSession} from '../../core/editor.thunks';
import {EMPTY_MARKUP_CONTENT, type MarkupContent} from '../../domain/markup/markupContent';
import {getMarkupPhoto} from '../../domain/markup/markupPhoto';
import type {RootScreenProps, ROUTES} from '../../navigation/routes';
import {MarkupCanvas} from './MarkupCanvas';
import {MarkupControls} from './MarkupControls';
import {MarkupSheet} from './MarkupSheet';
import {StartState} from './StartState';
import {useMarkupEditor} from './useMarkupEditor';

interface MarkupEditorProps {
  session: EditorSession<MarkupContent>;
}

const MarkupEditor: FC<MarkupEditorProps> = ({session}) => {
  const editor = useMarkupEditor(session);
  const photo = getMarkupPhoto(editor.document);

  return (
    <EditorScreen editor={editor} isDark ownSheet={<MarkupSheet editor={editor} />}>
      <EditorToolbar editor={editor} backdrop="dark" />
      {photo ? (
        <>
          <MarkupCanvas editor={editor} photo={photo} />
          <BottomBar>
            <MarkupControls editor={editor} />
          </BottomBar>
        </>
      ) : (
        <StartState editor={editor} />
      )}
    </EditorScreen>
  );
};

export const MarkupEditorScreen: FC<RootScreenProps<typeof ROUTES.markupEditor>> = ({route}) => (
  <EditorLoader params={route.params} emptyContent={EMPTY_MARKUP_CONTENT} isDark>
    {session => <MarkupEditor session={session} />}
  </EditorLoader>
);
