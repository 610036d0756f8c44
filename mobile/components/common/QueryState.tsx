import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineIllustration } from '@/components/illustrations/OfflineIllustration';
import { useConnectionStatus } from '@/hooks/useConnection';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ListSkeleton } from '@/skeletons/ListSkeleton';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

interface QueryStateProps<T> {
  query: UseQueryResult<T>;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** Renders a query's data, also when it is cached and its refetch failed, or else the reason why there is none. */
export function QueryState<T>({ query, skeleton = <ListSkeleton />, children }: QueryStateProps<T>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const connectionStatus = useConnectionStatus();

  if (query.data !== undefined) return children(query.data);
  if (query.isError && query.fetchStatus === 'idle') {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
  }
  if (connectionStatus === 'offline') {
    return <EmptyState illustration={OfflineIllustration} message={t('connection.noCachedData')} />;
  }
  return skeleton;
}
