import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useDeviceClient } from '../../hooks/useConnection';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RootNavigation } from '../../navigation/types';
import { clearSlot } from '../../stores/actions/calendar/clearSlot';
import { copySlotToDraft } from '../../stores/actions/calendar/copySlotToDraft';
import { isUploadSuccessful } from '../../stores/actions/calendar/writeSlot';

export function useSlotActions(device: Device, slot: number) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation<RootNavigation>();
  const client = useDeviceClient(device.id);
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useSnackbar();
  const title = t('drafts.copyTitle', { title: t('common.slotName', { slot }) });

  const [copySlot, isCopying] = useAsyncAction(async () => {
    if (!client) return;
    const draft = await copySlotToDraft(runtime, client, { device, slot, title });
    if (draft) navigation.navigate('Draft', { deviceId: device.id, slot, draftId: draft.id });
  });

  const [runClear, isClearing] = useAsyncAction(async () => {
    if (!client) return;
    const result = await clearSlot(runtime, client, { device, slot, title });
    if (isUploadSuccessful(result)) return showSuccess(t('slots.clear.done', { slot }));
    showError(
      t(result.status === 'unconfirmed' ? 'slots.clear.unconfirmed' : 'slots.clear.failed', {
        slot,
      }),
    );
  });

  const [confirmClear] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('slots.clear.title', { slot }),
      message: t(
        hasCapability(device, 'calendarRead')
          ? 'slots.clear.message'
          : 'slots.clear.unreadableMessage',
      ),
      confirmLabel: t('slots.clear.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) runClear();
  });

  return { copySlot, isCopying, confirmClear, isClearing };
}
