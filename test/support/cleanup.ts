const cleanups = [];

/** Runs `cleanup` after the current test, before those registered earlier. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
