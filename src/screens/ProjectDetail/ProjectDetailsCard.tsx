import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Touchable} from '../../components/controls/Touchable';
import {Card} from '../../components/layout/Card';
import {AppText} from '../../components/text/AppText';
import type {Project} from '../../domain/project';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

const ICON_SIZE_PT = 18;

const FIELDS = [
  {name: 'client', icon: User},
  {name: 'address', icon: MapPin},
  {name: 'notes', icon: NotebookPen},
] as const;

interface ProjectDetailsCardProps {
  project: Project;
  onEditPress: () => void;
}

/** Shows the client, address and notes that are set, or offers to add them. */
export const ProjectDetailsCard: FC<ProjectDetailsCardProps> = ({project, onEditPress}) => {
  const filledFields = FIELDS.filter(({name}) => project[name]);

  if (filledFields.length === 0) {
    return (
      <Button
        label="Add client details"
        icon={User}
        variant="tonal"
        size="medium"
        onPress={onEditPress}
      />
    );
  }
  return (
    <Touchable accessibilityHint="Edits the project’s details" onPress={onEditPress}>
      <Card style={styles.card}>
        <View style={styles.fields}>
          {filledFields.map(({name, icon: Icon}) => (
            <View key={name} style={styles.field}>
              <Icon size={ICON_SIZE_PT} color={colors.textSecondary} />
              <AppText variant="caption" numberOfLines={3} style={styles.value}>
                {project[name]}
              </AppText>
            </View>
          ))}
        </View>
        <Pencil size={ICON_SIZE_PT} color={colors.primary} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.sm, paddingVertical: 14, borderRadius: radii.panel},
  fields: {flex: 1, gap: spacing.sm},
  field: {flexDirection: 'row', gap: spacing.sm},
  value: {flex: 1},
});
