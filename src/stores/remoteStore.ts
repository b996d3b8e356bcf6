import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore } from 'zustand/vanilla';
import { type CommandTap, hasSameTarget, type StopCommand } from '../domain/remote/command';
import type { DeviceClient } from '../services/device/DeviceClient';

export interface RemoteRequest extends CommandTap {
  client: DeviceClient;
  abortController: AbortController;
}

interface FailedStop {
  deviceId: string;
  command: StopCommand;
}

interface RemoteState {
  /** Queued or in flight. */
  pendingRequests: RemoteRequest[];
  /** The latest request for each target. It outlives its response, to detect a double tap. */
  latestRequests: RemoteRequest[];
  /** Newest first. Tied to a device and not to a client, so that they outlive a connection. */
  failedStops: FailedStop[];
  /** Valid only for the connection of its `client`. Null while the level is unknown. */
  volume: { client: DeviceClient; level: number } | null;
  /** The level that is being written or read back. */
  pendingVolume: { level: number; abortController: AbortController } | null;
  startRequest: (request: RemoteRequest) => void;
  finishRequest: (request: RemoteRequest) => void;
  addFailedStop: (failedStop: FailedStop) => void;
  removeFailedStop: (failedStop: FailedStop) => void;
}

export function createRemoteStore() {
  return createStore<RemoteState>((set, get) => ({
    pendingRequests: [],
    latestRequests: [],
    failedStops: [],
    volume: null,
    pendingVolume: null,

    startRequest: (request) =>
      set(({ pendingRequests, latestRequests }) => ({
        pendingRequests: [...pendingRequests, request],
        latestRequests: [
          ...latestRequests.filter(({ command }) => !hasSameTarget(command, request.command)),
          request,
        ],
      })),

    finishRequest: (request) =>
      set({ pendingRequests: get().pendingRequests.filter((entry) => entry !== request) }),

    addFailedStop(failedStop) {
      if (get().failedStops.some((entry) => isEqual(entry, failedStop))) return;
      set({ failedStops: [failedStop, ...get().failedStops] });
    },

    removeFailedStop: (failedStop) =>
      set({ failedStops: get().failedStops.filter((entry) => !isEqual(entry, failedStop)) }),
  }));
}
