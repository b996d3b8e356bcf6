import type { StoreApi } from 'zustand/vanilla';
import type { Runtime } from '../runtime';
import { closeConnection } from './connection/disconnectDevice';
import { deleteAllSecrets } from './forgetPasswords';

function resetStore(store: Pick<StoreApi<object>, 'setState' | 'getInitialState'>): void {
  store.setState(store.getInitialState());
}

export function deleteLocalData(runtime: Runtime): Promise<void> {
  const { services, storage } = runtime;
  const { storageStatus, ...dataStores } = runtime.stores;

  closeConnection(runtime);
  return storage.runCredentialOperation(async () => {
    await deleteAllSecrets(runtime);
    await services.fileService.deleteCachedFiles();
    await storage.runExclusive(async () => {
      await storage.deleteAllRecords();
      Object.values(dataStores).forEach(resetStore);
    });
  });
}
