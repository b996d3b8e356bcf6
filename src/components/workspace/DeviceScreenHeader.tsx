import type { Device } from '../../domain/device';
import { ScreenHeader, type ScreenHeaderProps } from '../common/ScreenHeader';
import { ConnectionBanner } from './ConnectionBanner';

/** The header of a pushed screen that sends to or reads from `device`. */
export function DeviceScreenHeader({
  device,
  ...headerProps
}: ScreenHeaderProps & { device: Device }) {
  return (
    <>
      <ScreenHeader {...headerProps} />
      <ConnectionBanner device={device} isShownWhenIdle />
    </>
  );
}
