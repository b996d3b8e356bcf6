import { AppState } from 'react-native';
import type { AppStateService } from './types';

export const nativeAppStateService: AppStateService = {
  isActive: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
