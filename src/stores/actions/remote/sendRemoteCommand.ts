import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  hasSameTarget,
  isDoubleTap,
  isStopCommand,
  type RemoteCommand,
} from '../../../domain/remote/command';
import { formatPlayLine, STOP_LINE } from '../../../services/device/commands/audio';
import { formatOutputLine, formatPulseLine } from '../../../services/device/commands/outputs';
import type { DeviceClient } from '../../../services/device/DeviceClient';
import { type DeviceErrorKind, requireDeviceError } from '../../../services/device/DeviceError';
import type { RemoteRequest } from '../../remoteStore';
import type { Runtime } from '../../runtime';

type RemoteResult =
  | { status: 'sent' }
  /** The call repeats an earlier one, which reports the outcome. Nothing more was sent. */
  | { status: 'duplicate' }
  /** An Off or a Stop removed the command from the queue. */
  | { status: 'cancelled' }
  | { status: 'failed'; errorKind: DeviceErrorKind };

function formatCommandLine(command: RemoteCommand): string {
  switch (command.kind) {
    case 'on':
    case 'off':
      return formatOutputLine(command.output, command.kind === 'on');
    case 'pulse':
      return formatPulseLine(command.output, command.durationSec);
    case 'play':
      return formatPlayLine(command.track);
    case 'stop':
      return STOP_LINE;
  }
}

function isDuplicateRequest({ stores }: Runtime, request: RemoteRequest): boolean {
  const { latestRequests, pendingRequests } = stores.remote.getState();
  const previousRequest = latestRequests.find(
    ({ client, command }) => client === request.client && hasSameTarget(command, request.command),
  );
  if (!previousRequest) return false;
  if (isDoubleTap(previousRequest, request)) return true;
  // Off and Stop can be repeated without waiting for a response that may never arrive.
  if (isStopCommand(request.command)) return false;
  return (
    pendingRequests.includes(previousRequest) && isEqual(previousRequest.command, request.command)
  );
}

function cancelQueuedStarts({ stores }: Runtime, stopCommand: RemoteCommand): void {
  for (const { command, abortController } of stores.remote.getState().pendingRequests) {
    if (!isStopCommand(command) && hasSameTarget(command, stopCommand)) abortController.abort();
  }
}

/** Sends `command` at most once. A failed Off or Stop is recorded until a later one succeeds. */
export async function sendRemoteCommand(
  runtime: Runtime,
  client: DeviceClient,
  deviceId: string,
  command: RemoteCommand,
): Promise<RemoteResult> {
  const remote = runtime.stores.remote.getState();
  const tappedAtMs = runtime.services.getCurrentTime().getTime();
  const request = { client, command, tappedAtMs, abortController: new AbortController() };
  if (isDuplicateRequest(runtime, request)) return { status: 'duplicate' };

  const { signal } = request.abortController;
  const isStop = isStopCommand(command);
  if (isStop) cancelQueuedStarts(runtime, command);
  remote.startRequest(request);
  try {
    await client.sendCommand([formatCommandLine(command)], { isUrgent: isStop, signal });
    if (isStop) remote.removeFailedStop({ deviceId, command });
    return { status: 'sent' };
  } catch (error) {
    const errorKind = requireDeviceError(error).kind;
    if (errorKind === 'notSent' && signal.aborted) return { status: 'cancelled' };
    if (isStop) remote.addFailedStop({ deviceId, command });
    return { status: 'failed', errorKind };
  } finally {
    remote.finishRequest(request);
  }
}
