import { createStore } from 'zustand/vanilla';
import {
  type ConnectionEvent,
  type ConnectionState,
  getNextConnectionState,
} from '../domain/connectionState';
import type { DeviceClient } from '../services/device/DeviceClient';
import type { PasswordEntry } from '../services/storage/passwordStorage';
import type { WifiBlocker } from '../services/wifi/types';

export interface ConnectionTarget {
  /** The saved device that is expected to answer, if any. */
  deviceId: string | null;
  /** Empty if the user chooses the network in the system settings. */
  ssid: string;
  host: string;
  /** A reconnect fails if another serial number answers. */
  isReconnect: boolean;
}

export type JoinMethod =
  | { kind: 'savedPassword' }
  | ({ kind: 'enteredPassword' } & PasswordEntry)
  /** The user has joined the network in the system settings. */
  | { kind: 'systemSettings' };

export type ConnectionPrompt = 'password' | 'systemSettings';

/** Refines a failure reason for the message on screen. */
export type FailureDetail = WifiBlocker | 'localNetwork' | 'otherDevice';

interface ConnectionStoreState {
  state: ConnectionState;
  failureDetail: FailureDetail | null;
  target: ConnectionTarget | null;
  method: JoinMethod | null;
  /** What the user must supply before the join can start. */
  prompt: ConnectionPrompt | null;
  /** The device that `state` describes: the target's, until identification names another. */
  deviceId: string | null;
  /** Non-null exactly while `state` is connected. */
  client: DeviceClient | null;
  /** The password that the access point accepted from the app for this connection. */
  verifiedPassword: string | null;
  /** Aborted when the connection or the attempt ends, which discards its late results. */
  abortController: AbortController | null;
  /** The password that last worked on a new device. Never stored. */
  factoryPassword: string | null;
  dispatchEvent: (event: ConnectionEvent, changes?: Partial<ConnectionStoreState>) => void;
}

/** Reset when a connection ends. `target` and `factoryPassword` outlive it. */
export const IDLE_CONNECTION_FIELDS = {
  failureDetail: null,
  method: null,
  prompt: null,
  deviceId: null,
  client: null,
  verifiedPassword: null,
  abortController: null,
} satisfies Partial<ConnectionStoreState>;

export function createConnectionStore() {
  return createStore<ConnectionStoreState>((set, get) => ({
    state: { status: 'idle' },
    ...IDLE_CONNECTION_FIELDS,
    target: null,
    factoryPassword: null,
    dispatchEvent: (event, changes) =>
      set({ ...changes, state: getNextConnectionState(get().state, event) }),
  }));
}
