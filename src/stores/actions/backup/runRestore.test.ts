import {
  createFreshController,
  createGateController,
  createSchoolBells,
  createTowerClock,
} from '../../../../dev/simulator/devices';
import backupFile from '../../../../test/fixtures/backup-format-1.json';
import { planRestore, readBackup } from '../../../../test/support/backups';
import { startConnectedRuntime } from '../../../../test/support/runtime';
import { formatBackupFile } from '../../../domain/backup/backupFile';
import { importBackup } from './importBackup';
import { runRestore } from './runRestore';

/** Plans a restore from School bells to `targetDevice`. */
async function prepareRestore(targetDevice) {
  const backup = await readBackup((await startConnectedRuntime()).runtime);
  const { runtime, client, device, simulator } = await startConnectedRuntime([targetDevice]);
  const steps = await planRestore(runtime, backup);
  return {
    steps,
    simulator,
    runSteps: (run = {}) => runRestore(runtime, client, { device, steps, ...run }),
  };
}

function summarizeSteps(steps) {
  return Object.fromEntries(
    steps.map(({ id, result, blocker }) => [id, blocker?.kind ?? result.status]),
  );
}

it('preserves every field through export, import and restore', async () => {
  const { runtime, client, device } = await startConnectedRuntime([
    { ...createFreshController(), ...backupFile.backup.source },
  ]);
  const bytes = new TextEncoder().encode(formatBackupFile({ id: '1', ...backupFile.backup }));

  const { backup } = await importBackup(runtime, {
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await runRestore(runtime, client, { device, steps: await planRestore(runtime, backup) });

  const { name, createdAt, ...expected } = backupFile.backup;
  expect(await readBackup(runtime)).toMatchObject(expected);
});

it('skips exactly what the Gate controller lacks', async () => {
  const { runSteps } = await prepareRestore(createGateController());

  expect(summarizeSteps(await runSteps())).toEqual({
    timeZone: 'noTimeZone',
    time: expect.stringMatching(/verified|sent/),
    clock: 'noClock',
    'profile:1': 'verified',
    'profile:2': 'verified',
    'profile:3': 'output',
    'calendar:1': 'sent',
  });
});

it('skips exactly what the Tower clock lacks, and the dial of another unit', async () => {
  const { runSteps } = await prepareRestore(createTowerClock());

  expect(summarizeSteps(await runSteps())).toEqual({
    timeZone: 'verified',
    clock: 'skipped',
    'profile:1': 'noProfiles',
    'profile:2': 'noProfiles',
    'profile:3': 'noProfiles',
    'calendar:1': 'noCalendar',
  });
});

it('blocks a calendar with too many events', async () => {
  const { steps } = await prepareRestore({
    ...createFreshController(),
    limits: { maxEventCount: 15 },
  });

  expect(steps.find(({ id }) => id === 'calendar:1').blocker).toEqual({
    kind: 'maxEventCount',
    value: 15,
  });
});

it('leaves what only the device holds unselected', async () => {
  const { runtime } = await startConnectedRuntime([createSchoolBells()]);

  const steps = await planRestore(runtime, backupFile.backup);

  expect(steps.filter(({ isSelected }) => !isSelected).map(({ id }) => id)).toEqual([
    'profile:1',
    'profile:3',
    'calendar:1',
  ]);
});

it('sets the time after the time zone', async () => {
  const { runSteps, simulator } = await prepareRestore(createFreshController());

  await runSteps();

  expect(simulator.executedLines.join('\n').match(/^AT\+(TZ|TIME)=/gm)).toEqual([
    'AT+TZ=',
    'AT+TIME=',
  ]);
});

it('sends only the failed part again', async () => {
  const { runSteps, simulator } = await prepareRestore(createFreshController());
  simulator.setFault({ kind: 'error', linePrefix: 'AT+PROFILE=2', requestCount: 1 });
  const steps = await runSteps();
  simulator.executedLines.length = 0;

  await runSteps({ steps });

  expect(simulator.executedLines).toEqual([
    'AT+PROFILE=2,"Fire drill",2,"ring","OUT1",180',
    'AT+PROFILE?',
  ]);
});

it('writes nothing once it is cancelled', async () => {
  const { runSteps, simulator } = await prepareRestore(createFreshController());
  simulator.executedLines.length = 0;

  await runSteps({ signal: AbortSignal.abort() });

  expect(simulator.executedLines).toEqual([]);
});
