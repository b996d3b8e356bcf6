import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { TimeSheet } from '../common/TimeSheet';
import { OutputCard } from './OutputCard';
import { OutputLabelDialog } from './OutputLabelDialog';

const DEFAULT_PULSE_DURATION_SEC = 5;

export function OutputSection({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [pulseDurationSec, setPulseDurationSec] = useState(DEFAULT_PULSE_DURATION_SEC);
  const [isDurationSheetOpen, setIsDurationSheetOpen] = useState(false);
  const [editedOutput, setEditedOutput] = useState<string | null>(null);
  const { outputs } = device.options;

  if (outputs.length === 0) {
    return <Notice title={t('remote.noOutputs.title')} message={t('remote.noOutputs.message')} />;
  }

  return (
    <Section
      icon="electric-switch"
      title={t('remote.outputs')}
      action={{
        icon: 'timer-outline',
        label: t('remote.pulseSummary', { duration: formatDuration(pulseDurationSec) }),
        onPress: () => setIsDurationSheetOpen(true),
      }}
    >
      {outputs.map((output) => (
        <OutputCard
          key={output}
          device={device}
          output={output}
          pulseDurationSec={pulseDurationSec}
          onEditLabel={() => setEditedOutput(output)}
        />
      ))}
      {isDurationSheetOpen && (
        <TimeSheet
          isDuration
          title={t('remote.pulseDuration')}
          initialValueSec={pulseDurationSec}
          onSubmit={setPulseDurationSec}
          onClose={() => setIsDurationSheetOpen(false)}
        />
      )}
      {editedOutput !== null && (
        <OutputLabelDialog
          device={device}
          output={editedOutput}
          onClose={() => setEditedOutput(null)}
        />
      )}
    </Section>
  );
}
