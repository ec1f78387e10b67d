import type {FC} from 'react';
import {AddOnSwitches} from '../../components/addOns/AddOnSwitches';
import {DefaultUnitsControl} from '../../components/controls/DefaultUnitsControl';
import {AddOnsIllustration} from './illustrations/AddOnsIllustration';
import {DevicesIllustration} from './illustrations/DevicesIllustration';
import {ProjectsIllustration} from './illustrations/ProjectsIllustration';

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
    Illustration: ProjectsIllustration,
  },
  {
    routeName: 'AddOnsPanel',
    title: 'Pick your add-ons',
    message: 'Change them later in Settings.',
    Illustration: AddOnsIllustration,
    Controls: AddOnSwitches,
  },
  {
    routeName: 'DevicesPanel',
    title: 'Laser or tape',
    message:
      'Connect a Bluetooth laser or work light from Devices, or just type sizes in. Which units do you work in?',
    Illustration: DevicesIllustration,
    Controls: DefaultUnitsControl,
  },
];
