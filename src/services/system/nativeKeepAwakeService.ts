import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeService } from './types';

export const nativeKeepAwakeService: KeepAwakeService = {
  // Both calls reject while Android has no current activity, which must not fail the operation.
  async runWithScreenOn(operation) {
    await Promise.allSettled([activateKeepAwakeAsync()]);
    try {
      return await operation();
    } finally {
      await Promise.allSettled([deactivateKeepAwake()]);
    }
  },
};
