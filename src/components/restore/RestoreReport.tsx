import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import type { Device } from '../../domain/device';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectedAction } from '../../hooks/useConnectedAction';
import type { RestoreStep } from '../../stores/actions/backup/runRestore';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { RowCard } from '../common/Card';
import { StateSummary } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { StepRow } from '../common/StepRow';
import { useHandoverRecord } from './useHandoverRecord';
import { usePartFormatters } from './usePartFormatters';

const SUMMARY_BADGES = {
  running: { icon: 'backup-restore', tone: 'primary' },
  verified: { icon: 'check-all', tone: 'success' },
  sent: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-outline', tone: 'error' },
} as const;

interface RestoreReportProps {
  backup: Backup;
  device: Device;
  steps: RestoreStep[];
  isRunning: boolean;
  onCancel: () => void;
  onRetry: () => void;
  onDone: () => void;
}

function getOverallStatus(steps: RestoreStep[]): 'verified' | 'sent' | 'failed' {
  const statuses = steps.map(({ result }) => result.status);
  if (statuses.includes('failed') || statuses.includes('running')) return 'failed';
  return statuses.includes('sent') ? 'sent' : 'verified';
}

/** Shows the steps of a restore while it runs, and afterwards as its result. */
export function RestoreReport(props: RestoreReportProps) {
  const { backup, device, steps, isRunning, onCancel, onRetry, onDone } = props;
  const { t } = useTranslation();
  const { describeChange, describeCause } = usePartFormatters(device);
  const shareRecord = useHandoverRecord(backup, device, steps);
  const retryAction = useConnectedAction(device, { label: t('restore.retry'), onPress: onRetry });
  const status = isRunning ? 'running' : getOverallStatus(steps);
  const title = t(`restore.summaries.${status}.title`);
  useAnnouncement(title);
  usePreventRemove(isRunning, onCancel);

  // The key remounts the bar, so that a double tap on Retry does not reach Cancel.
  const footer = isRunning ? (
    <BottomBar key="running">
      <AppButton mode="outlined" label={t('common.cancel')} onPress={onCancel} />
    </BottomBar>
  ) : (
    <BottomBar>
      <AppButton
        mode="outlined"
        icon="share-variant-outline"
        label={t('restore.record.share')}
        onPress={shareRecord}
      />
      <AppButton
        mode="contained"
        {...(status === 'failed' ? retryAction : { label: t('common.done'), onPress: onDone })}
      />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title={t('restore.title')} />} footer={footer}>
      <ScrollContent>
        <StateSummary
          {...SUMMARY_BADGES[status]}
          title={title}
          message={t(`restore.summaries.${status}.message`)}
        />
        <RowCard>
          {steps.map((step) => {
            const stepStatus = step.result.status;
            const texts = describeChange(step.change);
            return (
              <StepRow
                key={step.id}
                status={stepStatus === 'verified' || stepStatus === 'sent' ? 'done' : stepStatus}
                title={texts.title}
                description={`${t(`restore.statuses.${stepStatus}`)} · ${describeCause(step) ?? texts.value}`}
              />
            );
          })}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
