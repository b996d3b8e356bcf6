import { useNavigation } from '@react-navigation/native';
import type { Device } from '../domain/device';
import type { ConnectDestination, RootNavigation } from '../navigation/types';
import {
  connectDevice,
  createDeviceTarget,
  showConnectionPrompt,
} from '../stores/actions/connection/connectDevice';
import type { ConnectionPrompt, ConnectionTarget, JoinMethod } from '../stores/connectionStore';
import { useRuntime } from './useRuntime';

/** Opens the Connect screen. The request goes through the store, as it may hold a password. */
export function useConnectNavigation(destination?: ConnectDestination) {
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();

  function startConnection(target: ConnectionTarget, method: JoinMethod) {
    void connectDevice(runtime, target, method);
    navigation.navigate('Connect', { destination });
  }

  return {
    startConnection,

    openPrompt(target: ConnectionTarget, prompt: ConnectionPrompt) {
      showConnectionPrompt(runtime, target, prompt);
      navigation.navigate('Connect', { destination });
    },

    /** Connects to the device of the open workspace, and then returns to the current screen. */
    reconnectDevice(device: Device) {
      const { deviceId, method } = runtime.stores.connection.getState();
      const wasJoinedByUser = deviceId === device.id && method?.kind === 'systemSettings';
      startConnection(createDeviceTarget(device, true), {
        kind: wasJoinedByUser ? 'systemSettings' : 'savedPassword',
      });
    },
  };
}
