import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import type { Profile } from '../../domain/profiles/profile';
import { useOutputs } from '../../hooks/useOutputs';
import { useProfiles } from '../../hooks/useProfiles';
import { BottomSheet, SheetRows } from '../common/BottomSheet';
import { NumberBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { ProfileLoadState } from './ProfileLoadState';

interface ProfilePickerSheetProps {
  device: Device;
  onSelect: (profile: Profile) => void;
  onClose: () => void;
}

export function ProfilePickerSheet({ device, onSelect, onClose }: ProfilePickerSheetProps) {
  const { t } = useTranslation();
  const { formatOutputAction } = useOutputs(device);
  const source = useProfiles(device.id);
  return (
    <BottomSheet
      title={t('profiles.picker.title')}
      subtitle={t('profiles.picker.subtitle')}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
      onDismiss={onClose}
    >
      <ProfileLoadState source={source} emptyMessage={t('profiles.picker.empty')} />
      <SheetRows>
        {source.profiles.map((profile) => (
          <ListRow
            key={profile.index}
            role="menuitem"
            title={profile.name}
            description={formatOutputAction(profile)}
            leading={<NumberBadge value={profile.index} />}
            trailing={null}
            onPress={() => onSelect(profile)}
          />
        ))}
      </SheetRows>
    </BottomSheet>
  );
}
