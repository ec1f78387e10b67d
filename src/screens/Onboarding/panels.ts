import type {FC} from 'react';
import {AddOnSwitches} from '../../components/addOns/AddOnSwitches';
import {ItemsIllustration} from '../../components/illustrations/ItemsIllustration';
import {LaserIllustration} from '../../components/illustrations/LaserIllustration';
import {EnabledAddOnsIllustration} from './EnabledAddOnsIllustration';
import {UnitSystemField} from './UnitSystemField';

interface Panel {
  routeName: string;
  title: string;
  message: string;
  Illustration: FC;
  /** The settings that the user chooses on this panel. */
  Controls?: FC;
}

export const PANELS: readonly Panel[] = [
  {
    routeName: 'ProjectsPanel',
    title: 'Every job in one place',
    message:
      'Keep a site’s measurements, photos and room plans together in a project. No account, no signal needed.',
    Illustration: ItemsIllustration,
  },
  {
    routeName: 'AddOnsPanel',
    title: 'Pick your add-ons',
    message: 'Change them later in Settings.',
    Illustration: EnabledAddOnsIllustration,
    Controls: AddOnSwitches,
  },
  {
    routeName: 'DevicesPanel',
    title: 'Laser or tape',
    message: 'Connect a Bluetooth laser or work light from Devices. No laser? Just type sizes in.',
    Illustration: LaserIllustration,
    Controls: UnitSystemField,
  },
];
