import Plus from 'lucide-react-native/icons/plus';
import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import {IllustratedEmptyState} from '../../components/illustrations/IllustratedEmptyState';
import {ToolboxIllustration} from '../../components/illustrations/ToolboxIllustration';
import {ADD_ON_ICONS} from '../../components/layout/addOnIcons';
import {EmptyStateCard} from '../../components/projects/EmptyStateCard';
import {ADD_ONS_BY_ITEM_TYPE} from '../../domain/addOns';
import type {ItemType} from '../../domain/item';

const FILTERED_TITLES: Record<ItemType, string> = {
  measurement: 'No measurements',
  markup: 'No marked-up photos',
  roomplan: 'No room plans',
};

interface NoItemsStateProps {
  /** The filter that matched no item; null if the project is empty. */
  filteredType: ItemType | null;
  onAddPress: () => void;
}

export const NoItemsState: FC<NoItemsStateProps> = ({filteredType, onAddPress}) =>
  filteredType === null ? (
    <IllustratedEmptyState
      illustration={<ToolboxIllustration />}
      title="Nothing here yet"
      message="Start with whatever you need to measure on this job.">
      <Button label="Add" icon={Plus} onPress={onAddPress} />
    </IllustratedEmptyState>
  ) : (
    <EmptyStateCard
      {...ADD_ON_ICONS[ADD_ONS_BY_ITEM_TYPE[filteredType].id]}
      title={FILTERED_TITLES[filteredType]}
      message="This project doesn’t have any yet.">
      <Button label="Add" icon={Plus} onPress={onAddPress} />
    </EmptyStateCard>
  );
