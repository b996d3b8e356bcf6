export const FAULT_KINDS = [
  /** Executes nothing and never answers. */
  'silence',
  /** Answers ERROR. */
  'error',
  /** Drops every connection and hides its network until the power is restored. */
  'powerCut',
  /** Answers OK without storing anything. */
  'notStored',
  /** Executes the request and never answers. */
  'lostResponse',
  /** Executes the request and resets the connection. */
  'connectionReset',
  /** Executes the request and cuts the last result line short. */
  'truncatedResponse',
  /** Waits `delayMs` before the request reaches the firmware. */
  'latency',
  /** Answers like a router's login page. */
  'htmlPage',
  /** Answers HTTP 302. */
  'redirect',
] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** Limits the fault to a line with this prefix, such as `AT+CALEVENT=12,`. */
  linePrefix?: string;
  /** The number of matching requests that pass before the fault starts. */
  skipCount?: number;
  /** The number of requests that the fault affects. Unlimited if absent. */
  requestCount?: number;
  delayMs?: number;
}

/** A fault that affects the current request, starting at `lineIndex`. */
export interface TriggeredFault extends Fault {
  lineIndex: number;
}

export function createPowerCutAtEvent(eventNumber: number): Fault {
  return { kind: 'powerCut', linePrefix: `AT+CALEVENT=${eventNumber},`, requestCount: 1 };
}

/** Returns a function that must be called once per request, with the lines of that request. */
export function createFaultTrigger(fault: Fault | null) {
  let matchCount = 0;
  return (lines: string[]): TriggeredFault | null => {
    if (!fault) return null;
    const { linePrefix = '', skipCount = 0, requestCount = Infinity } = fault;
    const lineIndex = lines.findIndex((line) => line.startsWith(linePrefix));
    if (lineIndex === -1) return null;
    matchCount += 1;
    const isTriggered = matchCount > skipCount && matchCount <= skipCount + requestCount;
    return isTriggered ? { ...fault, lineIndex } : null;
  };
}
