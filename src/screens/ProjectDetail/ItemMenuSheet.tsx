import FolderInput from 'lucide-react-native/icons/folder-input';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type FC} from 'react';
import {Banner} from '../../components/layout/Banner';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {MenuSheet, type MenuOption} from '../../components/sheets/MenuSheet';
import {ProjectPickerSheet} from '../../components/sheets/ProjectPickerSheet';
import {TextEntrySheet} from '../../components/sheets/TextEntrySheet';
import {deleteItem, moveItem, renameItem} from '../../core/item.thunks';
import {selectIsAddOnEnabled} from '../../core/settings.slice';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {Item, ItemType} from '../../domain/item';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {showToast} from '../../utils/toasts';
import {itemTitleSchema} from '../../utils/validation';

const CONTENT_NOUNS: Record<ItemType, string> = {
  measurement: 'readings',
  markup: 'marks',
  roomplan: 'plan',
};

function describeDeletion({type, photoPath}: Item): string {
  return `Its ${CONTENT_NOUNS[type]}${photoPath === null ? '' : ' and photo'} will be deleted. This can’t be undone.`;
}

interface ItemMenuSheetProps {
  item: Item;
  onClose: () => void;
}

/** An item's menu, and the sheets that it leads to. */
export const ItemMenuSheet: FC<ItemMenuSheetProps> = ({item, onClose}) => {
  const dispatch = useAppDispatch();
  const addOn = ADD_ONS_BY_ITEM_TYPE[item.type];
  const isEditable = useAppSelector(state => selectIsAddOnEnabled(state, addOn.id));
  const [step, setStep] = useState<'menu' | 'rename' | 'move' | 'delete'>('menu');

  const options: MenuOption[] = [
    ...(isEditable ? [{label: 'Rename', icon: Pencil, onPress: () => setStep('rename')}] : []),
    {label: 'Move to another project', icon: FolderInput, onPress: () => setStep('move')},
    {label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setStep('delete')},
  ];

  const handleRename = async (title: string) => {
    await dispatch(renameItem(item, title));
    onClose();
  };

  const handleMove = async (projectId: string) => {
    await dispatch(moveItem(item, projectId));
    onClose();
    showToast('success', 'Item moved');
  };

  const handleDelete = async () => {
    await dispatch(deleteItem(item));
    onClose();
    showToast('success', 'Item deleted');
  };

  switch (step) {
    case 'menu':
      return (
        <MenuSheet title={item.title} options={options}>
          {!isEditable && (
            <Banner
              tone="neutral"
              icon={Lock}
              message={`Switch on ${addOn.name} in Settings to edit or rename this.`}
            />
          )}
        </MenuSheet>
      );
    case 'rename':
      return (
        <TextEntrySheet
          title="Rename item"
          fieldLabel="Title"
          initialText={item.title}
          schema={itemTitleSchema}
          submitLabel="Rename"
          onSubmit={handleRename}
        />
      );
    case 'move':
      return (
        <ProjectPickerSheet
          title="Move to"
          excludedProjectId={item.projectId}
          onSelect={handleMove}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete “${item.title}”?`}
          message={describeDeletion(item)}
          confirmLabel="Delete item"
          onConfirm={handleDelete}
          onCancel={onClose}
        />
      );
  }
};
