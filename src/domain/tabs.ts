import type { Capability } from './firmware';

export const WORKSPACE_TABS = ['wifi', 'profiles', 'calendar', 'remote', 'config'] as const;
export type WorkspaceTab = (typeof WORKSPACE_TABS)[number];

/** A tab is available if the firmware has any of its capabilities. */
const TAB_CAPABILITIES: Record<WorkspaceTab, Capability[]> = {
  wifi: ['wifi'],
  profiles: ['profiles'],
  calendar: ['calendar'],
  remote: ['outputs', 'audio'],
  config: ['clock', 'timeZone', 'status'],
};

export function getAvailableTabs(capabilities: string[]): WorkspaceTab[] {
  return WORKSPACE_TABS.filter((tab) =>
    TAB_CAPABILITIES[tab].some((capability) => capabilities.includes(capability)),
  );
}

export function getInitialTab(
  capabilities: string[],
  lastTab: WorkspaceTab | null,
): WorkspaceTab | undefined {
  const availableTabs = getAvailableTabs(capabilities);
  return availableTabs.find((tab) => tab === lastTab) ?? availableTabs[0];
}
