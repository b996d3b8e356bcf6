import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Device } from '../../domain/device';
import type { RemoteCommand } from '../../domain/remote/command';
import { useDeviceClient } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { sendRemoteCommand } from '../../stores/actions/remote/sendRemoteCommand';
import { useResultFeedback } from './useResultFeedback';

/** Does not use useAsyncAction, which would drop the second Off of Off, On, Off on a slow link. */
export function useRemoteCommand(device: Device, command: RemoteCommand) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const { getLabel } = useOutputs(device);
  const { formatDuration } = useFormatters();
  const { reportError } = useSnackbar();
  const { reportSuccess, reportFailure } = useResultFeedback();
  const isPending = useStore(runtime.stores.remote, ({ pendingRequests }) =>
    pendingRequests.some((request) => isEqual(request.command, command)),
  );

  function describeSuccess(): string {
    switch (command.kind) {
      case 'on':
      case 'off':
        return t(`remote.sent.${command.kind}`, { name: getLabel(command.output) });
      case 'pulse':
        return t('remote.sent.pulse', {
          name: getLabel(command.output),
          duration: formatDuration(command.durationSec),
        });
      case 'play':
        return t('remote.sent.play', { track: command.track });
      case 'stop':
        return t('remote.sent.stop');
    }
  }

  async function sendAndReport() {
    if (!client) return;
    const result = await sendRemoteCommand(runtime, client, device.id, command);
    if (result.status === 'sent') reportSuccess(describeSuccess());
    if (result.status === 'failed') reportFailure(t(`errors.device.${result.errorKind}`));
  }

  return {
    sendCommand: () => void sendAndReport().catch(reportError),
    canSend: client !== null,
    isPending,
  };
}
