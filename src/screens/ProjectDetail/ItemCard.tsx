import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/controls/Touchable';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {Card} from '../../components/layout/Card';
import {AppText} from '../../components/text/AppText';
import {selectIsAddOnEnabled} from '../../core/settings.slice';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Item} from '../../domain/item';
import {formatFloorArea} from '../../domain/length/formatFloorArea';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useAppStore';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {EDITOR_ROUTES} from '../../navigation/routes';
import {colors} from '../../theme/colors';
import {radii, shadows, spacing} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';
import {formatRelativeDate} from '../../utils/formatDate';
import {ItemThumbnail} from './ItemThumbnail';

function describeContent({type, readingCount, floorArea, unitSystem}: Item): string {
  switch (type) {
    case 'measurement':
      return formatCount(readingCount, 'reading');
    case 'markup':
      return readingCount > 0 ? formatCount(readingCount, 'size') : 'Photo';
    case 'roomplan':
      return floorArea ? formatFloorArea(floorArea, unitSystem) : 'Unfinished';
  }
}

interface ItemCardProps {
  item: Item;
  /** Called by the menu button and by a long press. */
  onMenuPress: (item: Item) => void;
}

export const ItemCard = memo<ItemCardProps>(({item, onMenuPress}) => {
  const navigation = useAppNavigation();
  const {isNarrow} = useScreenSizeClass();
  const addOn = ADD_ONS_BY_ITEM_TYPE[item.type];
  const isReadOnly = !useAppSelector(state => selectIsAddOnEnabled(state, addOn.id));
  const TypeIcon = ADD_ON_ICONS[addOn.id].icon;
  const contentSummary = describeContent(item);
  const createdDate = formatRelativeDate(item.createdAt);
  const openMenu = () => onMenuPress(item);

  return (
    <View style={styles.cell}>
      <Card style={styles.card}>
        <Touchable
          aria-label={item.title}
          accessibilityHint={`${addOn.name}, ${contentSummary}, ${createdDate}${isReadOnly ? ', read-only' : ''}`}
          onPress={() => navigation.navigate(EDITOR_ROUTES[item.type], {itemId: item.id})}
          onLongPress={openMenu}
          style={styles.summary}>
          <ItemThumbnail item={item} isReadOnly={isReadOnly} />
          <View style={styles.labels}>
            <AppText variant="bodyStrong" numberOfLines={2} style={isNarrow && styles.narrowTitle}>
              {item.title}
            </AppText>
            <View style={styles.captionRow}>
              <View style={styles.contentSummary}>
                <TypeIcon size={15} color={colors.textSecondary} />
                <AppText variant="captionMedium" style={styles.contentText}>
                  {contentSummary}
                </AppText>
              </View>
              <AppText variant="caption" color={colors.textSecondary}>
                {createdDate}
              </AppText>
            </View>
          </View>
        </Touchable>
        <Touchable
          aria-label={`Options for ${item.title}`}
          onPress={openMenu}
          style={styles.menuButton}>
          <View style={styles.menuDisc}>
            <Ellipsis size={18} color={colors.text} />
          </View>
        </Touchable>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {width: '50%', padding: spacing.md / 2},
  card: {flexGrow: 1, padding: 0},
  summary: {flexGrow: 1, padding: radii.card - radii.panel},
  labels: {paddingLeft: spacing.sm, paddingVertical: spacing.sm},
  narrowTitle: {fontSize: 14, lineHeight: 20},
  captionRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  contentSummary: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs},
  contentText: {flexShrink: 1},
  menuButton: {position: 'absolute', top: 0, right: 0, padding: spacing.md},
  menuDisc: {
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
});
