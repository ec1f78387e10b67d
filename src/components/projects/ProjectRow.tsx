import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {selectProjectItems} from '../../core/library.slice';
import type {Project} from '../../domain/project';
import {useAppSelector} from '../../hooks/useAppStore';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';
import {formatRelativeDate} from '../../utils/formatDate';
import {IconButton} from '../controls/IconButton';
import {ListRow} from '../layout/ListRow';
import {ProjectThumbnail} from './ProjectThumbnail';

interface ProjectRowProps {
  project: Project;
  onPress: (projectId: string) => void;
  /** Replaces the chevron with a menu button. A long press calls it too. */
  onMenuPress?: (project: Project) => void;
}

export const ProjectRow = memo<ProjectRowProps>(({project, onPress, onMenuPress}) => {
  const items = useAppSelector(state => selectProjectItems(state, project.id));
  const openMenu = onMenuPress && (() => onMenuPress(project));

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={project.name}
          subtitle={`${formatCount(items.length, 'item')} · ${formatRelativeDate(project.updatedAt)}`}
          leading={<ProjectThumbnail items={items} />}
          trailing={
            !openMenu && <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />
          }
          onPress={() => onPress(project.id)}
          onLongPress={openMenu}
        />
      </View>
      {openMenu && (
        <View style={styles.menuButton}>
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${project.name}`}
            color={colors.textSecondary}
            onPress={openMenu}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: 2},
  summary: {flex: 1},
  menuButton: {marginRight: -spacing.sm},
});
