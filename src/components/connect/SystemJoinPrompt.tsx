import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useRuntime } from '../../hooks/useRuntime';
import { useSsidPrefixes } from '../../hooks/useSsidPrefixes';
import { connectDevice } from '../../stores/actions/connection/connectDevice';
import type { ConnectionTarget } from '../../stores/connectionStore';
import { AppButton } from '../common/AppButton';
import { RowCard } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { NumberBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { ConnectLayout } from './ConnectLayout';
import { SystemAlertNotice } from './SystemAlertNotice';

export function SystemJoinPrompt({ target }: { target: ConnectionTarget }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { systemSettingsService } = runtime.services;
  const { prefixes } = useSsidPrefixes();

  const [openWifiSettings] = useAsyncAction(() => systemSettingsService.openSettings('wifi'));
  const probeDevice = () => void connectDevice(runtime, target, { kind: 'systemSettings' });
  useForegroundEffect(probeDevice);

  const steps = [
    t('connect.system.openStep'),
    target.ssid === ''
      ? t('connect.system.choosePrefixStep', { prefixes })
      : t('connect.system.chooseStep', { ssid: target.ssid }),
    t('connect.system.returnStep'),
  ];

  return (
    <ConnectLayout
      target={target}
      secondaryButton={
        <AppButton mode="outlined" label={t('connect.system.joined')} onPress={probeDevice} />
      }
      primaryButton={
        <AppButton mode="contained" label={t('connect.system.open')} onPress={openWifiSettings} />
      }
    >
      <StateSummary
        icon="cellphone-cog"
        title={t('connect.system.title')}
        message={t('connect.system.message')}
      />
      <RowCard>
        {steps.map((step, index) => (
          <ListRow key={step} title={step} leading={<NumberBadge value={index + 1} />} />
        ))}
      </RowCard>
      <SystemAlertNotice />
    </ConnectLayout>
  );
}
