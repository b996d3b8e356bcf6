import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { hasValidDuration, isInstantAction, type OutputAction } from '../../domain/outputAction';
import { FieldMessage } from '../common/FieldMessage';
import { TimeWheels } from '../common/TimeWheels';
import { ActionField } from './ActionField';
import { FieldRow } from './FieldRow';
import { OutputField } from './OutputField';

interface OutputActionFieldsProps {
  device: Device | undefined;
}

// These fields edit `outputAction` in the enclosing FormProvider. Render them inside a Card.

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

export function DurationField({ device }: OutputActionFieldsProps) {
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

export function OutputActionFields({ device }: OutputActionFieldsProps) {
  return (
    <>
      <ActionAndOutputFields device={device} />
      <DurationField device={device} />
    </>
  );
}
