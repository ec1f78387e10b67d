import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {AppText} from '../../components/text/AppText';
import type {Project} from '../../domain/project';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

const ICON_SIZE_PT = 18;
const PROMPT_ROWS = [{icon: User, text: 'Add client, address and notes'}];

interface ProjectDetailsCardProps {
  project: Project;
  onEditPress: () => void;
}

/** Shows the client, address and notes that are set, or offers to add them. */
export const ProjectDetailsCard: FC<ProjectDetailsCardProps> = ({project, onEditPress}) => {
  const detailRows = [
    {icon: User, text: project.client},
    {icon: MapPin, text: project.address},
    {icon: NotebookPen, text: project.notes},
  ].filter(row => row.text);
  const rows = detailRows.length > 0 ? detailRows : PROMPT_ROWS;

  return (
    <Touchable
      accessibilityHint="Edits the project’s details"
      onPress={onEditPress}
      style={styles.card}>
      <View style={styles.rows}>
        {rows.map(({icon: Icon, text}, index) => (
          <View key={index} style={styles.row}>
            <Icon size={ICON_SIZE_PT} color={colors.textSecondaryOnDark} />
            <AppText
              variant="caption"
              color={colors.textOnDark}
              numberOfLines={2}
              style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <Pencil size={ICON_SIZE_PT} color={colors.textOnDark} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: 13,
    borderRadius: radii.panel,
    backgroundColor: colors.gradientStart,
  },
  rows: {flex: 1, gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
