import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import type { Backup } from '../../domain/backup/backup';
import type { Device } from '../../domain/device';
import { createFileName } from '../../domain/fileName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRuntime } from '../../hooks/useRuntime';
import type { RestoreStep } from '../../stores/actions/backup/runRestore';
import { usePartFormatters } from './usePartFormatters';

/** Returns a function that shares the result of a restore as plain text. */
export function useHandoverRecord(
  backup: Backup,
  device: Device,
  steps: RestoreStep[],
): () => void {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeChange, describeCause } = usePartFormatters(device);
  const { fileService, getCurrentTime } = useRuntime().services;

  function formatStep(step: RestoreStep): string {
    const { title, value } = describeChange(step.change);
    return compact([
      `[${t(`restore.statuses.${step.result.status}`)}] ${title}: ${value}`,
      describeCause(step),
    ]).join(' — ');
  }

  const [shareRecord] = useAsyncAction(() => {
    const { name, model, serialNumber, firmware } = device;
    const date = formatDate(getCurrentTime(), 'yyyy-MM-dd HH:mm');
    const facts = t('restore.record.facts', {
      name,
      model,
      serialNumber,
      firmware,
      date,
      backupName: backup.name,
    });
    return fileService.shareFile({
      fileName: createFileName(`${t('restore.record.title')} ${serialNumber}`, 'txt'),
      mimeType: 'text/plain',
      content: [t('restore.record.title'), '', facts, '', ...steps.map(formatStep), ''].join('\n'),
    });
  });
  return shareRecord;
}
