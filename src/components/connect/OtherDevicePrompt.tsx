import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import type { ConnectionTarget } from '../../stores/connectionStore';
import { AppButton } from '../common/AppButton';
import { RowCard } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/StatusBadge';
import { ConnectLayout } from './ConnectLayout';

interface OtherDevicePromptProps {
  target: ConnectionTarget;
  /** The device that answered. */
  deviceId: string | null;
  onOpenWorkspace: () => void;
}

function IdentityRow({ deviceId, kind }: { deviceId: string | null; kind: 'expected' | 'actual' }) {
  const { t } = useTranslation();
  const device = useDevice(deviceId);
  if (!device) return null;
  return (
    <ListRow
      title={device.name}
      description={`${device.model} · ${device.serialNumber}`}
      badge={
        <StatusBadge
          tone={kind === 'actual' ? 'warning' : 'neutral'}
          label={t(`connect.otherDevice.${kind}`)}
        />
      }
    />
  );
}

export function OtherDevicePrompt({ target, deviceId, onOpenWorkspace }: OtherDevicePromptProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('connect.failures.otherDevice.title');
  useAnnouncement(title);
  return (
    <ConnectLayout
      target={target}
      secondaryButton={
        <AppButton mode="outlined" label={t('common.cancel')} onPress={navigation.goBack} />
      }
      primaryButton={
        <AppButton
          mode="contained"
          label={t('connect.otherDevice.open')}
          onPress={onOpenWorkspace}
        />
      }
    >
      <StateSummary
        icon="swap-horizontal"
        tone="warning"
        title={title}
        message={t('connect.otherDevice.message')}
      />
      <RowCard>
        <IdentityRow deviceId={target.deviceId} kind="expected" />
        <IdentityRow deviceId={deviceId} kind="actual" />
      </RowCard>
    </ConnectLayout>
  );
}
