import axios, { type AxiosInstance } from 'axios';
import type { FakeWifiService } from './fakeWifiService';

/** Sends every request, whatever its host, to the simulator whose network the fake has joined. */
export function createLoopbackHttpClient(wifiService: FakeWifiService): AxiosInstance {
  const httpClient = axios.create({ proxy: false });
  httpClient.interceptors.request.use((config) => {
    if (!wifiService.currentNetwork) throw new Error('No simulated network is joined');
    const { pathname, search } = new URL(config.url ?? '');
    const { port } = wifiService.currentNetwork;
    return { ...config, url: `http://127.0.0.1:${port}${pathname}${search}` };
  });
  return httpClient;
}
