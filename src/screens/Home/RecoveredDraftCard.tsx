import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {buttonRowStyles} from '../../components/controls/buttonRowStyles';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {Card} from '../../components/layout/Card';
import {IconTile} from '../../components/layout/IconTile';
import {AppText} from '../../components/text/AppText';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Draft} from '../../domain/item';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {EDITOR_ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatRelativeDate} from '../../utils/formatDate';

interface RecoveredDraftCardProps {
  draft: Draft;
  onDiscardPress: () => void;
}

export const RecoveredDraftCard: FC<RecoveredDraftCardProps> = ({draft, onDiscardPress}) => {
  const navigation = useAppNavigation();
  const {title, content} = draft.document;
  const addOn = ADD_ONS_BY_ITEM_TYPE[content.type];

  const resumeDraft = () =>
    navigation.navigate(EDITOR_ROUTES[content.type], {
      itemId: draft.itemId,
      shouldResumeDraft: true,
    });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={ADD_ON_ICONS[addOn.id].icon} tone="warning" />
        <View style={styles.labels}>
          <AppText variant="captionMedium" color={colors.warning}>
            Unsaved work · {formatRelativeDate(draft.updatedAt)}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        </View>
      </View>
      <View style={buttonRowStyles.row}>
        <Button
          label="Discard"
          variant="outline"
          size="medium"
          onPress={onDiscardPress}
          style={buttonRowStyles.button}
        />
        <Button label="Resume" size="medium" onPress={resumeDraft} style={buttonRowStyles.button} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {flex: 1},
});
