import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScanResult } from '../../services/wifi/types';

export type ScanState = ScanResult | { status: 'idle' | 'scanning' | 'unavailable' };

export function useScan() {
  const { t } = useTranslation();
  const { wifiService } = useRuntime().services;
  const requestConfirmation = useConfirmation();
  const [scan, setScan] = useState<ScanState>({ status: 'idle' });

  const [startScan] = useAsyncAction(async () => {
    if (!wifiService.supportsScan) return setScan({ status: 'unavailable' });

    const canScan =
      (await wifiService.hasPermission()) ||
      (await requestConfirmation({
        title: t('devices.permission.title'),
        message: t('devices.permission.message'),
        confirmLabel: t('common.continue'),
        cancelLabel: t('common.notNow'),
      }));
    if (!canScan) return setScan({ status: 'blocked', blocker: 'permissionDenied' });

    setScan({ status: 'scanning' });
    setScan(await wifiService.scanNetworks());
  });

  return { scan, startScan };
}
