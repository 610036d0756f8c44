import { notifyManager, useQueryClient, type QueryFilters } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { hasErrorCode } from '@/services/apiError';

/** A query without data shows its own error, and the query of a deleted record is about to be unmounted. */
const FAILED_REFETCHES: QueryFilters = {
  type: 'active',
  fetchStatus: 'idle',
  predicate: ({ state }) =>
    state.status === 'error' && state.data !== undefined && !hasErrorCode(state.error, 'notFound'),
};

/** Offers a retry while a screen shows cached data because its refetch failed or timed out. */
export function RefreshFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  const hasFailedRefetch = useSyncExternalStore(
    useCallback((onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)), [queryCache]),
    () => queryCache.findAll(FAILED_REFETCHES).length > 0,
  );
  useAnnouncement(hasFailedRefetch ? t('errors.refreshFailed') : null);
  if (!hasFailedRefetch) return null;

  return (
    <View className="mb-2 flex-row items-center bg-warningSoft pe-2 ps-gutter">
      <AppText role="alert" variant="label" className="flex-1 py-2">
        {t('errors.refreshFailed')}
      </AppText>
      <Button
        label={t('common.retry')}
        variant="link"
        className="max-w-[50%]"
        onPress={() => void queryClient.refetchQueries(FAILED_REFETCHES)}
      />
    </View>
  );
}
