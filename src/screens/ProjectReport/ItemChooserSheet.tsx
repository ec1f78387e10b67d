import X from 'lucide-react-native/icons/x';
import {useState, type FC} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {IconTile} from '../../components/layout/IconTile';
import {SheetBody} from '../../components/sheets/SheetBody';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Item} from '../../domain/item';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {formatCount} from '../../utils/formatCount';

interface ItemChooserSheetProps {
  items: readonly Item[];
  initialItemIds: readonly string[];
  onConfirm: (itemIds: readonly string[]) => void;
  onCancel: () => void;
}

export const ItemChooserSheet: FC<ItemChooserSheetProps> = ({
  items,
  initialItemIds,
  onConfirm,
  onCancel,
}) => {
  const [itemIds, setItemIds] = useState(initialItemIds);
  const isEverySelected = itemIds.length === items.length;

  const renderItem = ({item}: {item: Item}) => {
    const addOn = ADD_ONS_BY_ITEM_TYPE[item.type];
    return (
      <SwitchRow
        label={item.title}
        description={addOn.name}
        leading={<IconTile {...ADD_ON_ICONS[addOn.id]} />}
        isOn={itemIds.includes(item.id)}
        onChange={isOn =>
          setItemIds(isOn ? [...itemIds, item.id] : itemIds.filter(id => id !== item.id))
        }
      />
    );
  };

  return (
    <SheetBody
      title="Choose items"
      isScrollable={false}
      headerAccessory={
        <>
          <Button
            label={isEverySelected ? 'Clear all' : 'Select all'}
            variant="text"
            size="medium"
            onPress={() => setItemIds(isEverySelected ? [] : items.map(item => item.id))}
          />
          <IconButton icon={X} label="Close" color={colors.textSecondary} onPress={onCancel} />
        </>
      }
      footer={
        <Button
          label={
            itemIds.length > 0
              ? `Include ${formatCount(itemIds.length, 'item')}`
              : 'Choose at least one item'
          }
          isDisabled={itemIds.length === 0}
          onPress={() => onConfirm(itemIds)}
        />
      }>
      <FlatList data={items} renderItem={renderItem} contentContainerStyle={styles.list} />
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  list: {gap: spacing.md, paddingVertical: spacing.xs},
});
