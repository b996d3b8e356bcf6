import type { Device } from '../../domain/device';
import { ScreenHeader, type ScreenHeaderProps } from '../common/ScreenHeader';
import { ConnectionBanner } from './ConnectionBanner';

/** The header of a pushed screen that cannot work without a connection to `device`. */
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
