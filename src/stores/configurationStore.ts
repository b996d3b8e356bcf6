import { createStore } from 'zustand/vanilla';
import type { ClockSettings, TimeZoneSettings } from '../domain/configuration/settings';
import {
  type SettingState,
  UNREAD_SETTING,
  updateSettingState,
} from '../domain/configuration/settingState';

/** Each part is read and saved by its own request. */
export interface ConfigurationValues {
  clock: ClockSettings;
  timeZone: TimeZoneSettings;
}
export type ConfigurationPart = keyof ConfigurationValues;

type Configuration = { [Part in ConfigurationPart]: SettingState<ConfigurationValues[Part]> };

const UNREAD_CONFIGURATION: Configuration = { clock: UNREAD_SETTING, timeZone: UNREAD_SETTING };

interface ConfigurationState {
  configurationsByDeviceId: Record<string, Configuration>;
  getConfiguration: (deviceId: string) => Configuration;
  updatePart: <Part extends ConfigurationPart>(
    deviceId: string,
    part: Part,
    changes: Partial<SettingState<ConfigurationValues[Part]>>,
  ) => void;
  discardEdits: (deviceId: string) => void;
}

/** Holds each device's settings and unsaved edits in memory, where they outlast a connection. */
export function createConfigurationStore() {
  return createStore<ConfigurationState>((set, get) => ({
    configurationsByDeviceId: {},
    getConfiguration: (deviceId) =>
      get().configurationsByDeviceId[deviceId] ?? UNREAD_CONFIGURATION,
    updatePart(deviceId, part, changes) {
      const current = get().getConfiguration(deviceId);
      const updated = { ...current, [part]: updateSettingState(current[part], changes) };
      set({ configurationsByDeviceId: { ...get().configurationsByDeviceId, [deviceId]: updated } });
    },
    discardEdits(deviceId) {
      get().updatePart(deviceId, 'clock', { edit: null });
      get().updatePart(deviceId, 'timeZone', { edit: null });
    },
  }));
}
