import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Device } from '../../domain/device';
import { useDeviceClient } from '../../hooks/useConnection';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { describeWriteFailure } from '../../locales/errorMessages';
import { saveVolume } from '../../stores/actions/remote/saveVolume';
import { useResultFeedback } from './useResultFeedback';

/** `level` is the level being saved, or else the last one read. It is null while unknown. */
export function useVolume(device: Device) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const { reportError } = useSnackbar();
  const { reportSuccess, reportFailure } = useResultFeedback();
  const level = useStore(
    runtime.stores.remote,
    ({ pendingVolume, volume }) =>
      pendingVolume?.level ?? (volume?.client === client ? volume.level : null),
  );

  async function saveAndReport(expected: number) {
    if (!client) return reportFailure(t('errors.device.notSent'));
    const result = await saveVolume(runtime, client, expected);
    switch (result.status) {
      case 'verified':
        return reportSuccess(t('remote.volume.saved', { level: expected }));
      case 'mismatch':
        return reportFailure(t('remote.volume.mismatch', { expected, actual: result.actual }));
      case 'unconfirmed':
      case 'failed':
        return reportFailure(describeWriteFailure(result, t));
      case 'superseded':
        return;
    }
  }

  return {
    level,
    saveLevel: (expected: number) => void saveAndReport(expected).catch(reportError),
  };
}
