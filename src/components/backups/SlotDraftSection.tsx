import { orderBy } from 'es-toolkit/array/orderBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listLinkedDrafts } from '../../domain/calendar/draft';
import type { Device } from '../../domain/device';
import { listNumbers } from '../../domain/firmware';
import { useDrafts } from '../../hooks/useDrafts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DropdownField } from '../common/DropdownField';
import { Section } from '../common/Section';
import { StorageLoadState } from '../common/StorageLoadState';

const NO_DRAFT_ID = '';

/** Holds the draft chosen for each slot, which starts as the newest draft linked to that slot. */
export function useSlotDrafts(device: Device) {
  const { drafts, storageLoad } = useDrafts();
  const [chosenIdsBySlot, setChosenIdsBySlot] = useState<Record<number, string>>({});
  const sortedDrafts = drafts && orderBy(drafts, ['updatedAt'], ['desc']);

  function findDraft(slot: number) {
    const chosenId = chosenIdsBySlot[slot];
    if (chosenId === undefined) return listLinkedDrafts(drafts ?? [], device.id, slot)[0];
    return drafts?.find(({ id }) => id === chosenId);
  }

  return {
    drafts: sortedDrafts,
    storageLoad,
    findDraft,
    chooseDraft: (slot: number, draftId: string) =>
      setChosenIdsBySlot({ ...chosenIdsBySlot, [slot]: draftId }),
    eventsBySlot: new Map(
      listNumbers(device.limits.slotCount).map((slot) => [slot, findDraft(slot)?.events ?? []]),
    ),
  };
}

interface SlotDraftSectionProps {
  device: Device;
  slotDrafts: ReturnType<typeof useSlotDrafts>;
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
