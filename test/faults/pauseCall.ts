/**
 * Pauses the next call of `service[methodName]` whose first argument starts with `keyPrefix`.
 * Resolves, once that call is made, with the function that lets it run.
 */
export function pauseNextCall(service, methodName, keyPrefix = '') {
  const callOriginal = service[methodName];
  return new Promise((resolve) => {
    service[methodName] = async (...values) => {
      if (String(values[0]).startsWith(keyPrefix)) {
        service[methodName] = callOriginal;
        await new Promise((resumeCall) => resolve(resumeCall));
      }
      return callOriginal(...values);
    };
  });
}

/** Starts `runAction` during a paused call, and resumes the call once the action is done or blocked. */
export async function runDuringPause(pause, runAction) {
  const resumeCall = await pause;
  const action = runAction();
  // The fake storages settle in microtasks, all of which run before an immediate.
  setImmediate(resumeCall);
  return action;
}
