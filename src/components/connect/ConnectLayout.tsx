import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useDeviceName } from '../../hooks/useDevice';
import type { ConnectionTarget } from '../../stores/connectionStore';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';

interface ConnectLayoutProps {
  target: ConnectionTarget;
  /** Offered as "Open offline" if the target is a saved device. */
  onOpenOffline?: () => void;
  secondaryButton?: ReactNode;
  primaryButton?: ReactNode;
  children: ReactNode;
}

export function ConnectLayout({
  target,
  onOpenOffline,
  secondaryButton,
  primaryButton,
  children,
}: ConnectLayoutProps) {
  const { t } = useTranslation();
  const deviceName = useDeviceName(useDevice(target.deviceId));
  return (
    <Screen
      header={<ScreenHeader title={deviceName || target.ssid || t('connect.newDevice')} />}
      footer={
        <BottomBar>
          {onOpenOffline && target.deviceId !== null && (
            <AppButton mode="outlined" label={t('devices.openOffline')} onPress={onOpenOffline} />
          )}
          {secondaryButton}
          {primaryButton}
        </BottomBar>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
