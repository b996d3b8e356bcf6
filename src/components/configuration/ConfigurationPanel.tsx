import { compact } from 'es-toolkit/array/compact';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { refreshConfiguration } from '../../stores/actions/configuration/refreshConfiguration';
import {
  saveConfiguration,
  type SaveResults,
} from '../../stores/actions/configuration/saveConfiguration';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';
import { ConfigurationSections } from './ConfigurationSections';
import { SaveBar } from './SaveBar';
import { SaveResultSheet } from './SaveResultSheet';
import { useConfiguration } from './useConfiguration';

export function ConfigurationPanel({ device }: { device: Device }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useSnackbar();
  const client = useDeviceClient(device.id);
  const query = useDeviceQuery(client, (currentClient) =>
    refreshConfiguration(runtime, currentClient, device),
  );
  const { hasEdits } = useConfiguration(device.id);
  const { discardEdits } = runtime.stores.configuration.getState();
  const [unverifiedResults, setUnverifiedResults] = useState<SaveResults | null>(null);

  useDiscardGuard(hasEdits);
  // The tab unmounts only with the workspace, after the guard has asked.
  useEffect(() => () => discardEdits(device.id), [discardEdits, device.id]);

  const [saveEdits, isSaving] = useAsyncAction(async () => {
    if (!client) return;
    const results = await saveConfiguration(runtime, client, device.id);
    const isVerified = compact([results.clock, results.timeZone]).every(
      ({ status }) => status === 'verified',
    );
    if (isVerified) showSuccess(t('configuration.saved'));
    else setUnverifiedResults(results);
    // A new zone changes the controller's time, and a read settles an unknown outcome.
    if (results.timeZone || !isVerified) query.refreshData();
  });

  return (
    <Screen
      footer={
        (hasEdits || isSaving) && (
          <SaveBar deviceId={device.id} isSaving={isSaving} onSave={saveEdits} />
        )
      }
    >
      <ScrollContent query={query}>
        <QueryFailureNotice query={query} />
        <ConfigurationSections device={device} query={query} />
      </ScrollContent>
      {unverifiedResults && (
        <SaveResultSheet results={unverifiedResults} onClose={() => setUnverifiedResults(null)} />
      )}
    </Screen>
  );
}
