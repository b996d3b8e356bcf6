import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import type { DeviceQuery } from '../../hooks/useDeviceQuery';
import type { AppButtonProps } from '../common/AppButton';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';
import { SkeletonRows } from '../common/SkeletonRows';
import { CounterSection } from '../status/CounterSection';
import { SetTimeButton } from '../status/SetTimeButton';
import { StatusPanel } from '../status/StatusPanel';
import { useStatusReading } from '../status/useStatusReading';
import { SettingsCard } from './SettingsCard';
import { useConfiguration } from './useConfiguration';

interface ConfigurationSectionsProps {
  device: Device;
  query: DeviceQuery<unknown>;
}

function getSettingsTitleKey(device: Device) {
  const hasClock = hasCapability(device, 'clock');
  if (hasCapability(device, 'timeZone')) {
    return hasClock ? 'configuration.clockAndZone' : 'timeZone.title';
  }
  return hasClock ? 'configuration.clock' : null;
}

export function ConfigurationSections({ device, query }: ConfigurationSectionsProps) {
  const { t } = useTranslation();
  const reading = useStatusReading(device.id);
  const { clock, timeZone } = useConfiguration(device.id);
  const hasSettings = clock !== null || timeZone !== null;
  const hasStatus = hasCapability(device, 'status');
  const settingsTitleKey = getSettingsTitleKey(device);
  const isLoading = query.status === 'loading';
  const isOffline = query.status === 'offline';

  if (isOffline && !reading && !hasSettings) {
    return (
      <EmptyState
        icon="clock-edit-outline"
        title={t('configuration.offline.title')}
        message={t('configuration.offline.message')}
      />
    );
  }

  const refreshAction: AppButtonProps | null = isOffline
    ? null
    : {
        icon: 'refresh',
        label: t('common.refresh'),
        isBusy: isLoading,
        onPress: query.refreshData,
      };

  return (
    <>
      {hasStatus && (reading || isLoading) && (
        <Section icon="pulse" title={t('status.title')} action={refreshAction}>
          {reading ? (
            <StatusPanel
              device={device}
              reading={reading}
              isStale={isOffline || query.status === 'failed'}
            />
          ) : (
            <SkeletonRows />
          )}
        </Section>
      )}
      {settingsTitleKey && (hasSettings || isLoading) && (
        <Section
          icon="clock-outline"
          title={t(settingsTitleKey)}
          action={hasStatus ? null : refreshAction}
        >
          {hasSettings ? <SettingsCard device={device} /> : <SkeletonRows />}
          {!hasStatus && <SetTimeButton device={device} />}
        </Section>
      )}
      {reading && <CounterSection device={device} status={reading} />}
    </>
  );
}
