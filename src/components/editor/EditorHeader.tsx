import Share from 'lucide-react-native/icons/share';
import {memo} from 'react';
import {selectProject} from '../../core/library.slice';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {colors} from '../../theme/colors';
import {Button} from '../controls/Button';
import {IconButton} from '../controls/IconButton';
import {ScreenHeader} from '../layout/ScreenHeader';

interface EditorHeaderProps {
  title: string;
  projectId: string | null;
  isSaving: boolean;
  onRenamePress?: () => void;
  onExportPress: () => void;
  onSavePress?: () => void;
}

export const EditorHeader = memo<EditorHeaderProps>(
  ({title, projectId, isSaving, onRenamePress, onExportPress, onSavePress}) => {
    const navigation = useAppNavigation();
    const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
    return (
      <ScreenHeader
        title={title}
        subtitle={projectName ?? 'Not saved yet'}
        onBackPress={() => navigation.goBack()}
        onRenamePress={onRenamePress}>
        <IconButton icon={Share} label="Export" color={colors.textOnDark} onPress={onExportPress} />
        {onSavePress && (
          <Button label="Save" size="medium" isBusy={isSaving} onPress={onSavePress} />
        )}
      </ScreenHeader>
    );
  },
);
