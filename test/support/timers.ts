import { REQUEST_TIMEOUT_MS } from '../../src/services/device/deviceProbe';

/** Fakes setTimeout and setInterval only, so that sockets keep working. */
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
}

/** Makes each request that a fault leaves unanswered time out at once. */
export function skipTimeouts(simulator) {
  installFakeTimers();
  simulator.on('fault', ({ kind }) => {
    if (kind === 'silence' || kind === 'lostResponse') jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  });
}
