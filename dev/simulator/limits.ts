import type { SimulatedDevice } from './types';

const DEFAULT_LIMITS = {
  maxProfileCount: 8,
  inputCount: 4,
  slotCount: 1,
  maxEventCount: 100,
  trackCount: 1,
  maxVolume: 30,
};

export function getLimit(device: SimulatedDevice, name: keyof typeof DEFAULT_LIMITS): number {
  return device.limits[name] ?? DEFAULT_LIMITS[name];
}
