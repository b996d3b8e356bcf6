import { useTranslation } from 'react-i18next';
import type { ProfileSource } from '../../hooks/useProfiles';
import { EmptyState } from '../common/EmptyState';
import { SkeletonRows } from '../common/SkeletonRows';
import { StorageLoadState } from '../common/StorageLoadState';
import { QueryFailureNotice } from '../workspace/QueryFailureNotice';

interface ProfileLoadStateProps {
  source: ProfileSource;
  emptyMessage: string;
}

/** The loading, failed or empty state of a profile list. Renders nothing in any other state. */
export function ProfileLoadState({ source, emptyMessage }: ProfileLoadStateProps) {
  const { t } = useTranslation();
  const { profiles, query, isLoading, hasLoadFailed, retryLoad } = source;

  if (hasLoadFailed) return <StorageLoadState hasFailed retryLoad={retryLoad} />;
  if (isLoading) return <SkeletonRows />;
  if (query.status === 'failed') return <QueryFailureNotice query={query} />;
  if (profiles.length > 0) return null;

  const isOffline = query.status === 'offline';
  return (
    <EmptyState
      icon="tune-variant"
      title={t(isOffline ? 'profiles.emptyOffline.title' : 'profiles.empty.title')}
      message={isOffline ? t('profiles.emptyOffline.message') : emptyMessage}
    />
  );
}
