import type {Language} from '@domain/model/member';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Stores all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Reports the current state at once, then each change. A connected network may still lack internet access. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceAdapter {
  getDeviceId(): string;
  getLanguage(): Language;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

export interface SharingAdapter {
  /** A phone opens its share sheet; a browser downloads the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Absent where the platform has no share sheet. */
  shareText?(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
}

export interface FilePickerAdapter {
  /** Resolves to `null` if the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
}

/** The adapters that every build has. */
export interface PlatformAdapters {
  storage: KeyValueStorage;
  connectivity: ConnectivityAdapter;
  device: DeviceAdapter;
  sharing: SharingAdapter;
  filePicker: FilePickerAdapter;
}
