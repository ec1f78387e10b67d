import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectProject} from '../../core/library.slice';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Size} from '../../domain/geometry/point';
import type {ItemContent} from '../../domain/item';
import type {ItemEditor, SheetState} from '../../hooks/editor/useItemEditor';
import {useLaserStandby} from '../../hooks/editor/useLaserStandby';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {showToast} from '../../utils/toasts';
import {useOffscreenCapture} from '../capture/useOffscreenCapture';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {Banner} from '../layout/Banner';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {SheetHost} from '../sheets/SheetHost';
import {SharedEditorSheet} from './SharedEditorSheet';

const THUMBNAIL_SIZE: Size = {width: 168, height: 168};
const THUMBNAIL_TIMEOUT_MS = 3000;

interface EditorScreenProps<Content extends ItemContent, OwnSheet extends SheetState> {
  editor: ItemEditor<Content, OwnSheet>;
  isDark?: boolean;
  /** Draws the current document at `size`. Called at Save only. */
  renderThumbnail: (size: Size) => ReactNode;
  /** The body of `editor.sheet` if that is one of the editor's own sheets; otherwise it must render nothing. */
  ownSheet: ReactNode;
  children: ReactNode;
}

/** The frame of every editor: header, Save, Export, read-only banner and the sheet host. */
export const EditorScreen = <Content extends ItemContent, OwnSheet extends SheetState>({
  editor,
  isDark,
  renderThumbnail,
  ownSheet,
  children,
}: EditorScreenProps<Content, OwnSheet>): ReactNode => {
  const {document, unitSystem, projectId, isReadOnly, isDirty} = editor;
  const navigation = useAppNavigation();
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  const {captureElement, captureHost} = useOffscreenCapture();
  useLaserStandby();

  const saveToProject = (targetProjectId: string) =>
    editor.saveDocument(targetProjectId, () =>
      captureElement(
        <View style={styles.thumbnail}>{renderThumbnail(THUMBNAIL_SIZE)}</View>,
        'jpg',
        THUMBNAIL_TIMEOUT_MS,
      ),
    );

  const handleSavePress = () => {
    if (editor.isNew && !isDirty) {
      showToast('info', 'There’s nothing to save yet.');
    } else if (projectId === null) {
      editor.openSheet({kind: 'projectPicker'});
    } else {
      saveToProject(projectId);
    }
  };

  return (
    <Screen isDark={isDark}>
      <ScreenHeader
        title={document.title}
        subtitle={projectName ?? 'Not saved yet'}
        onBackPress={() => navigation.goBack()}
        onRenamePress={isReadOnly ? undefined : () => editor.openSheet({kind: 'rename'})}>
        <IconButton
          icon={Share}
          label="Export"
          color={colors.textOnDark}
          onPress={() => navigation.navigate(ROUTES.export, {document, unitSystem, projectId})}
        />
        {(!isReadOnly || isDirty) && (
          <Button label="Save" size="medium" isBusy={editor.isSaving} onPress={handleSavePress} />
        )}
      </ScreenHeader>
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
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  banner: {marginTop: spacing.sm, marginHorizontal: spacing.md},
});
