import type {DeviceDriver} from './DeviceDriver';
import {boschDriver} from './lasers/bosch';

/** The first driver that matches an advertisement handles the device. */
export const DRIVERS: readonly DeviceDriver[] = [boschDriver];
