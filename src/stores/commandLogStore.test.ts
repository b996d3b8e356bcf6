import { createEnvironment } from '../../test/support/environment';
import { startRuntime } from '../../test/support/runtime';

it('keeps the last 100 entries of a device', async () => {
  const { stores, storage } = await startRuntime((await createEnvironment([])).services);

  for (let index = 1; index <= 101; index += 1) {
    await stores.commandLog.getState().appendEntry('1', `AT+PLAY=${index}`, 'ok');
  }

  const commands = (await storage.commandLogs.readRecord('1')).map(({ command }) => command);
  expect([commands.length, commands[0], commands.at(-1)]).toEqual([
    100,
    'AT+PLAY=101',
    'AT+PLAY=2',
  ]);
});
