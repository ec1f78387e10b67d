import {
  expandUuid,
  type Advertisement,
  type BleLink,
} from '../../../src/services/bluetooth/BleTransport';

export const BATTERY_LEVEL_UUID = expandUuid('2a19');

const DEFAULT_MTU = 23;
const ATT_HEADER_LENGTH = 3;

export interface PeripheralProfile {
  id: string;
  /** The model, as the preview panel lists it. */
  label: string;
  advertisedName?: string;
  advertisedServiceUuid?: string;
  characteristicUuids: string[];
}

interface OpenLink {
  mtu: number;
  listeners: Map<string, (bytes: Uint8Array) => void>;
  rejectLoss: (error: Error) => void;
}

/** A GATT server that accepts one client. Subclasses implement a family's protocol. */
export class FakePeripheral {
  isPoweredOn = true;
  /** If false, writes succeed but have no effect and get no reply. */
  isResponsive = true;
  connectionDelayMs = 0;
  rssiDbm = -58;
  batteryPct = 82;
  private link: OpenLink | null = null;

  constructor(readonly profile: PeripheralProfile) {}

  get id(): string {
    return this.profile.id;
  }

  get isConnected(): boolean {
    return this.link !== null;
  }

  get subscribedUuids(): string[] {
    return [...(this.link?.listeners.keys() ?? [])];
  }

  isAdvertising(): boolean {
    return this.isPoweredOn && !this.isConnected;
  }

  hasBatteryReport(): boolean {
    return this.profile.characteristicUuids.includes(BATTERY_LEVEL_UUID);
  }

  getAdvertisement(): Advertisement {
    const {advertisedName, advertisedServiceUuid} = this.profile;
    return {
      deviceId: this.id,
      names: advertisedName ? [advertisedName] : [],
      serviceUuids: advertisedServiceUuid ? [advertisedServiceUuid] : [],
      rssiDbm: this.rssiDbm,
    };
  }

  setPoweredOn(isPoweredOn: boolean): void {
    this.isPoweredOn = isPoweredOn;
    if (!isPoweredOn) {
      this.dropLink();
    }
  }

  setBattery(batteryPct: number): void {
    this.batteryPct = batteryPct;
    this.sendPacket(BATTERY_LEVEL_UUID, [batteryPct]);
  }

  dropLink(): void {
    this.link?.rejectLoss(new Error(`Link to ${this.id} was lost`));
    this.closeLink();
  }

  /** Notifies the subscriber of `uuid`, if there is one. Bytes beyond the MTU are lost. */
  sendPacket(uuid: string, bytes: ArrayLike<number>): void {
    this.link?.listeners.get(uuid)?.(
      Uint8Array.from(bytes).slice(0, this.link.mtu - ATT_HEADER_LENGTH),
    );
  }

  openLink(signal: AbortSignal): BleLink {
    const link: OpenLink = {mtu: DEFAULT_MTU, listeners: new Map(), rejectLoss: () => {}};
    const loss = new Promise<never>((_resolve, reject) => {
      link.rejectLoss = reject;
    });
    this.link = link;
    signal.addEventListener('abort', () => {
      if (this.link === link) {
        this.closeLink();
      }
    });

    const hasCharacteristic = (uuid: string) => this.profile.characteristicUuids.includes(uuid);
    const assertAccessible = (uuid: string) => {
      if (this.link !== link || !hasCharacteristic(uuid)) {
        throw new Error(`Characteristic ${uuid} of ${this.id} is missing, or its link is closed`);
      }
    };
    return {
      signal,
      loss,
      hasCharacteristic,
      isNotifiable: hasCharacteristic,
      readValue: async uuid => {
        assertAccessible(uuid);
        return Uint8Array.from(this.handleRead(uuid));
      },
      writeValue: async (uuid, bytes) => {
        assertAccessible(uuid);
        if (this.isResponsive) {
          this.handleWrite?.(uuid, bytes);
        }
      },
      monitorValue: (uuid, listener) => {
        assertAccessible(uuid);
        link.listeners.set(uuid, listener);
        this.handleSubscription?.(uuid);
      },
      requestMtu: async byteCount => {
        link.mtu = byteCount;
      },
    };
  }

  protected handleRead(uuid: string): number[] {
    if (uuid !== BATTERY_LEVEL_UUID) {
      throw new Error(`Characteristic ${uuid} of ${this.id} is not readable`);
    }
    return [this.batteryPct];
  }

  protected handleWrite?(uuid: string, bytes: Uint8Array): void;
  protected handleSubscription?(uuid: string): void;
  protected handleDisconnection?(): void;

  private closeLink(): void {
    this.link = null;
    this.handleDisconnection?.();
  }
}
