import type { SecureStorage } from './types';

// Some iOS releases refuse a value above 2 KB, which is about 55 UUIDs.
const IDS_PER_PAGE = 50;

// Secure storage cannot list its keys, and on iOS it outlives the app's other data. This index of
// device ids is the only way to find what an earlier install left.

function getPageKey(pageIndex: number): string {
  return `ap-index.${pageIndex}`;
}

export async function readIndex(storage: SecureStorage): Promise<string[]> {
  const deviceIds: string[] = [];
  for (let pageIndex = 0; ; pageIndex += 1) {
    // Android throws for a page that it can no longer decrypt, until that page is replaced.
    const page = await storage.getItem(getPageKey(pageIndex)).catch(() => null);
    if (page === null) return deviceIds;
    deviceIds.push(...page.split(','));
  }
}

export async function addToIndex(storage: SecureStorage, deviceId: string): Promise<void> {
  const deviceIds = await readIndex(storage);
  if (deviceIds.includes(deviceId)) return;
  const pageIndex = Math.floor(deviceIds.length / IDS_PER_PAGE);
  const page = [...deviceIds.slice(pageIndex * IDS_PER_PAGE), deviceId];
  await storage.setItem(getPageKey(pageIndex), page.join(','));
}

export async function deleteIndex(storage: SecureStorage): Promise<void> {
  const lastPageIndex = Math.floor((await readIndex(storage)).length / IDS_PER_PAGE);
  // Last page first: after an interruption, readIndex still reaches every remaining page.
  for (let pageIndex = lastPageIndex; pageIndex >= 0; pageIndex -= 1) {
    await storage.removeItem(getPageKey(pageIndex));
  }
}
