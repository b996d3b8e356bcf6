import { useTranslation } from 'react-i18next';
import { countErrors, type DeviceStatus } from '../../domain/configuration/status';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { describeWriteFailure } from '../../locales/errorMessages';
import type { WriteResult } from '../../services/device/writeAndVerify';
import { resetCounters } from '../../stores/actions/configuration/resetCounters';
import { AppText } from '../common/AppText';
import { RowCard } from '../common/Card';
import { DisabledReason } from '../common/DisabledReason';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { useConfirmedCommand } from './useConfirmedCommand';
import { useStatusFormatters } from './useStatusFormatters';

export function CounterSection({ device, status }: { device: Device; status: DeviceStatus }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess, showError } = useSnackbar();
  const { formatCounter } = useStatusFormatters();
  const canReset = hasCapability(device, 'counterReset') && countErrors(status) > 0;

  function reportResult(result: WriteResult<number>) {
    if (result.status === 'verified') return showSuccess(t('status.reset.verified'));
    if (result.status !== 'mismatch') return showError(describeWriteFailure(result, t));
    showError(t('status.reset.mismatch', { count: result.actual }));
  }

  const resetButton = useConfirmedCommand(
    device.id,
    {
      title: t('status.reset.question'),
      message: t('status.reset.consequence'),
      confirmLabel: t('status.reset.confirm'),
      isDestructive: true,
    },
    (client) => resetCounters(runtime, client, device.id).then(reportResult),
  );

  return (
    <Section
      icon="alert-circle-outline"
      title={t('status.counters.title')}
      action={canReset ? { ...resetButton, label: t('status.reset.action') } : null}
    >
      {canReset && resetButton.isDisabled && <DisabledReason text={t('status.reset.offline')} />}
      <RowCard>
        {status.errorCounters.length === 0 && (
          <ListRow title={t('status.counters.empty')} titleColor="onSurfaceVariant" />
        )}
        {status.errorCounters.map(({ type, count }, index) => (
          <ListRow
            key={index}
            title={formatCounter(type)}
            trailing={
              <AppText
                variant="titleSmall"
                color={count > 0 ? 'warning' : 'onSurfaceVariant'}
                isTabular
              >
                {count}
              </AppText>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}
