import { connectToSavedDevice } from '../support/runtime';
import { FIXTURE_RECORDS, loadAllRecords, startFromFixture } from './storedRecords';

// Phones hold data in this format, so the fixture must never change.

it('opens every record of storage format 1', async () => {
  const { runtime } = await startFromFixture();

  expect(await loadAllRecords(runtime)).toMatchObject(FIXTURE_RECORDS);
});

it('completes the pending Wi-Fi change of storage format 1', async () => {
  const { runtime } = await startFromFixture();

  const { device } = await connectToSavedDevice(runtime);

  expect(device).toMatchObject({ ssid: 'CTRL-4F21', pendingSsid: null });
});
