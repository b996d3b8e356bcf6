import { useStore } from 'zustand';
import type { ClockSettings, TimeZoneSettings } from '../../domain/configuration/settings';
import { getSettingValue } from '../../domain/configuration/settingState';
import { useRuntime } from '../../hooks/useRuntime';

/** `clock` and `timeZone` include the unsaved edits, and are null until they have been read. */
export function useConfiguration(deviceId: string) {
  const store = useRuntime().stores.configuration;
  const { clock, timeZone } = useStore(store, (state) => state.getConfiguration(deviceId));
  const { updatePart } = store.getState();
  return {
    clock: getSettingValue(clock),
    storedClock: clock.stored,
    timeZone: getSettingValue(timeZone),
    hasEdits: clock.edit !== null || timeZone.edit !== null,
    editClock: (edit: ClockSettings) => updatePart(deviceId, 'clock', { edit }),
    editTimeZone: (edit: TimeZoneSettings) => updatePart(deviceId, 'timeZone', { edit }),
  };
}
