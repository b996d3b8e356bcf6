import { useTranslation } from 'react-i18next';
import type { FailureReason } from '../../domain/connectionState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { connectDevice, showConnectionPrompt } from '../../stores/actions/connection/connectDevice';
import type { ConnectionTarget, FailureDetail, JoinMethod } from '../../stores/connectionStore';
import { AppButton } from '../common/AppButton';
import type { IconName } from '../common/AppIcon';
import { EmptyState } from '../common/EmptyState';
import { ConnectLayout } from './ConnectLayout';
import { useBlockerAction } from './useBlockerAction';

const FAILURE_ICONS: Record<FailureReason, IconName> = {
  permission: 'cellphone-cog',
  auth: 'lock-alert-outline',
  notFound: 'wifi-off',
  noResponse: 'wifi-alert',
  unsupported: 'help-network-outline',
};

interface ConnectFailureProps {
  target: ConnectionTarget;
  method: JoinMethod;
  reason: Exclude<FailureReason, 'auth'>;
  detail: FailureDetail | null;
  onOpenWorkspace: () => void;
}

export function ConnectFailure({
  target,
  method,
  reason,
  detail,
  onOpenWorkspace,
}: ConnectFailureProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const retryConnection = () => void connectDevice(runtime, target, method);
  const settingsAction = useBlockerAction(detail, retryConnection);

  const isNotJoined = reason === 'notFound' && method.kind === 'systemSettings';
  const failure = isNotJoined ? 'notJoined' : (detail ?? reason);
  const values = { ssid: target.ssid, host: target.host };
  const title = t(`connect.failures.${failure}.title`, values);
  useAnnouncement(title);

  return (
    <ConnectLayout
      target={target}
      onOpenOffline={onOpenWorkspace}
      primaryButton={
        <AppButton mode="contained" label={t('common.tryAgain')} onPress={retryConnection} />
      }
    >
      <EmptyState
        icon={FAILURE_ICONS[reason]}
        tone="error"
        title={title}
        message={t(`connect.failures.${failure}.message`, values)}
      >
        {settingsAction && <AppButton {...settingsAction} />}
        <AppButton
          label={t('connect.system.title')}
          onPress={() => showConnectionPrompt(runtime, target, 'systemSettings')}
        />
      </EmptyState>
    </ConnectLayout>
  );
}
