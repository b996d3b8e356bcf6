import { useTranslation } from 'react-i18next';
import { type Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { useOutputs } from '../../hooks/useOutputs';
import { DropdownField } from '../common/DropdownField';

interface OutputFieldProps {
  device: Device | undefined;
  value: string;
  onChange: (output: string) => void;
}

export function OutputField({ device, value, onChange }: OutputFieldProps) {
  const { t } = useTranslation();
  const { getLabel } = useOutputs(device);
  const { outputs } = device?.options ?? DEFAULT_OPTIONS;
  return (
    <DropdownField
      label={t('fields.output')}
      value={value}
      options={outputs.map((output) => ({
        value: output,
        label: getLabel(output),
      }))}
      error={device && !outputs.includes(value) ? t('fields.invalid.output') : null}
      onChange={onChange}
    />
  );
}
