import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import { isRemoval } from '../../domain/backup/restoreChange';
import { createRestorePlan, type RestorePart } from '../../domain/backup/restorePlan';
import type { Device } from '../../domain/device';
import { SnapshotLoadState } from '../backups/SnapshotLoadState';
import { useSnapshot } from '../backups/useSnapshot';
import { AppButton } from '../common/AppButton';
import { BottomBar } from '../common/BottomBar';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { DeviceScreenHeader } from '../workspace/DeviceScreenHeader';
import { RestorePartRow } from './RestorePartRow';

interface RestoreReviewProps {
  backup: Backup;
  device: Device;
  onConfirm: (parts: RestorePart[]) => void;
}

export function RestoreReview({ backup, device, onConfirm }: RestoreReviewProps) {
  const { t } = useTranslation();
  const { query, snapshot } = useSnapshot(device);
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});

  const parts = (snapshot ? createRestorePlan(backup, device, snapshot) : []).map((part) => ({
    ...part,
    isSelected: selectionById[part.id] ?? part.isSelected,
  }));
  const selectedCount = parts.filter(({ isSelected }) => isSelected).length;
  const sections = [
    {
      title: t('restore.review.writes'),
      parts: parts.filter(({ blocker, change }) => !blocker && !isRemoval(change)),
    },
    { title: t('restore.review.removals'), parts: parts.filter(({ change }) => isRemoval(change)) },
    { title: t('restore.review.blocked'), parts: parts.filter(({ blocker }) => blocker) },
  ].filter((section) => section.parts.length > 0);
  const disabledReason = t(snapshot ? 'restore.review.noSelection' : 'backups.readFirst');

  return (
    <Screen
      header={<DeviceScreenHeader device={device} title={t('restore.title')} />}
      footer={
        <BottomBar hint={selectedCount === 0 ? disabledReason : null}>
          <AppButton
            mode="contained"
            label={
              selectedCount === 0
                ? t('restore.title')
                : t('restore.review.confirm', { count: selectedCount })
            }
            isDisabled={selectedCount === 0}
            onPress={() => onConfirm(parts)}
          />
        </BottomBar>
      }
    >
      <ScrollContent query={query}>
        <RowCard>
          <ListRow
            title={backup.name}
            description={t('restore.review.target', {
              name: device.name,
              serialNumber: device.serialNumber,
            })}
            leading={<IconBadge icon="backup-restore" size={48} />}
          />
        </RowCard>
        {backup.calendarOrigin === 'drafts' && backup.calendars.length > 0 && (
          <Notice tone="warning" message={t('restore.review.fromDrafts')} />
        )}
        {!snapshot && <SnapshotLoadState query={query} />}
        {sections.map((section) => (
          <Section key={section.title} title={section.title}>
            <RowCard>
              {section.parts.map((part) => (
                <RestorePartRow
                  key={part.id}
                  part={part}
                  device={device}
                  onChange={(isSelected) =>
                    setSelectionById({ ...selectionById, [part.id]: isSelected })
                  }
                />
              ))}
            </RowCard>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
