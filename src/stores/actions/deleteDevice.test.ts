import { startConnectedRuntime } from '../../../test/support/runtime';
import { deleteDevice } from './deleteDevice';

it('leaves no record, profile, log or secret of the device', async () => {
  const { runtime, services, device } = await startConnectedRuntime();
  await runtime.storage.profiles.writeRecord(device.id, []);

  await deleteDevice(runtime, device);

  const keys = [...services.keyValueStorage.values.keys(), ...services.secureStorage.values.keys()];
  expect(keys.filter((key) => key.includes(device.id))).toEqual([]);
});

it('keeps the drafts of the device without their link', async () => {
  const { runtime, device } = await startConnectedRuntime();
  const draft = await runtime.stores.drafts
    .getState()
    .createDraft({ title: 'Timetable', events: [], deviceId: device.id, targetSlot: 2 });

  await deleteDevice(runtime, device);

  expect(await runtime.storage.drafts.readAllRecords()).toEqual([
    { ...draft, deviceId: null, targetSlot: null },
  ]);
});

it("removes the system's copy of the network", async () => {
  const { runtime, services, device } = await startConnectedRuntime();

  await deleteDevice(runtime, device);

  expect(services.wifiService.forgottenSsids).toEqual(['CTRL-4F21']);
});
