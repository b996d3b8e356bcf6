import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { createFaultTrigger, type Fault, type TriggeredFault } from './faults';
import { acceptRequest, executeLine, isValidBody, restartDevice, splitBody } from './firmware';
import type { SimulatedDevice, SimulatedNetwork } from './types';

const LOGIN_PAGE = '<!doctype html><title>Router</title><h1>Sign in</h1>';
// The browser preview is served from another origin.
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Headers', '*'],
]);

export interface RecordedRequest {
  url: string;
  headers: IncomingMessage['headers'];
  lines: string[];
}

/** Serves one simulated device over HTTP. Emits `request` on arrival and `fault` after its effect. */
export class Simulator extends EventEmitter<{ request: [RecordedRequest]; fault: [Fault] }> {
  port = 0;
  isPowered = true;
  /** The time model of the benchmark. */
  processingTime = { perRequestMs: 0, perLineMs: 0 };
  readonly requests: RecordedRequest[] = [];
  /** Every line that the firmware answered with OK. */
  readonly executedLines: string[] = [];

  private triggerFault = createFaultTrigger(null);
  private readonly server = createServer((request, response) => {
    // Reading the body rejects if the client aborts the request.
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  constructor(public device: SimulatedDevice) {
    super();
  }

  /** Null while the device has no power. */
  get network(): SimulatedNetwork | null {
    const { name, ssid, password, signalDbm } = this.device;
    return this.isPowered ? { name, ssid, password, signalDbm, port: this.port } : null;
  }

  async start(port = 0, host = '127.0.0.1'): Promise<this> {
    await once(this.server.listen(port, host), 'listening');
    const address = this.server.address();
    if (address && typeof address === 'object') this.port = address.port;
    return this;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  setFault(fault: Fault | null): void {
    this.triggerFault = createFaultTrigger(fault);
  }

  cutPower(): void {
    this.isPowered = false;
    this.server.closeAllConnections();
  }

  restorePower(): void {
    restartDevice(this.device);
    this.isPowered = true;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url ?? '/', 'http://localhost');
    response.setHeaders(CORS_HEADERS);
    // A browser would silently re-send a request that fails on a reused connection.
    response.setHeader('Connection', 'close');

    if (request.method === 'OPTIONS') return response.end();
    // Not part of the protocol: the fake Wi-Fi service reads it in place of a radio.
    if (url.pathname === '/network') return response.end(JSON.stringify(this.network));
    if (url.pathname === '/login') return response.end(LOGIN_PAGE);
    if (!this.isPowered) return response.destroy();
    if (request.method !== 'POST' || url.pathname !== '/at') return response.writeHead(404).end();

    const body = await text(request);
    const record = { url: request.url ?? '', headers: request.headers, lines: splitBody(body) };
    this.requests.push(record);
    this.emit('request', record);

    const fault = this.triggerFault(record.lines);
    const { perRequestMs, perLineMs } = this.processingTime;
    const delayMs = perRequestMs + perLineMs * record.lines.length + (fault?.delayMs ?? 0);
    if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
    this.sendAtResponse(response, url, body, fault);
    if (fault) this.emit('fault', fault);
  }

  private sendAtResponse(
    response: ServerResponse,
    url: URL,
    body: string,
    fault: TriggeredFault | null,
  ) {
    if (this.device.isSilent || fault?.kind === 'silence') return;
    if (fault?.kind === 'htmlPage') return response.end(LOGIN_PAGE);
    if (fault?.kind === 'redirect') return response.writeHead(302, { Location: '/login' }).end();
    if (!acceptRequest(this.device, url.searchParams, body)) return response.writeHead(409).end();

    const responseBody = this.executeBody(body, fault).join('\r\n') + '\r\n';
    if (fault?.kind === 'lostResponse') return;
    if (fault?.kind === 'powerCut') return this.cutPower();
    if (fault?.kind === 'connectionReset') return response.destroy();
    response.setHeader('Content-Type', 'text/plain; charset=utf-8');
    response.end(fault?.kind === 'truncatedResponse' ? responseBody.slice(0, -3) : responseBody);
  }

  private executeBody(body: string, fault: TriggeredFault | null): string[] {
    if (!isValidBody(this.device, body)) return ['ERROR'];
    const responseLines: string[] = [];
    for (const [lineIndex, line] of splitBody(body).entries()) {
      const faultKind = fault?.lineIndex === lineIndex ? fault.kind : null;
      if (faultKind === 'error' || faultKind === 'powerCut') return [...responseLines, 'ERROR'];
      responseLines.push(...executeLine(this.device, line, faultKind !== 'notStored'));
      if (responseLines.at(-1) === 'ERROR') break;
      this.executedLines.push(line);
    }
    return responseLines;
  }
}
