import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type {FC} from 'react';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {useOpenDevices} from '../../hooks/useOpenDevices';

export const NoLightCard: FC = () => {
  const openDevices = useOpenDevices();
  return (
    <Card>
      <EmptyState
        icon={Lightbulb}
        tone="warning"
        title="No light connected"
        message="Connect a Govee, Triones or Philips Hue light to switch and dim it from here.">
        <Button label="Connect a light" onPress={openDevices} />
      </EmptyState>
    </Card>
  );
};
