import { useTranslation } from 'react-i18next';
import type { StorageLoad } from '../../hooks/useStorageLoad';
import { Notice } from './Notice';
import { SkeletonRows } from './SkeletonRows';

/** The loading or failed state of a storage read. */
export function StorageLoadState({ hasFailed, retryLoad }: StorageLoad) {
  const { t } = useTranslation();
  if (!hasFailed) return <SkeletonRows />;
  return (
    <Notice
      tone="error"
      message={t('errors.loadFailed')}
      actions={[{ label: t('common.tryAgain'), onPress: retryLoad }]}
    />
  );
}
