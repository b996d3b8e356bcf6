import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import type { ProfileFields } from '../../domain/profiles/profile';
import { useConnectedAction } from '../../hooks/useConnectedAction';
import { AppButton } from '../common/AppButton';
import { BottomSheet } from '../common/BottomSheet';
import { IconBadge } from '../common/IconBadge';
import { ProfileComparison } from './ProfileComparison';

const DIFFERENCE_BADGES = {
  conflict: { icon: 'swap-horizontal', tone: 'warning' },
  mismatch: { icon: 'not-equal-variant', tone: 'error' },
} as const;

export type DifferenceChoice = 'send' | 'keepDeviceVersion' | 'close';

export interface DifferenceSheetProps {
  device: Device;
  /** A conflict is found before a send, and a mismatch after it. */
  status: keyof typeof DIFFERENCE_BADGES;
  expected: ProfileFields;
  actual: ProfileFields | null;
  onChoose: (choice: DifferenceChoice) => void;
}

export function DifferenceSheet({ status, onChoose, ...comparison }: DifferenceSheetProps) {
  const { t } = useTranslation();
  const { device, expected, actual } = comparison;
  const sendAction = useConnectedAction(device, {
    label: t(`profiles.${status}.action`),
    onPress: () => onChoose('send'),
  });
  return (
    <BottomSheet
      icon={<IconBadge {...DIFFERENCE_BADGES[status]} size={48} />}
      title={t(`profiles.${status}.title`, { index: expected.index })}
      subtitle={t(`profiles.${status}.message`, { name: expected.name })}
      secondaryAction={{ label: t('common.notNow'), onPress: () => onChoose('close') }}
      primaryAction={sendAction}
      onDismiss={() => onChoose('close')}
    >
      <ProfileComparison {...comparison} />
      {actual && (
        <AppButton
          icon="download"
          label={t('profiles.keepDeviceVersion')}
          onPress={() => onChoose('keepDeviceVersion')}
        />
      )}
    </BottomSheet>
  );
}
