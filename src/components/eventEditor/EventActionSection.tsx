import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import type { OutputAction } from '../../domain/outputAction';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { ActionAndOutputFields } from '../fields/OutputActionFields';
import { ProfilePickerSheet } from '../profiles/ProfilePickerSheet';
import type { EventFormValues } from './eventFormValues';

export function EventActionSection({ device }: { device: Device | undefined }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<EventFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasProfiles = device !== undefined && hasCapability(device, 'profiles');
  const pickerAction = { label: t('profiles.picker.title'), onPress: () => setIsPickerOpen(true) };

  function applyProfile({ action, output, durationSec }: OutputAction) {
    setValue('outputAction', { action, output, durationSec }, { shouldDirty: true });
    setIsPickerOpen(false);
  }

  return (
    <Section
      icon="swap-horizontal"
      title={t('fields.whatItDoes')}
      action={hasProfiles ? pickerAction : null}
    >
      <Card>
        <ActionAndOutputFields device={device} />
      </Card>
      {hasProfiles && isPickerOpen && (
        <ProfilePickerSheet
          device={device}
          onSelect={applyProfile}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
