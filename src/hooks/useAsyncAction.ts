import { useRef, useState } from 'react';
import { useSnackbar } from './useSnackbar';

/**
 * Turns `action` into an event handler that ignores calls while one is running and shows a
 * rejection in the snackbar. Returns the handler and whether it is running.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [runAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const { reportError } = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...actionArguments)
      .catch(reportError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
