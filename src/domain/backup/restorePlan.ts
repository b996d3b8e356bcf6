import type { Device } from '../device';
import { hasCapability, listNumbers } from '../firmware';
import { findProfile } from '../profiles/profile';
import type { BackupContent, DeviceSnapshot } from './backup';
import { findRestoreBlocker, type RestoreBlocker } from './restoreBlocker';
import { isRemoval, type RestoreChange } from './restoreChange';

export interface RestorePart {
  /** The same for the same part when the plan is built again after a reconnect. */
  id: string;
  change: RestoreChange;
  blocker: RestoreBlocker | null;
  isSelected: boolean;
}

/** Maps part ids to changes, in the order of writing. */
function listWrites(backup: BackupContent, device: Device, snapshot: DeviceSnapshot) {
  const changes = new Map<string, RestoreChange>();
  // The time zone and the time come first, so that no restored event fires at a wrong hour.
  if (backup.timeZone) {
    changes.set('timeZone', {
      kind: 'timeZone',
      settings: backup.timeZone,
      current: snapshot.timeZone,
    });
  }
  if (hasCapability(device, 'timeSet')) changes.set('time', { kind: 'time' });
  if (backup.clock) {
    changes.set('clock', { kind: 'clock', settings: backup.clock, current: snapshot.clock });
  }

  for (const profile of backup.profiles) {
    const current = findProfile(snapshot.profiles, profile.index);
    changes.set(`profile:${profile.index}`, { kind: 'profile', profile, current });
  }
  for (const { slot, events } of backup.calendars) {
    const current = snapshot.eventsBySlot.get(slot) ?? null;
    if (events.length > 0) {
      changes.set(`calendar:${slot}`, { kind: 'calendar', slot, events, current });
    }
  }
  for (const { output, label } of backup.outputLabels) {
    const current = device.outputLabels.find((entry) => entry.output === output)?.label ?? null;
    changes.set(`outputLabel:${output}`, { kind: 'outputLabel', output, label, current });
  }
  return changes;
}

/** Maps part ids to the removal of each profile and calendar that the device holds or may hold. */
function listRemovals(device: Device, snapshot: DeviceSnapshot) {
  const changes = new Map<string, RestoreChange>();
  for (const current of snapshot.profiles) {
    changes.set(`profile:${current.index}`, { kind: 'profileRemoval', current });
  }
  for (const slot of hasCapability(device, 'calendar')
    ? listNumbers(device.limits.slotCount)
    : []) {
    const current = snapshot.eventsBySlot.get(slot) ?? null;
    if (current?.length !== 0) {
      changes.set(`calendar:${slot}`, { kind: 'calendarRemoval', slot, current });
    }
  }
  return changes;
}

/** Lists the parts of a restore with their default selection. */
export function createRestorePlan(
  backup: BackupContent,
  device: Device,
  snapshot: DeviceSnapshot,
): RestorePart[] {
  const writes = listWrites(backup, device, snapshot);
  const removals = [...listRemovals(device, snapshot)].filter(([id]) => !writes.has(id));

  return [...writes, ...removals].map(([id, change]) => {
    const blocker = findRestoreBlocker(change, device);
    // The mechanism and the shift describe the dial to which one unit is wired.
    const isOtherDial =
      change.kind === 'clock' && backup.source.serialNumber !== device.serialNumber;
    return { id, change, blocker, isSelected: !blocker && !isOtherDial && !isRemoval(change) };
  });
}
