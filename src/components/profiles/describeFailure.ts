import type { TFunction } from 'i18next';
import type { ProfileSyncResult } from '../../stores/actions/profiles/syncProfile';

export function describeFailure(
  result: Exclude<ProfileSyncResult, { status: 'verified' }>,
  t: TFunction,
): string {
  if (result.status === 'failed') return t(`errors.device.${result.errorKind}`);
  if (result.status === 'unconfirmed') return t('errors.unconfirmed');
  return t(`profiles.failures.${result.status}`);
}
