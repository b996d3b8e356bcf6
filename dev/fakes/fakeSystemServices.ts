import type {
  AppStateService,
  FileService,
  HapticsService,
  KeepAwakeService,
  SettingsPage,
  SharedFile,
  SystemSettingsService,
} from '../../src/services/system/types';

interface FakeFileService extends FileService {
  sharedFiles: SharedFile[];
  /** What the document picker returns. Null imitates Cancel. */
  fileToPick: { fileName: string; bytes: Uint8Array } | null;
}

export function createFakeFileService(): FakeFileService {
  const service: FakeFileService = {
    sharedFiles: [],
    fileToPick: null,
    async shareFile(file) {
      service.sharedFiles.push(file);
    },
    async pickFile() {
      if (!service.fileToPick) return null;
      const { fileName, bytes } = service.fileToPick;
      return { fileName, byteCount: bytes.length, readBytes: async () => bytes };
    },
    async deleteCachedFiles() {
      service.sharedFiles = [];
    },
  };
  return service;
}

export function createFakeAppStateService(): AppStateService & {
  setActive: (isActive: boolean) => void;
} {
  const listeners = new Set<(isActive: boolean) => void>();
  let isAppActive = true;
  return {
    isActive: () => isAppActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive(isActive) {
      isAppActive = isActive;
      [...listeners].forEach((listener) => listener(isActive));
    },
  };
}

export function createFakeSystemSettingsService(): SystemSettingsService & {
  openedPages: SettingsPage[];
} {
  const openedPages: SettingsPage[] = [];
  return {
    openedPages,
    async openSettings(page) {
      openedPages.push(page);
    },
  };
}

export function createFakeKeepAwakeService() {
  const service: KeepAwakeService & { isScreenKeptOn: boolean } = {
    isScreenKeptOn: false,
    runWithScreenOn(operation) {
      service.isScreenKeptOn = true;
      return operation().finally(() => {
        service.isScreenKeptOn = false;
      });
    },
  };
  return service;
}

export function createFakeHapticsService(): HapticsService & { results: string[] } {
  const results: string[] = [];
  return { results, notifyResult: (result) => results.push(result) };
}
