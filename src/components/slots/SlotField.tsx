import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { listNumbers } from '../../domain/firmware';
import { DropdownField } from '../common/DropdownField';
import type { DeviceSlots } from './useSlots';

export interface SlotFieldProps {
  device: Device;
  slot: number;
  slots: DeviceSlots;
  onSlotChange: (slot: number) => void;
}

export function SlotField({ device, slot, slots, onSlotChange }: SlotFieldProps) {
  const { t } = useTranslation();

  function getOptionLabel(optionSlot: number) {
    const name = t('common.slotName', { slot: optionSlot });
    const count = slots.eventsBySlot.get(optionSlot)?.length;
    if (count === undefined) return name;
    return `${name} · ${count === 0 ? t('slots.emptyOption') : t('common.eventCount', { count })}`;
  }

  return (
    <DropdownField
      label={t('slots.label')}
      value={slot}
      valueText={t('common.slotName', { slot })}
      options={listNumbers(device.limits.slotCount).map((value) => ({
        value,
        label: getOptionLabel(value),
      }))}
      onChange={onSlotChange}
    />
  );
}
