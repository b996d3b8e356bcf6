import axios from 'axios';
import { DEVICE_FACTORIES_BY_PORT } from '../simulator/devices';
import type { SimulatedNetwork } from '../simulator/types';

async function readNetwork(port: number): Promise<SimulatedNetwork | null> {
  const response = await axios.get<SimulatedNetwork | null>(`http://127.0.0.1:${port}/network`);
  return response.data;
}

/** A simulator that is stopped or has no power is out of range. */
export async function listSimulatedNetworks(): Promise<SimulatedNetwork[]> {
  const portList = new URLSearchParams(location.search).get('ports');
  const ports = portList?.split(',').map(Number) ?? [...DEVICE_FACTORIES_BY_PORT.keys()];
  const networks = await Promise.all(ports.map((port) => readNetwork(port).catch(() => null)));
  return networks.filter((network) => network !== null);
}
