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

/** Edits `outputAction` in the enclosing FormProvider. Render it inside a Card. */
export function OutputActionFields({ device }: { device: Device | undefined }) {
  const { t } = useTranslation();
  const options = device?.options ?? DEFAULT_OPTIONS;
  const { value, onChange } = useController<{ outputAction: OutputAction }, 'outputAction'>({
    name: 'outputAction',
  }).field;
  return (
    <>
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
      {isInstantAction(options, value.action) ? (
        <FieldMessage hint={t('fields.instantHint')} />
      ) : (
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
      )}
    </>
  );
}
