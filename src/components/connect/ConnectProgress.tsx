import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import type { ConnectionTarget, JoinMethod } from '../../stores/connectionStore';
import { AppButton } from '../common/AppButton';
import { RowCard } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { StepRow } from '../common/StepRow';
import { ConnectLayout } from './ConnectLayout';
import { SystemAlertNotice } from './SystemAlertNotice';

interface ConnectProgressProps {
  target: ConnectionTarget;
  method: JoinMethod | null;
  hasJoined: boolean;
}

export function ConnectProgress({ target, method, hasJoined }: ConnectProgressProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice(target.deviceId);
  const usesSavedPassword = method?.kind === 'savedPassword' && device?.passwordSaved;
  useAnnouncement(t(hasJoined ? 'connect.identifying' : 'connect.joining'));

  return (
    <ConnectLayout
      target={target}
      secondaryButton={
        <AppButton mode="outlined" label={t('common.cancel')} onPress={navigation.goBack} />
      }
    >
      <StateSummary
        hasSignalRings
        icon="wifi"
        title={t('connect.connecting')}
        message={compact([target.ssid, target.host]).join(' · ')}
      />
      <RowCard>
        <StepRow
          status={hasJoined ? 'done' : 'running'}
          title={t(hasJoined ? 'connect.joined' : 'connect.joining')}
          description={usesSavedPassword ? t('connect.savedPasswordUsed') : null}
        />
        <StepRow status={hasJoined ? 'running' : 'waiting'} title={t('connect.identifying')} />
      </RowCard>
      <SystemAlertNotice />
    </ConnectLayout>
  );
}
