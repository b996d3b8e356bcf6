export interface AppStateService {
  isActive: () => boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe: (listener: (isActive: boolean) => void) => () => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'text/csv' | 'text/plain' | 'application/json';
  content: string;
}

export interface PickedFile {
  fileName: string;
  /** Known before the file is read, so that an oversized file is refused at once. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface FileService {
  /** Opens the share sheet. Resolves identically whether the user shares or cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking leave in the cache directory. */
  deleteCachedFiles: () => Promise<void>;
}

export type SettingsPage = 'app' | 'wifi' | 'location';

export interface SystemSettingsService {
  openSettings: (page: SettingsPage) => Promise<void>;
}

export interface KeepAwakeService {
  /** Keeps the screen on until `operation` settles. */
  runWithScreenOn: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export interface HapticsService {
  notifyResult: (result: 'success' | 'error') => void;
}
