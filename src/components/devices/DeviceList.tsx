import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import type { ConnectDestination, RootNavigation } from '../../navigation/types';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { LocalDataLinks } from './LocalDataLinks';
import { NearbySection } from './NearbySection';
import { SavedDeviceList } from './SavedDeviceList';
import { UnreadableDataNotice } from './UnreadableDataNotice';
import { useScan } from './useScan';

interface DeviceListProps {
  header: ReactNode;
  /** Set when the list is a step of an upload or a restore. */
  destination?: ConnectDestination;
}

export function DeviceList({ header, destination }: DeviceListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const devices = useStore(useRuntime().stores.devices, (state) => state.devices);
  const { scan, startScan } = useScan();

  const footer = (
    <BottomBar>
      <AppButton
        mode="outlined"
        label={t('devices.connectManually')}
        onPress={() => navigation.navigate('ManualConnect', { destination })}
      />
      <AppButton
        mode="contained"
        icon="radar"
        label={t('devices.scan')}
        isBusy={scan.status === 'scanning'}
        onPress={startScan}
      />
    </BottomBar>
  );

  const sections = (
    <>
      {scan.status !== 'idle' && (
        <NearbySection scan={scan} devices={devices} destination={destination} onScan={startScan} />
      )}
      {!destination && (
        <Section title={t('devices.onThisPhone')}>
          <LocalDataLinks />
        </Section>
      )}
    </>
  );

  const firstRunContent = (
    <>
      <EmptyState
        hasSignalRings
        icon="access-point"
        title={t('devices.empty.title')}
        message={t('devices.empty.message')}
      />
      {!destination && <LocalDataLinks />}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {devices.length > 0 ? (
        <SavedDeviceList
          devices={devices}
          scan={scan}
          destination={destination}
          footer={sections}
        />
      ) : (
        <ScrollContent>
          <UnreadableDataNotice />
          {scan.status === 'idle' ? firstRunContent : sections}
        </ScrollContent>
      )}
    </Screen>
  );
}
