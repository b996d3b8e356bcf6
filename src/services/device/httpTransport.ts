import type { AxiosInstance, AxiosResponse } from 'axios';
import { countUtf8Bytes } from '../../domain/text';
import { parseResponse } from './atResponse';
import { DeviceError } from './DeviceError';

export const LINE_TERMINATOR = '\r\n';

const MAX_RESPONSE_BYTES = 256 * 1024;
// JavaScript timers stop while an Android activity is paused; the native timeout does not.
const NATIVE_TIMEOUT_MARGIN_MS = 500;

interface AtRequest {
  url: string;
  lines: string[];
  timeoutMs: number;
  signal: AbortSignal;
}

// A phone's XMLHttpRequest ignores maxRedirects, so only the final URL reveals a redirect.
function isRedirected({ request, config }: AxiosResponse): boolean {
  const finalUrl: string | undefined = request?.responseURL;
  if (!finalUrl || !config.url) return false;
  const actual = new URL(finalUrl);
  const expected = new URL(config.url);
  return actual.host !== expected.host || actual.pathname !== expected.pathname;
}

function extractBody(response: AxiosResponse<string>): string {
  if (isRedirected(response)) {
    throw new DeviceError('invalidResponse', 'The request was redirected');
  }
  if (response.status === 409) {
    throw new DeviceError('conflict', 'The host refused the serial or sequence number');
  }
  if (response.status !== 200) {
    throw new DeviceError('invalidResponse', `Expected HTTP 200, received ${response.status}`);
  }
  if (countUtf8Bytes(response.data) > MAX_RESPONSE_BYTES) {
    throw new DeviceError('invalidResponse', `The body exceeds ${MAX_RESPONSE_BYTES} bytes`);
  }
  return response.data;
}

async function postLines(httpClient: AxiosInstance, { url, lines, timeoutMs, signal }: AtRequest) {
  // Android reports a native timeout as a network error, so the deadline is tracked here.
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    return await httpClient.post<string>(url, lines.join(LINE_TERMINATOR) + LINE_TERMINATOR, {
      headers: { 'Content-Type': 'text/plain; charset=utf-8', 'Cache-Control': 'no-store' },
      responseType: 'text',
      withCredentials: false,
      maxRedirects: 0,
      validateStatus: null,
      timeout: timeoutMs + NATIVE_TIMEOUT_MARGIN_MS,
      signal: abortController.signal,
    });
  } catch {
    const didTimeOut = abortController.signal.aborted && !signal.aborted;
    throw didTimeOut
      ? new DeviceError('timeout', `No response within ${timeoutMs} ms`)
      : new DeviceError('network', 'The connection ended without a complete response');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

/** Performs one HTTP exchange and returns its `+NAME:` lines. Throws only DeviceError. */
export async function sendAtRequest(
  httpClient: AxiosInstance,
  request: AtRequest,
): Promise<string[]> {
  if (request.signal.aborted) throw new DeviceError('notSent', 'The connection is closed');
  const response = await postLines(httpClient, request);
  return parseResponse(extractBody(response), request.lines.length);
}
