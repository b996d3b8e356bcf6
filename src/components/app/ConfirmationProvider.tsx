import { type ReactNode, useCallback, useState } from 'react';
import { type Confirmation, ConfirmationContext } from '../../context/ConfirmationContext';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { ModalHost } from './ModalHost';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

/** Has its own ModalHost, so that a confirmation always appears above an open sheet. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<PendingConfirmation[]>([]);
  const [confirmation] = queue;

  const requestConfirmation = useCallback(
    (request: Confirmation) =>
      new Promise<boolean>((resolve) => setQueue((items) => [...items, { ...request, resolve }])),
    [],
  );

  function submitAnswer(isConfirmed: boolean) {
    setQueue((items) => items.filter((item) => item !== confirmation));
    confirmation?.resolve(isConfirmed);
  }

  return (
    <ModalHost>
      <ConfirmationContext value={requestConfirmation}>{children}</ConfirmationContext>
      {confirmation && (
        <AppDialog
          {...confirmation}
          onConfirm={() => submitAnswer(true)}
          onCancel={() => submitAnswer(false)}
        >
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {confirmation.message}
          </AppText>
        </AppDialog>
      )}
    </ModalHost>
  );
}
