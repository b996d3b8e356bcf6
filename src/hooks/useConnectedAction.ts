import { useTranslation } from 'react-i18next';
import type { Device } from '../domain/device';
import { useConnectionStatus } from './useConnection';
import { useConnectNavigation } from './useConnectNavigation';

interface ButtonAction {
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** Returns `action` while `device` is connected, and otherwise a Reconnect button in its place. */
export function useConnectedAction(device: Device, action: ButtonAction): ButtonAction {
  const { t } = useTranslation();
  const { reconnectDevice } = useConnectNavigation();
  const status = useConnectionStatus(device.id);
  if (status === 'connected') return action;
  return {
    label: t(status === 'lost' ? 'workspace.status.lost' : 'workspace.reconnect'),
    isBusy: status === 'lost',
    onPress: () => reconnectDevice(device),
  };
}
