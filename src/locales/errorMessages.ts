import type { TFunction } from 'i18next';
import { DraftLimitError, MAX_DRAFT_EVENT_COUNT } from '../domain/calendar/draft';
import { DeviceError } from '../services/device/DeviceError';
import type { WriteResult } from '../services/device/writeAndVerify';
import { StorageError } from '../services/storage/StorageError';

export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof DeviceError) return t(`errors.device.${error.kind}`);
  if (error instanceof StorageError) return t(`errors.storage.${error.kind}`);
  if (error instanceof DraftLimitError) {
    return t('errors.draftLimit', { limit: MAX_DRAFT_EVENT_COUNT });
  }
  return t('errors.unexpected');
}

type WriteFailure = Extract<WriteResult<unknown>, { status: 'failed' | 'unconfirmed' }>;

export function describeWriteFailure(result: WriteFailure, t: TFunction): string {
  return t(result.status === 'failed' ? `errors.device.${result.errorKind}` : 'errors.unconfirmed');
}
