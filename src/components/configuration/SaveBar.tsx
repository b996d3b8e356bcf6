import { useTranslation } from 'react-i18next';
import { useDeviceClient } from '../../hooks/useConnection';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { useConfiguration } from './useConfiguration';

interface SaveBarProps {
  deviceId: string;
  isSaving: boolean;
  onSave: () => void;
}

export function SaveBar({ deviceId, isSaving, onSave }: SaveBarProps) {
  const { t } = useTranslation();
  const { showUndo } = useSnackbar();
  const { getConfiguration, discardEdits } = useRuntime().stores.configuration.getState();
  const { clock, editClock, editTimeZone } = useConfiguration(deviceId);
  const isOffline = useDeviceClient(deviceId) === null;
  const handsHint = clock && clock.mechanism !== 'none' ? t('configuration.catchUp') : null;

  function revertEdits() {
    const previous = getConfiguration(deviceId);
    discardEdits(deviceId);
    showUndo(t('configuration.reverted'), async () => {
      if (previous.clock.edit) editClock(previous.clock.edit);
      if (previous.timeZone.edit) editTimeZone(previous.timeZone.edit);
    });
  }

  return (
    <BottomBar hint={isOffline ? t('workspace.connectToSend') : handsHint}>
      <AppButton
        mode="outlined"
        label={t('configuration.revert')}
        isDisabled={isSaving}
        onPress={revertEdits}
      />
      <AppButton
        mode="contained"
        label={t('common.save')}
        isDisabled={isOffline}
        isBusy={isSaving}
        onPress={onSave}
      />
    </BottomBar>
  );
}
