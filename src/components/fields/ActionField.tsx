import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { DEFAULT_OPTIONS } from '../../domain/firmware';
import { isSupportedAction } from '../../domain/outputAction';
import { useFormatters } from '../../hooks/useFormatters';
import { DropdownField } from '../common/DropdownField';

interface ActionFieldProps {
  device: Device | undefined;
  value: string;
  onChange: (action: string) => void;
}

export function ActionField({ device, value, onChange }: ActionFieldProps) {
  const { t } = useTranslation();
  const { formatAction } = useFormatters();
  const options = device?.options ?? DEFAULT_OPTIONS;
  return (
    <DropdownField
      label={t('fields.action')}
      value={value}
      valueText={formatAction(value)}
      options={options.actions.map(({ name }) => ({ value: name, label: formatAction(name) }))}
      error={device && !isSupportedAction(options, value) ? t('fields.invalid.action') : null}
      onChange={onChange}
    />
  );
}
