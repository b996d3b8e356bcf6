import PQueue from 'p-queue';
import type { CommandLogResult } from '../../domain/commandLog';
import {
  DeviceError,
  type DeviceErrorKind,
  isOutcomeUnknown,
  requireDeviceError,
} from './DeviceError';

// A heartbeat precedes ordinary requests so that none of them is sent over a lost link.
const HEARTBEAT_PRIORITY = 1;
const URGENT_PRIORITY = 2;

/** Sends `lines` in one request to an identified device and returns the `+NAME:` lines. */
export type DeviceTransport = (lines: string[], signal: AbortSignal) => Promise<string[]>;

export interface DeviceClientCallbacks {
  /** Resolves false only if the phone is known to have left the device's network. */
  isOnDeviceNetwork: () => Promise<boolean>;
  onLinkLost: () => void;
  onLogEntry: (command: string, result: CommandLogResult) => void;
}

export interface CommandOptions {
  /** Replaces the line in the command log. Null logs nothing. */
  logText?: string | null;
  /** Moves the command to the front of the queue. */
  isUrgent?: boolean;
  /** Cancels the command while it is queued. It has no effect once the request is in flight. */
  signal?: AbortSignal;
  /** Closes the client, without `onLinkLost`, if the device may have executed the command. */
  endsConnection?: boolean;
}

/** The request queue of one connection. A closed client fails every request as `notSent`. */
export class DeviceClient {
  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly closeController = new AbortController();

  constructor(
    private readonly transport: DeviceTransport,
    private readonly callbacks: DeviceClientCallbacks,
  ) {}

  get closeSignal(): AbortSignal {
    return this.closeController.signal;
  }

  get isIdle(): boolean {
    return this.queue.size === 0 && this.queue.pending === 0;
  }

  addIdleListener(listener: () => void): void {
    this.queue.on('idle', listener);
  }

  close(): void {
    this.closeController.abort();
  }

  /** Sends a line that only reads. It is retried once after a timeout or a network error. */
  sendQuery<Result>(
    line: string,
    parseLines: (responseLines: string[]) => Result,
    { logText = line }: Pick<CommandOptions, 'logText'> = {},
  ): Promise<Result> {
    return this.logResult(logText, this.queue.add(() => this.runQuery(line)).then(parseLines));
  }

  /** Sends lines that change the device, in one request. They are never retried. */
  sendCommand(lines: string[], options: CommandOptions = {}): Promise<void> {
    const { logText = lines.join(' '), isUrgent = false } = options;
    const priority = isUrgent ? URGENT_PRIORITY : 0;
    return this.logResult(
      logText,
      this.queue.add(() => this.runCommand(lines, options), { priority }),
    );
  }

  /** Checks the link, and reports a failure through `onLinkLost`. */
  sendHeartbeat(): Promise<unknown> {
    return this.queue.add(() => this.runQuery('AT').catch(() => this.reportLinkLost()), {
      priority: HEARTBEAT_PRIORITY,
    });
  }

  /** Writes one log entry for `operation`, unless it never left the phone. */
  async logResult<Result>(logText: string | null, operation: Promise<Result>): Promise<Result> {
    if (logText === null) return operation;
    try {
      const result = await operation;
      this.callbacks.onLogEntry(logText, 'ok');
      return result;
    } catch (error) {
      const { kind, acknowledgedLineCount } = requireDeviceError(error);
      if (kind !== 'notSent' || acknowledgedLineCount > 0) {
        this.callbacks.onLogEntry(logText, kind === 'timeout' ? 'timeout' : 'error');
      }
      throw error;
    }
  }

  private async runQuery(line: string, isRetry = false): Promise<string[]> {
    try {
      return await this.transport([line], this.closeSignal);
    } catch (error) {
      const { kind } = requireDeviceError(error);
      if (isUnanswered(kind) && !isRetry) return this.runQuery(line, true);
      if (isUnanswered(kind) || kind === 'conflict') this.reportLinkLost();
      throw error;
    }
  }

  private async runCommand(
    lines: string[],
    { signal, endsConnection }: CommandOptions,
  ): Promise<void> {
    if (!(await this.callbacks.isOnDeviceNetwork())) this.reportLinkLost();
    if (signal?.aborted) throw new DeviceError('notSent', 'The command was cancelled');
    try {
      await this.transport(lines, this.closeSignal);
      if (endsConnection) this.close();
    } catch (error) {
      const { kind } = requireDeviceError(error);
      if (endsConnection && isOutcomeUnknown(kind)) this.close();
      if (kind === 'network' || kind === 'conflict') this.reportLinkLost();
      // The heartbeat's higher sequence number also makes the device refuse a late arrival.
      if (kind === 'timeout') void this.sendHeartbeat();
      throw error;
    }
  }

  private reportLinkLost(): void {
    if (this.closeSignal.aborted) return;
    this.close();
    this.callbacks.onLinkLost();
  }
}

function isUnanswered(kind: DeviceErrorKind): boolean {
  return kind === 'timeout' || kind === 'network';
}
