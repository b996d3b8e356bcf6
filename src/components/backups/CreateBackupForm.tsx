import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createBackupContent, needsDraftsForBackup } from '../../domain/backup/backup';
import type { Device } from '../../domain/device';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';
import { DeviceScreenHeader } from '../workspace/DeviceScreenHeader';
import { BackupContentSection } from './BackupContentSection';
import { SlotDraftSection } from './SlotDraftSection';
import { SnapshotLoadState } from './SnapshotLoadState';
import { useSlotDrafts } from './useSlotDrafts';
import { useSnapshot } from './useSnapshot';

export function CreateBackupForm({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, stores } = useRuntime();
  const { showSuccess } = useSnackbar();
  const { query, snapshot } = useSnapshot(device);
  const slotDrafts = useSlotDrafts(device);
  const [name, setName] = useState(device.name);
  const allowLeaving = useDiscardGuard(name !== device.name);

  const usesDrafts = needsDraftsForBackup(device);
  const content =
    snapshot &&
    createBackupContent(
      name.trim(),
      device,
      usesDrafts ? { ...snapshot, eventsBySlot: slotDrafts.eventsBySlot } : snapshot,
      services.getCurrentTime(),
    );

  const [saveBackup, isSaving] = useAsyncAction(async () => {
    if (!content?.name) return;
    await stores.backups.getState().saveBackup({ id: services.generateId(), ...content });
    showSuccess(t('backups.create.done'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <DeviceScreenHeader device={device} exitKind="close" title={t('backups.create.title')} />
      }
      footer={
        <BottomBar hint={content ? null : t('backups.readFirst')}>
          <AppButton
            mode="contained"
            label={t('backups.create.save')}
            isDisabled={!content}
            isBusy={isSaving}
            onPress={saveBackup}
          />
        </BottomBar>
      }
    >
      <ScrollContent query={query}>
        <Card>
          <TextField
            label={t('fields.name')}
            value={name}
            maxLength={MAX_TITLE_LENGTH}
            error={name.trim() === '' ? t('fields.nameErrors.empty') : null}
            onChangeText={setName}
          />
        </Card>
        {usesDrafts && <SlotDraftSection device={device} slotDrafts={slotDrafts} />}
        {content ? <BackupContentSection content={content} /> : <SnapshotLoadState query={query} />}
      </ScrollContent>
    </Screen>
  );
}
