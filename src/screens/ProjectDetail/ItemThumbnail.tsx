import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {StoredImage} from '../../components/drawing/StoredImage';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {IconTile} from '../../components/layout/IconTile';
import {AppText} from '../../components/text/AppText';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Item} from '../../domain/item';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

interface ItemThumbnailProps {
  item: Item;
  isReadOnly: boolean;
}

export const ItemThumbnail: FC<ItemThumbnailProps> = ({item, isReadOnly}) => {
  const iconTile = <IconTile {...ADD_ON_ICONS[ADD_ONS_BY_ITEM_TYPE[item.type].id]} size={64} />;
  return (
    <View style={styles.frame}>
      {item.thumbnailPath === null ? (
        iconTile
      ) : (
        <StoredImage
          path={item.thumbnailPath}
          fallback={iconTile}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isReadOnly && (
        <View style={styles.badge}>
          <Lock size={13} color={colors.textOnDark} />
          <AppText variant="captionMedium" color={colors.textOnDark}>
            Read-only
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.background,
  },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.header,
  },
});
