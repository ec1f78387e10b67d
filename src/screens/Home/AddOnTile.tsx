import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {Card} from '../../components/layout/Card';
import {IconTile} from '../../components/layout/IconTile';
import {AppText} from '../../components/text/AppText';
import type {AddOn} from '../../domain/addOns';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';

interface AddOnTileProps {
  addOn: AddOn;
  /** The state of the add-on's device, shown in place of its description. */
  status: string | null;
  /** Fills its row, with the icon beside the labels. */
  isWide: boolean;
  onPress: () => void;
}

export const AddOnTile: FC<AddOnTileProps> = ({addOn, status, isWide, onPress}) => (
  <Touchable
    aria-label={addOn.name}
    accessibilityHint={status ?? addOn.description}
    onPress={onPress}
    style={styles.tile}>
    <Card style={[styles.card, isWide && styles.wideCard]}>
      <IconTile {...ADD_ON_ICONS[addOn.id]} />
      <View style={isWide && styles.wideLabels}>
        <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
          {addOn.name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {status ?? addOn.description}
        </AppText>
      </View>
      {isWide && <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />}
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  tile: {flexGrow: 1, flexBasis: '40%'},
  card: {flexGrow: 1, gap: spacing.sm, paddingVertical: 14, paddingRight: spacing.sm},
  wideCard: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.lg},
  wideLabels: {flex: 1},
});
