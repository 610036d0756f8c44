import { getFreshness } from '@fanstead/domain/devices/freshness';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshFailureBanner } from '@/components/app/RefreshFailureBanner';
import { useConnectionStatus, useLastSyncMs } from '@/hooks/useConnection';
import { useFormatter } from '@/hooks/useFormatter';
import { useServerTimeMs } from '@/hooks/useServerTimeMs';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

function DisconnectedBanner({ isConnecting }: { isConnecting: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useServerTimeMs();
  const lastSyncMs = useLastSyncMs();
  const isStale = lastSyncMs !== null && getFreshness(lastSyncMs, nowMs) !== 'fresh';
  useAnnouncement(isConnecting ? null : t('connection.offline'));
  if (isConnecting && !isStale) return null;

  return (
    <View accessible role="alert" className="mb-2 flex-row items-center gap-3 bg-warningSoft px-gutter py-2">
      <Icon name={isConnecting ? 'sync' : 'cloud-offline'} color="warning" />
      <View className="flex-1">
        <AppText variant="label">{isConnecting ? t('connection.connecting') : t('connection.offline')}</AppText>
        <AppText variant="caption">
          {isStale
            ? t('connection.staleData', { age: formatAge(nowMs - lastSyncMs) })
            : t('connection.controlsDisabled')}
        </AppText>
      </View>
    </View>
  );
}

export function ConnectionBanner(): ReactElement | null {
  const status = useConnectionStatus();
  return status === 'online' ? <RefreshFailureBanner /> : <DisconnectedBanner isConnecting={status === 'connecting'} />;
}
