import { noop } from 'es-toolkit/function/noop';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { HapticsService } from './types';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export const nativeHapticsService: HapticsService = {
  notifyResult(result) {
    // The result is also shown on screen, so a phone without a vibrator loses nothing.
    notificationAsync(FEEDBACK_TYPES[result]).catch(noop);
  },
};
