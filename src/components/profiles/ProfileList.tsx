import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { findFreeIndex } from '../../domain/profiles/profile';
import { useProfiles } from '../../hooks/useProfiles';
import type { RootNavigation } from '../../navigation/types';
import type { AppButtonProps } from '../common/AppButton';
import { RowCard } from '../common/Card';
import { DisabledReason } from '../common/DisabledReason';
import { FloatingButton } from '../common/FloatingButton';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { ProfileLoadState } from './ProfileLoadState';
import { ProfileRow } from './ProfileRow';
import { useSendAll } from './useSendAll';

export function ProfileList({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const source = useProfiles(device.id);
  const { profiles, query, isLoading, hasLoadFailed } = source;
  const { sendableCount, sendAll, failureNotice, sendSheet } = useSendAll(device, profiles);

  const limit = device.limits.maxProfileCount;
  const freeIndex = findFreeIndex(profiles, limit);
  const canAdd = freeIndex !== undefined && !isLoading && !hasLoadFailed;
  const isOffline = query.status === 'offline';
  const openEditor = (index: number) =>
    navigation.navigate('ProfileEditor', { deviceId: device.id, index });
  const sendAction: AppButtonProps = {
    icon: 'send',
    label: t('profiles.sendAll.action', { total: sendableCount }),
    isDisabled: isOffline,
    onPress: sendAll,
  };

  return (
    <Screen
      floatingButton={
        canAdd && <FloatingButton label={t('profiles.add')} onPress={() => openEditor(freeIndex)} />
      }
    >
      <ScrollContent query={query}>
        <ProfileLoadState source={source} emptyMessage={t('profiles.empty.message')} />
        {failureNotice}
        {profiles.length > 0 && (
          <Section
            title={t('profiles.title', { total: profiles.length, limit })}
            action={sendableCount > 0 ? sendAction : null}
          >
            {sendableCount > 0 && isOffline && (
              <DisabledReason text={t('workspace.connectToSend')} />
            )}
            {freeIndex === undefined && <Notice message={t('profiles.full')} />}
            <RowCard>
              {profiles.map((profile) => (
                <ProfileRow
                  key={profile.index}
                  device={device}
                  profile={profile}
                  onPress={() => openEditor(profile.index)}
                />
              ))}
            </RowCard>
          </Section>
        )}
      </ScrollContent>
      {sendSheet}
    </Screen>
  );
}
