import type {DeviceDriver} from './DeviceDriver';
import {boschDriver} from './lasers/bosch';
import {fnirsiDriver} from './lasers/fnirsi';
import {leicaDriver} from './lasers/leica';
import {mileseeyDriver} from './lasers/mileseey';
import {goveeDrivers} from './lights/govee';
import {hueDriver} from './lights/hue';
import {trionesDriver} from './lights/triones';

/** The first driver that matches an advertisement handles the device. */
export const DRIVERS: readonly DeviceDriver[] = [
  boschDriver,
  leicaDriver,
  mileseeyDriver,
  fnirsiDriver,
  ...goveeDrivers,
  trionesDriver,
  hueDriver,
];
