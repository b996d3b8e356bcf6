import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { describeWriteFailure } from '../../locales/errorMessages';
import {
  type SetTimeResult,
  setTimeFromPhone,
} from '../../stores/actions/configuration/setTimeFromPhone';
import type { AppButtonProps } from '../common/AppButton';
import { useConfirmedCommand } from './useConfirmedCommand';
import { useStatusFormatters } from './useStatusFormatters';

/** Returns the "Set from phone" button, or null for firmware without `timeSet`. */
export function useSetTimeAction(device: Device): AppButtonProps | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess, showError } = useSnackbar();
  const { formatLocalTime } = useStatusFormatters();

  function reportResult(result: SetTimeResult) {
    if (result.status === 'failed' || result.status === 'unconfirmed') {
      return showError(describeWriteFailure(result, t));
    }
    if (result.status !== 'mismatch') return showSuccess(t(`status.setTime.${result.status}`));
    if (result.actualLocalMs === null) return showError(t('status.setTime.stillNoTime'));
    showError(
      t('status.setTime.mismatch', {
        expected: formatLocalTime(result.expectedLocalMs),
        actual: formatLocalTime(result.actualLocalMs),
      }),
    );
  }

  const buttonProps = useConfirmedCommand(
    device.id,
    {
      title: t('status.setTime.question'),
      message: t('status.setTime.consequence'),
      confirmLabel: t('status.setTime.confirm'),
    },
    (client) => setTimeFromPhone(runtime, client, device).then(reportResult),
  );

  if (!hasCapability(device, 'timeSet')) return null;
  return { ...buttonProps, icon: 'cellphone-arrow-down', label: t('status.setTime.action') };
}
