import { useTranslation } from 'react-i18next';
import type { Device } from '../../domain/device';
import { hasCapability } from '../../domain/firmware';
import { useDeviceClient } from '../../hooks/useConnection';
import { useDeviceQuery } from '../../hooks/useDeviceQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { loadRemoteData } from '../../stores/actions/remote/loadRemoteData';
import { DisabledReason } from '../common/DisabledReason';
import { ScrollContent } from '../common/ScrollContent';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';
import { AudioSection } from './AudioSection';
import { OutputSection } from './OutputSection';

export function RemoteControl({ device }: { device: Device }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const client = useDeviceClient(device.id);
  const query = useDeviceQuery(client, (currentClient) =>
    loadRemoteData(runtime, currentClient, device),
  );

  // The buttons do not wait for the query: Off and Stop must work while it runs.
  return (
    <ScrollContent query={query}>
      <QueryFailureNotice query={query} />
      {!client && <DisabledReason text={t('workspace.connectToSend')} />}
      {hasCapability(device, 'outputs') && <OutputSection device={device} />}
      {hasCapability(device, 'audio') && <AudioSection device={device} query={query} />}
    </ScrollContent>
  );
}
