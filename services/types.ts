import type { ObservablePersistPlugin } from '@legendapp/state/sync';
import type { ComponentType } from 'react';
import type { Locale } from '@/types/api';

export interface SecureStorage {
  getItem(key: string): string | null;
  /** Synchronous: the value is on disk when it returns. */
  setItem(key: string, value: string): void;
  deleteItem(key: string): Promise<void>;
}

export interface CacheStorage {
  plugin: ObservablePersistPlugin;
  /** Removes every stored byte, overwritten values included. */
  clear(): void;
}

export interface Network {
  /** An unknown state is reported as online. */
  subscribe(listener: (isOnline: boolean) => void): void;
}

export interface Brightness {
  raise(): Promise<void>;
  restore(): Promise<void>;
}

export interface ScannerProps {
  isTorchOn: boolean;
  /** Called many times for one QR code. */
  onScan(content: string): void;
  onError(): void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Prompts, unless the user has refused for good; then only Settings can grant it. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  Scanner: ComponentType<ScannerProps>;
}

export interface Haptics {
  signalSuccess(): void;
  signalError(): void;
  signalSelection(): void;
}

export interface PickedFile {
  name: string;
  /** Null when the file exceeds `maxByteCount`, and so was not read. */
  bytes: Uint8Array<ArrayBuffer> | null;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface RemoteFile extends Omit<SharedFile, 'content'> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface Files {
  /** Null when the user cancels. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  /** Downloads to disk byte for byte, then shares. Rejects on an error status or an incomplete body. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
  deleteSharedFiles(): void;
}

export interface DatePickerProps {
  /** `YYYY-MM-DD`, like `minimumDate` and the picked date. */
  value: string;
  minimumDate?: string;
  locale: Locale;
  onPick(localDate: string): void;
  onDismiss(): void;
}

/** Everything that the app takes from the device. */
export interface Services {
  apiUrl: string;
  deviceLocale: Locale;
  deviceTimezone: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  generateUuid(): string;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  secureStorage: SecureStorage;
  cacheStorage: CacheStorage;
  network: Network;
  brightness: Brightness;
  camera: Camera;
  haptics: Haptics;
  files: Files;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
