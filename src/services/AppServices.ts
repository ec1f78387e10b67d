import type {View} from 'react-native';
import type {Size} from '../domain/geometry/point';
import type {UnitSystem} from '../domain/length/units';
import type {DeviceGateway} from './bluetooth/DeviceGateway';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes all keys in one transaction. */
  removeMany(keys: string[]): Promise<void>;
}

/** Every `path` is relative to the document directory. Writes create missing parent directories. */
export interface FileSystem {
  /** Returns a URI that `Image` can display. */
  getFileUri(path: string): string;
  /** Moves a temporary file, such as a picked photo, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, base64: string): Promise<void>;
  /** Returns the entry names; none if the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Writes a file to the cache directory, replacing one of the same name, and returns a shareable URI. */
  writeCacheFile(fileName: string, data: string, encoding: 'base64' | 'utf8'): Promise<string>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  {status: 'picked'; uri: string; size: Size} | {status: 'cancelled'} | {status: 'denied'};

export const MAX_PHOTO_EDGE_PX = 2048;

export interface PhotoPicker {
  /**
   * Requests the permission that `source` needs, then returns a temporary JPEG with no location
   * data and a long edge of at most MAX_PHOTO_EDGE_PX.
   */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export type ImageFormat = 'png' | 'jpg';

export interface ViewCapture {
  /** Returns `view` as a base64 image at the screen's pixel density. */
  captureView(view: View, format: ImageFormat): Promise<string>;
}

export interface ShareSheet {
  /** Opens the system share sheet. Cancelling it is not an error. */
  shareFiles(uris: string[], mimeType: string): Promise<void>;
}

/** 'requestable' means that a request may still show the system prompt. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied' | 'unavailable';

export interface Permissions {
  /** Never prompts. */
  checkBluetooth(): Promise<PermissionStatus>;
  requestBluetooth(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface CrashReporter {
  /** Does nothing while reporting is disabled. */
  capture(error: unknown): void;
  enable(isEnabled: boolean): void;
}

interface Haptics {
  playTick(): void;
}

interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

interface Locale {
  getUnitSystem(): UnitSystem;
  /** Returns the ISO 3166-1 alpha-2 code, such as "GB". */
  getCountryCode(): string;
}

interface Splash {
  hide(): Promise<void>;
}

/** Everything that the app needs from the platform. Each entry point passes its own implementations. */
export interface AppServices {
  deviceGateway: DeviceGateway;
  keyValueStorage: KeyValueStorage;
  fileSystem: FileSystem;
  photoPicker: PhotoPicker;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  permissions: Permissions;
  crashReporter: CrashReporter;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locale: Locale;
  splash: Splash;
}
