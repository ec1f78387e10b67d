import {expandUuid} from '../../../src/services/bluetooth/BleTransport';
import {createZeroBytes, encodeFloat32, encodeUint16, formatHex} from './byteEncoding';
import {FakeLaser} from './FakeLaser';
import type {PeripheralProfile} from './FakePeripheral';

export const BOSCH_PROFILES = {
  glm50: {
    id: 'fake-bosch-glm-50',
    label: 'Bosch GLM 50 C',
    advertisedName: 'Bosch GLM50C x1234',
    characteristicUuids: ['00004301-0000-0041-5253-534f46540000'],
  },
  glm5027: {
    id: 'fake-bosch-glm-50-27',
    label: 'Bosch GLM 50-27 CG',
    advertisedServiceUuid: '02a6c0d0-0451-4000-b000-fb3210111989',
    // The second stands for the characteristics of service 02a6c0f0.
    characteristicUuids: [
      '02a6c0d1-0451-4000-b000-fb3210111989',
      '02a6c0f1-0451-4000-b000-fb3210111989',
    ],
  },
  universalDistance: {
    id: 'fake-bosch-ud-50',
    label: 'Bosch UniversalDistance 50C',
    advertisedName: 'UD 50C x6225',
    advertisedServiceUuid: expandUuid('fde8'),
    characteristicUuids: ['02a6c0d2-0451-4000-b000-fb3210111989'],
  },
} satisfies Record<string, PeripheralProfile>;

export const BOSCH_MODES = {
  laser: 0,
  distance: 1,
  continuous: 2,
  area: 4,
  angle: 8,
  charge: 59,
  modeChange: 60,
  error: 63,
};

const REAR_EDGE = 2;
const LOW_BATTERY_PCT = 15;

/** Appends the CRC-8, computed one input bit at a time. */
function appendCrc(bytes: number[]): number[] {
  let register = 0xaa;
  for (const byte of bytes) {
    for (let bitIndex = 7; bitIndex >= 0; bitIndex -= 1) {
      const hasFeedback = register >> 7 !== ((byte >> bitIndex) & 1);
      register = ((register << 1) & 0xff) ^ (hasFeedback ? 0xa6 : 0);
    }
  }
  return [...bytes, register];
}

/** A meter that uses Bosch's MT protocol. It sends no event until AutoSync is enabled on the link. */
export class FakeBoschLaser extends FakeLaser {
  referenceEdge = REAR_EDGE;
  private isAutoSyncEnabled = false;
  private isLaserOn = false;
  private measurementId = 0;

  constructor(profile: PeripheralProfile = BOSCH_PROFILES.glm50) {
    super(profile);
  }

  sendReading(valueMm: number): void {
    this.isLaserOn = false;
    this.sendEvent(BOSCH_MODES.distance, valueMm / 1000);
  }

  sendArea(areaM2: number): void {
    this.sendEvent(BOSCH_MODES.area, areaM2);
  }

  hasBatteryReport(): boolean {
    return true;
  }

  setBattery(batteryPct: number): void {
    this.batteryPct = batteryPct;
    this.sendEvent(BOSCH_MODES.charge, batteryPct);
  }

  sendEvent(mode: number, result: number): void {
    if (this.isAutoSyncEnabled) {
      this.sendBytes(this.createEvent(mode, result));
    }
  }

  /** Returns an event frame with a new measurement id. */
  createEvent(mode: number, result: number): number[] {
    this.measurementId += 1;
    return appendCrc([0xc0, 0x55, 0x10, ...this.createContainer(mode, result)]);
  }

  sendBytes(bytes: number[]): void {
    this.sendPacket(this.profile.characteristicUuids[0], bytes);
  }

  pressMeasureButton(): void {
    if (this.isLaserOn) {
      this.sendReading(this.targetDistanceMm);
    } else {
      this.isLaserOn = true;
      this.sendEvent(BOSCH_MODES.laser, 0);
    }
  }

  protected handleWrite(_uuid: string, bytes: Uint8Array): void {
    switch (formatHex(bytes)) {
      case 'c0550201001a':
        this.isAutoSyncEnabled = true;
        this.sendBytes(appendCrc([0x00, 0x10, ...this.createContainer(BOSCH_MODES.laser, 0)]));
        break;
      case 'c05601001e':
        this.sendBytes(appendCrc([0x00, 0x00]));
        this.pressMeasureButton();
        break;
      default:
        // Status 4: unknown command.
        this.sendBytes(appendCrc([0x04, 0x00]));
    }
  }

  protected handleSubscription(uuid: string): void {
    if (uuid !== this.profile.characteristicUuids[0]) {
      this.dropLink();
    } else if (this.profile === BOSCH_PROFILES.universalDistance) {
      this.sendBytes([0x01, ...createZeroBytes(16)]);
    }
  }

  protected handleDisconnection(): void {
    this.isAutoSyncEnabled = false;
  }

  private createContainer(mode: number, result: number): number[] {
    const flags = (this.isLaserOn ? 0b001 : 0) | (this.batteryPct <= LOW_BATTERY_PCT ? 0b100 : 0);
    return [
      (mode << 2) | this.referenceEdge,
      flags,
      ...encodeUint16(this.measurementId),
      ...encodeFloat32(result),
      ...createZeroBytes(8),
    ];
  }
}
