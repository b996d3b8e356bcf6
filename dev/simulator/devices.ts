import type { Field, SimulatedDevice } from './types';

// Valid passwords that no simulated device starts with.
export const NEW_PASSWORD = 'changed-2027';
export const SECOND_NEW_PASSWORD = 'changed-again-2027';

const MS_PER_HOUR = 3_600_000;
const FACTORY_PASSWORD = 'bells-2027';
const WARSAW_TIME_ZONE = ['Europe/Warsaw', 60, 1, 60, 3, 5, 7, 120, 10, 5, 7, 180];
const LESSON_TIMES = [
  ['08:00', '08:45'],
  ['08:55', '09:40'],
  ['09:50', '10:35'],
  ['10:45', '11:30'],
  ['11:50', '12:35'],
  ['12:45', '13:30'],
  ['13:40', '14:25'],
  ['14:35', '15:20'],
];

function createTimetable(): Field[][] {
  return LESSON_TIMES.flatMap(([start, end], index) => [
    [2 * index + 1, `Lesson ${index + 1}`, '', '12345', `${start}:00`, 'ring', 'OUT1', 5],
    [2 * index + 2, `Break ${index + 1}`, '', '12345', `${end}:00`, 'ring', 'OUT1', 5],
  ]);
}

export function createFreshController(): SimulatedDevice {
  return {
    name: 'Controller',
    model: 'BC-8',
    firmware: '2.4.1',
    serialNumber: 'BC8-002217',
    ssid: 'CTRL-7C3E',
    password: FACTORY_PASSWORD,
    signalDbm: -56,
    isSilent: false,
    capabilities: [
      'wifi',
      'profiles',
      'calendar',
      'calendarRead',
      'outputs',
      'audio',
      'clock',
      'timeZone',
      'timeSet',
      'status',
      'counterReset',
    ],
    limits: {
      maxProfileCount: 8,
      inputCount: 4,
      slotCount: 4,
      maxEventCount: 100,
      trackCount: 12,
      maxVolume: 30,
      maxRequestBytes: 2048,
    },
    actions: [
      { name: 'ring', isInstant: false },
      { name: 'pulse', isInstant: false },
      { name: 'on', isInstant: true },
      { name: 'off', isInstant: true },
      { name: 'toggle', isInstant: true },
    ],
    outputs: ['OUT1', 'OUT2', 'OUT3', 'OUT4'],
    mechanisms: ['none', 'minutePulse', 'halfMinutePulse', 'secondPulse', 'motor'],
    profiles: new Map(),
    slots: new Map(),
    stagingBuffer: null,
    activeOutputs: new Set(),
    playingTrack: null,
    volume: 18,
    clock: ['none', 0],
    timeZone: ['Etc/UTC', 0, 0],
    timeOffsetMs: null,
    poweredOnAtMs: Date.now(),
    counters: { powerFailure: 0, lineOpen: 0, overcurrent: 0, watchdogReset: 0 },
    lastSequence: 0,
  };
}

export function createSchoolBells(): SimulatedDevice {
  return {
    ...createFreshController(),
    name: 'School bells',
    serialNumber: 'BC8-001942',
    ssid: 'CTRL-4F21',
    signalDbm: -44,
    profiles: new Map([
      [1, [1, 'Manual bell', 1, 'ring', 'OUT1', 5]],
      [2, [2, 'Fire drill', 2, 'ring', 'OUT1', 180]],
      [3, [3, 'Yard lights', 3, 'toggle', 'OUT4', 0]],
    ]),
    slots: new Map([[1, createTimetable()]]),
    clock: ['minutePulse', 0],
    timeZone: WARSAW_TIME_ZONE,
    timeOffsetMs: 0,
    poweredOnAtMs: Date.now() - 990 * MS_PER_HOUR,
    counters: { powerFailure: 3, lineOpen: 0, overcurrent: 0, watchdogReset: 0 },
  };
}

export function createGateController(): SimulatedDevice {
  return {
    ...createFreshController(),
    name: 'Gate controller',
    model: 'RC-2',
    firmware: '1.2.0',
    serialNumber: 'RC2-000731',
    ssid: 'CTRL-88A0',
    password: 'gate-2027',
    signalDbm: -63,
    capabilities: ['wifi', 'profiles', 'calendar', 'outputs', 'status', 'timeSet'],
    limits: {},
    outputs: ['OUT1', 'OUT2'],
    mechanisms: [],
    profiles: new Map([[1, [1, 'Dzwonek ż', 1, 'ring', 'OUT2', 5]]]),
    timeOffsetMs: 0,
    poweredOnAtMs: Date.now() - 5 * MS_PER_HOUR,
    counters: { powerFailure: 1, overcurrent: 0 },
  };
}

export function createTowerClock(): SimulatedDevice {
  return {
    ...createFreshController(),
    name: 'Tower clock',
    model: 'GC-1',
    firmware: '3.0.2',
    serialNumber: 'GC1-000418',
    ssid: 'GPS-09B7',
    password: 'tower-2027',
    signalDbm: -78,
    capabilities: ['wifi', 'clock', 'timeZone', 'status', 'counterReset'],
    limits: {},
    actions: [],
    outputs: [],
    clock: ['minutePulse', 0],
    timeZone: ['Europe/Warsaw', 60, 0],
    timeOffsetMs: 0,
    poweredOnAtMs: Date.now() - 2900 * MS_PER_HOUR,
    counters: { powerFailure: 2, gpsSignalLost: 14, lineOpen: 0 },
  };
}

export function createSilentHost(): SimulatedDevice {
  return {
    ...createFreshController(),
    name: 'Host that never answers',
    ssid: 'CTRL-0000',
    password: '',
    signalDbm: -83,
    isSilent: true,
  };
}

export const DEVICE_FACTORIES_BY_PORT = new Map([
  [8401, createSchoolBells],
  [8402, createGateController],
  [8403, createTowerClock],
  [8404, createFreshController],
  [8405, createSilentHost],
]);
