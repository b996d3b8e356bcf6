import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import type { ConnectDestination, RootNavigation } from '../../navigation/types';
import { closeConnection } from '../../stores/actions/connection/disconnectDevice';
import { ConnectFailure } from './ConnectFailure';
import { ConnectProgress } from './ConnectProgress';
import { OtherDevicePrompt } from './OtherDevicePrompt';
import { PasswordPrompt } from './PasswordPrompt';
import { SystemJoinPrompt } from './SystemJoinPrompt';

/** Shows the view for the current state of the connection store, and leaves once it is connected. */
export function ConnectFlow({ destination }: { destination?: ConnectDestination }) {
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const { state, target, method, prompt, failureDetail, deviceId } = useStore(
    runtime.stores.connection,
  );
  const isOpeningWorkspaceRef = useRef(false);

  function openWorkspace() {
    if (!deviceId || isOpeningWorkspaceRef.current) return;
    isOpeningWorkspaceRef.current = true;
    if (state.status !== 'connected') closeConnection(runtime);
    if (target?.isReconnect) return navigation.goBack();

    const homeRoute = { name: 'DeviceList' as const, key: navigation.getState().routes[0]?.key };
    const routes = [homeRoute, { name: 'Workspace' as const, params: { deviceId } }];
    const destinationRoutes = destination
      ? [{ ...destination, params: { ...destination.params, deviceId } }]
      : [];
    navigation.reset({
      index: destinationRoutes.length + 1,
      routes: [...routes, ...destinationRoutes],
    });
  }

  const isOtherDevice = Boolean(target?.deviceId) && target?.deviceId !== deviceId;
  const isComplete = state.status === 'connected' && !isOtherDevice;
  const handleComplete = useEffectEvent(openWorkspace);
  useEffect(() => {
    if (isComplete) handleComplete();
  }, [isComplete]);

  // Cancel, the back button and the back gesture all end the attempt.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!isOpeningWorkspaceRef.current) closeConnection(runtime);
      }),
    [navigation, runtime],
  );

  if (!target) return null;
  const viewProps = { target, onOpenWorkspace: openWorkspace };
  const reason = state.status === 'failed' ? state.reason : null;

  if (prompt === 'systemSettings') return <SystemJoinPrompt target={target} />;
  if (prompt === 'password' || reason === 'auth') {
    return <PasswordPrompt {...viewProps} failedMethod={method} />;
  }
  if (reason && method) {
    return <ConnectFailure {...viewProps} method={method} reason={reason} detail={failureDetail} />;
  }
  if (state.status === 'connected' && isOtherDevice) {
    return <OtherDevicePrompt {...viewProps} deviceId={deviceId} />;
  }
  return <ConnectProgress target={target} method={method} hasJoined={state.status !== 'joining'} />;
}
