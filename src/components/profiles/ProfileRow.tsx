import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { isInstantAction } from '../../domain/outputAction';
import { findInvalidProfileFields, type Profile } from '../../domain/profiles/profile';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutputs } from '../../hooks/useOutputs';
import { AppText } from '../common/AppText';
import { NumberBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { StatusBadge } from '../common/StatusBadge';

const SYNC_BADGES = {
  local: { icon: 'cellphone', tone: 'neutral' },
  synced: { icon: 'check', tone: 'success' },
  modified: { icon: 'pencil', tone: 'warning' },
} as const;

interface ProfileRowProps {
  device: Device;
  profile: Profile;
  onPress: () => void;
}

function ProfileBadge({ device, profile }: Omit<ProfileRowProps, 'onPress'>) {
  const { t } = useTranslation();
  const { syncState } = profile;
  const [invalidField] = findInvalidProfileFields(profile, device);
  if (!invalidField) {
    return <StatusBadge {...SYNC_BADGES[syncState]} label={t(`profiles.syncState.${syncState}`)} />;
  }
  const label = t(invalidField === 'inputNo' ? 'profiles.fixInput' : `fields.fix.${invalidField}`);
  return <StatusBadge tone="error" icon="alert-circle" label={label} />;
}

export function ProfileRow({ device, profile, onPress }: ProfileRowProps) {
  const { t } = useTranslation();
  const { formatAction, formatDuration } = useFormatters();
  const { getLabel } = useOutputs(device);
  const { index, name, inputNo, action, output, durationSec, conflict, pendingCommand } = profile;
  const facts = [t('profiles.inputName', { inputNo }), formatAction(action), getLabel(output)];

  return (
    <ListRow
      title={name.trim() || t('profiles.profileName', { index })}
      description={facts.join(' · ')}
      leading={<NumberBadge value={index} />}
      badge={<ProfileBadge device={device} profile={profile} />}
      trailing={null}
      onPress={onPress}
    >
      <AppText color="onSurfaceVariant">
        {isInstantAction(device.options, action)
          ? t('profiles.instant')
          : formatDuration(durationSec)}
      </AppText>
      {(pendingCommand ?? conflict) && (
        <AppText variant="bodySmall" color="warning">
          {t(pendingCommand ? 'profiles.unconfirmedHint' : 'profiles.conflictHint')}
        </AppText>
      )}
    </ListRow>
  );
}
