import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { AppButton } from '../common/AppButton';
import { DisabledReason } from '../common/DisabledReason';
import { useSetTimeAction } from './useSetTimeAction';

/** Renders nothing for firmware without `timeSet`. */
export function SetTimeButton({ device }: { device: Device }) {
  const { t } = useTranslation();
  const action = useSetTimeAction(device);
  if (!action) return null;
  return (
    <>
      <AppButton {...action} />
      {action.isDisabled && <DisabledReason text={t('workspace.needsConnection')} />}
    </>
  );
}
