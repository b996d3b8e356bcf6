import type { TFunction } from 'i18next';
import { describeWriteFailure } from '../../locales/errorMessages';
import type { ProfileSyncResult } from '../../stores/actions/profiles/syncProfile';

export function describeFailure(
  result: Exclude<ProfileSyncResult, { status: 'verified' }>,
  t: TFunction,
): string {
  if (result.status === 'failed' || result.status === 'unconfirmed') {
    return describeWriteFailure(result, t);
  }
  return t(`profiles.failures.${result.status}`);
}
