import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemContent} from '../../domain/item';
import type {ItemEditor, SheetState} from '../../hooks/editor/useItemEditor';
import {useLaserStandby} from '../../hooks/editor/useLaserStandby';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLatestCallback} from '../../hooks/useLatestCallback';
import {ROUTES} from '../../navigation/routes';
import {spacing} from '../../theme/metrics';
import {showToast} from '../../utils/toasts';
import {useOffscreenCapture} from '../capture/useOffscreenCapture';
import {ThumbnailDrawing} from '../drawing/ThumbnailDrawing';
import {Banner} from '../layout/Banner';
import {Screen} from '../layout/Screen';
import {SheetHost} from '../sheets/SheetHost';
import {EditorHeader} from './EditorHeader';
import {SharedEditorSheet} from './SharedEditorSheet';

const THUMBNAIL_TIMEOUT_MS = 3000;

interface EditorScreenProps<Content extends ItemContent, OwnSheet extends SheetState> {
  editor: ItemEditor<Content, OwnSheet>;
  isDark?: boolean;
  /** The body of `editor.sheet` if that is one of the editor's own sheets; otherwise it must render nothing. */
  ownSheet: ReactNode;
  children: ReactNode;
}

/** The frame of every editor: header, Save, Export, read-only banner and the sheet host. */
export const EditorScreen = <Content extends ItemContent, OwnSheet extends SheetState>({
  editor,
  isDark,
  ownSheet,
  children,
}: EditorScreenProps<Content, OwnSheet>): ReactNode => {
  const {document, unitSystem, projectId, isReadOnly, isDirty} = editor;
  const isEmpty = editor.isNew && !isDirty;
  const navigation = useAppNavigation();
  const {captureElement, captureHost} = useOffscreenCapture();
  useLaserStandby();

  const saveToProject = (targetProjectId: string) =>
    editor.saveDocument(targetProjectId, () =>
      captureElement(
        <ThumbnailDrawing document={document} lengthUnit={editor.lengthUnit} />,
        'jpg',
        THUMBNAIL_TIMEOUT_MS,
      ),
    );

  const handleSavePress = useLatestCallback(() => {
    if (isEmpty) {
      showToast('info', 'There’s nothing to save yet.');
    } else if (projectId === null) {
      editor.openSheet({kind: 'projectPicker'});
    } else {
      saveToProject(projectId);
    }
  });

  const handleExportPress = useLatestCallback(() => {
    if (isEmpty) {
      showToast('info', 'There’s nothing to export yet.');
    } else {
      navigation.navigate(ROUTES.export, {document, unitSystem, projectId});
    }
  });

  const handleRenamePress = useLatestCallback(() => editor.openSheet({kind: 'rename'}));

  return (
    <Screen isDark={isDark}>
      <EditorHeader
        title={document.title}
        projectId={projectId}
        isSaving={editor.isSaving}
        onRenamePress={isReadOnly ? undefined : handleRenamePress}
        onExportPress={handleExportPress}
        onSavePress={isReadOnly && !isDirty ? undefined : handleSavePress}
      />
      {isReadOnly && (
        <Banner
          tone="warning"
          icon={Lock}
          message={`Read-only while ${ADD_ONS_BY_ITEM_TYPE[document.content.type].name} is switched off.`}
          action={{label: 'Settings', onPress: () => navigation.navigate(ROUTES.settings)}}
          style={styles.banner}
        />
      )}
      {children}
      {captureHost}
      {editor.sheet && (
        <SheetHost onClose={editor.closeSheet}>
          <SharedEditorSheet
            editor={editor}
            onSavePress={handleSavePress}
            onProjectSelect={saveToProject}
          />
          {ownSheet}
        </SheetHost>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: spacing.sm, marginHorizontal: spacing.md},
});
