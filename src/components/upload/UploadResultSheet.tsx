import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { useConnectedAction } from '../../hooks/useConnectedAction';
import type { UploadResult } from '../../services/device/uploadCalendar';
import { isUploadSuccessful } from '../../stores/actions/calendar/writeSlot';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { IconBadge } from '../common/IconBadge';
import { SendProgressBar } from '../common/SendProgressBar';

const RESULT_BADGES = {
  verified: { icon: 'check-all', tone: 'success' },
  sent: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  unconfirmed: { icon: 'help', tone: 'warning' },
  mismatch: { icon: 'not-equal-variant', tone: 'error' },
  incomplete: { icon: 'wifi-alert', tone: 'error' },
  failed: { icon: 'alert-outline', tone: 'error' },
} as const;

interface UploadResultSheetProps {
  device: Device;
  slot: number;
  eventCount: number;
  result: UploadResult;
  onRetry: () => void;
  onClose: () => void;
}

export function UploadResultSheet(props: UploadResultSheetProps) {
  const { device, slot, eventCount, result, onRetry, onClose } = props;
  const { t } = useTranslation();
  const retryAction = useConnectedAction(device, { label: t('common.tryAgain'), onPress: onRetry });
  const isSuccessful = isUploadSuccessful(result);

  const values = {
    slot,
    events: t('common.eventCount', { count: eventCount }),
    actualEvents:
      result.status === 'mismatch' ? t('common.eventCount', { count: result.actual.length }) : '',
    eventNumber: result.status === 'incomplete' ? result.eventNumber : 0,
  };
  const cause = 'errorKind' in result ? t(`upload.causes.${result.errorKind}`) : null;

  return (
    <BottomSheet
      icon={<IconBadge {...RESULT_BADGES[result.status]} size={48} />}
      title={t(`upload.results.${result.status}.title`, values)}
      secondaryAction={isSuccessful ? null : { label: t('common.close'), onPress: onClose }}
      primaryAction={isSuccessful ? { label: t('common.done'), onPress: onClose } : retryAction}
      onDismiss={onClose}
    >
      {result.status === 'incomplete' && (
        <SendProgressBar hasFailed sentCount={result.eventNumber - 1} totalCount={eventCount} />
      )}
      <AppText color="onSurfaceVariant">
        {compact([cause, t(`upload.results.${result.status}.message`, values)]).join(' ')}
      </AppText>
    </BottomSheet>
  );
}
