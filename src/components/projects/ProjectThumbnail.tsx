import Folder from 'lucide-react-native/icons/folder';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Item} from '../../domain/item';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {StoredImage} from '../drawing/StoredImage';
import {ADD_ON_ICONS} from '../layout/addOnIcons';
import {IconTile} from '../layout/IconTile';

const SIZE_PT = 48;

/** The thumbnail of a measurement without a photo is text, which is illegible at SIZE_PT. */
function hasPictureThumbnail(item: Item): boolean {
  return item.thumbnailPath !== null && (item.type !== 'measurement' || item.photoPath !== null);
}

interface ProjectThumbnailProps {
  /** Newest first. */
  items: readonly Item[];
}

/** Shows a project's newest photo or plan, or else an icon. */
export const ProjectThumbnail: FC<ProjectThumbnailProps> = ({items}) => {
  const path = items.find(hasPictureThumbnail)?.thumbnailPath;
  const icon =
    items.length > 0 ? ADD_ON_ICONS[ADD_ONS_BY_ITEM_TYPE[items[0].type].id].icon : Folder;
  const iconTile = <IconTile icon={icon} size={SIZE_PT} />;
  return path ? <StoredImage path={path} fallback={iconTile} style={styles.image} /> : iconTile;
};

const styles = StyleSheet.create({
  image: {
    width: SIZE_PT,
    height: SIZE_PT,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
});
