import { use } from 'react';
import { ConfirmationContext, type RequestConfirmation } from '../context/ConfirmationContext';

/** Returns a function that shows a dialog and resolves whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) {
    throw new Error('useConfirmation must be called inside ConfirmationProvider');
  }
  return requestConfirmation;
}
