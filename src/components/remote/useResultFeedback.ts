import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Reports a result with a snackbar and a haptic, as the user may be watching the bell instead. */
export function useResultFeedback() {
  const { hapticsService } = useRuntime().services;
  const { showSuccess, showError } = useSnackbar();
  return {
    reportSuccess(text: string) {
      hapticsService.notifyResult('success');
      showSuccess(text);
    },
    reportFailure(text: string) {
      hapticsService.notifyResult('error');
      showError(text);
    },
  };
}
