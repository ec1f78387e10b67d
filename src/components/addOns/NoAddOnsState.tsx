import Blocks from 'lucide-react-native/icons/blocks';
import type {FC} from 'react';
import {Button} from '../controls/Button';
import {EmptyState} from '../layout/EmptyState';

interface NoAddOnsStateProps {
  onSettingsPress: () => void;
}

export const NoAddOnsState: FC<NoAddOnsStateProps> = ({onSettingsPress}) => (
  <EmptyState icon={Blocks} title="All add-ons are off" message="Switch one on to start measuring.">
    <Button label="Choose add-ons" variant="tonal" onPress={onSettingsPress} />
  </EmptyState>
);
