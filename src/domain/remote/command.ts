import { isEqual } from 'es-toolkit/predicate/isEqual';

export const DOUBLE_TAP_INTERVAL_MS = 500;

export type StopCommand = { kind: 'off'; output: string } | { kind: 'stop' };

export type RemoteCommand =
  | StopCommand
  | { kind: 'on'; output: string }
  | { kind: 'pulse'; output: string; durationSec: number }
  | { kind: 'play'; track: number };

export interface CommandTap {
  command: RemoteCommand;
  tappedAtMs: number;
}

export function isStopCommand(command: RemoteCommand): command is StopCommand {
  return command.kind === 'off' || command.kind === 'stop';
}

/** Identifies what `command` controls: one output, or playback. */
export function getTargetKey(command: RemoteCommand): string {
  return 'output' in command ? `output:${command.output}` : 'playback';
}

export function hasSameTarget(first: RemoteCommand, second: RemoteCommand): boolean {
  return getTargetKey(first) === getTargetKey(second);
}

export function isDoubleTap(previousTap: CommandTap, tap: CommandTap): boolean {
  // Negative if the phone's clock was set back between the taps.
  const elapsedMs = tap.tappedAtMs - previousTap.tappedAtMs;
  return (
    elapsedMs >= 0 &&
    elapsedMs < DOUBLE_TAP_INTERVAL_MS &&
    isEqual(previousTap.command, tap.command)
  );
}
