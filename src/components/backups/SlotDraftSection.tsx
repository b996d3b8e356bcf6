import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { listNumbers } from '../../domain/firmware';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DropdownField } from '../common/DropdownField';
import { Section } from '../common/Section';
import { StorageLoadState } from '../common/StorageLoadState';
import type { SlotDrafts } from './useSlotDrafts';

const NO_DRAFT_ID = '';

interface SlotDraftSectionProps {
  device: Device;
  slotDrafts: SlotDrafts;
}

export function SlotDraftSection({ device, slotDrafts }: SlotDraftSectionProps) {
  const { t } = useTranslation();
  const { drafts, storageLoad, findDraft, chooseDraft } = slotDrafts;
  if (!drafts) return <StorageLoadState {...storageLoad} />;

  const options = [
    { value: NO_DRAFT_ID, label: t('backups.create.noDraft') },
    ...drafts.map(({ id, title }) => ({ value: id, label: title })),
  ];
  return (
    <Section icon="calendar-edit" title={t('backups.create.draftsTitle')}>
      <Card>
        <AppText color="onSurfaceVariant">{t('backups.create.draftsHint')}</AppText>
        {listNumbers(device.limits.slotCount).map((slot) => (
          <DropdownField
            key={slot}
            label={t('common.slotName', { slot })}
            value={findDraft(slot)?.id ?? NO_DRAFT_ID}
            options={options}
            onChange={(draftId) => chooseDraft(slot, draftId)}
          />
        ))}
      </Card>
    </Section>
  );
}
