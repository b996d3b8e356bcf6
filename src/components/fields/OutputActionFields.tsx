import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { hasValidDuration, isInstantAction, type OutputAction } from '../../domain/outputAction';
import { Card } from '../common/Card';
import { FieldMessage } from '../common/FieldMessage';
import { Section } from '../common/Section';
import { TimeWheels } from '../common/TimeWheels';
import { ActionField } from './ActionField';
import { FieldRow } from './FieldRow';
import { OutputField } from './OutputField';

interface OutputActionFieldsProps {
  device: Device | undefined;
}

// These fields edit `outputAction` in the enclosing FormProvider.

function useOutputActionField() {
  return useController<{ outputAction: OutputAction }, 'outputAction'>({
    name: 'outputAction',
  }).field;
}

export function ActionAndOutputFields({ device }: OutputActionFieldsProps) {
  const { value, onChange } = useOutputActionField();
  return (
    <FieldRow>
      <ActionField
        device={device}
        value={value.action}
        onChange={(action) => onChange({ ...value, action })}
      />
      <OutputField
        device={device}
        value={value.output}
        onChange={(output) => onChange({ ...value, output })}
      />
    </FieldRow>
  );
}

function DurationField({ device }: OutputActionFieldsProps) {
  const { t } = useTranslation();
  const { value, onChange } = useOutputActionField();
  const options = device?.options ?? DEFAULT_OPTIONS;
  if (isInstantAction(options, value.action)) {
    return <FieldMessage hint={t('fields.instantHint')} />;
  }
  return (
    <View>
      <TimeWheels
        label={t('fields.duration')}
        valueSec={value.durationSec}
        onChange={(durationSec) => onChange({ ...value, durationSec })}
      />
      <FieldMessage
        error={hasValidDuration(value, options) ? null : t('fields.invalid.durationSec')}
      />
    </View>
  );
}

export function DurationSection({ device }: OutputActionFieldsProps) {
  const { t } = useTranslation();
  return (
    <Section icon="timer-outline" title={t('fields.duration')}>
      <Card>
        <DurationField device={device} />
      </Card>
    </Section>
  );
}
