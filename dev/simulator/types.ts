export type Field = string | number;

/** One simulated unit. Tests read and change these fields directly. */
export interface SimulatedDevice {
  name: string;
  model: string;
  firmware: string;
  serialNumber: string;
  ssid: string;
  password: string;
  signalDbm: number;
  /** Accepts connections and never answers, like a host that is not a supported device. */
  isSilent: boolean;
  capabilities: string[];
  /** Only the limits that the firmware reports. */
  limits: Record<string, number>;
  actions: { name: string; isInstant: boolean }[];
  outputs: string[];
  mechanisms: string[];
  /** The fields of each `<profile>` record, by index. */
  profiles: Map<number, Field[]>;
  /** The `<event>` records of each slot. */
  slots: Map<number, Field[][]>;
  stagingBuffer: { slot: number; eventCount: number; events: Map<number, Field[]> } | null;
  activeOutputs: Set<string>;
  playingTrack: number | null;
  volume: number;
  clock: Field[];
  timeZone: Field[];
  /** The device's clock minus the host's. Null while the device has no time. */
  timeOffsetMs: number | null;
  poweredOnAtMs: number;
  counters: Record<string, number>;
  lastSequence: number;
}

/** What a phone's radio would see of a simulator, and the password that it would accept. */
export interface SimulatedNetwork {
  name: string;
  ssid: string;
  password: string;
  signalDbm: number;
  port: number;
}
