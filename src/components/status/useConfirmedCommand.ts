import type { Confirmation } from '../../context/ConfirmationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceClient } from '../../hooks/useConnection';
import type { DeviceClient } from '../../services/device/DeviceClient';

/** Returns the props of a button that runs `sendCommand` once the user has confirmed. */
export function useConfirmedCommand(
  deviceId: string,
  confirmation: Confirmation,
  sendCommand: (client: DeviceClient) => Promise<void>,
) {
  const client = useDeviceClient(deviceId);
  const requestConfirmation = useConfirmation();
  // Separate actions, so that the button is not busy while the dialog is open.
  const [runCommand, isBusy] = useAsyncAction(sendCommand);
  const [confirmCommand] = useAsyncAction(async () => {
    if (client && (await requestConfirmation(confirmation))) runCommand(client);
  });
  return { isBusy, isDisabled: client === null, onPress: confirmCommand };
}
