import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MetricCard } from '@/components/common/MetricCard';
import type { DeviceFilter } from '@/components/devices/DeviceFilters';
import { useIsOnline } from '@/hooks/useConnection';
import { useFormatter } from '@/hooks/useFormatter';
import { useDashboard } from './useDashboard';
import type { DisplayedFigures } from './useLiveFigures';

interface FigureTilesProps {
  barnId: string | undefined;
  figures: DisplayedFigures;
}

export function FigureTiles({ barnId, figures }: FigureTilesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const { energyTodayKwh = null, activeAlarmCount = null } = useDashboard(barnId).data ?? {};

  function openDevices(filter: DeviceFilter): void {
    navigation.navigate('Tabs', { screen: 'Devices', params: { ...filter, barnId } });
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <MetricCard
          large
          icon="thermometer"
          label={t('dashboard.averageTemperature')}
          value={formatter.formatTemperature(figures.averageTempC)}
          muted={figures.areSensorsStale}
          onPress={() => openDevices({ type: 'sensor' })}
        />
        <MetricCard
          large
          icon="water"
          label={t('dashboard.averageHumidity')}
          value={formatter.formatPercent(figures.averageHumidityPct)}
          muted={figures.areSensorsStale}
          onPress={() => openDevices({ type: 'sensor' })}
        />
      </View>
      <View className="flex-row gap-3">
        <MetricCard
          large
          icon="fan"
          label={t('barns.fansRunning')}
          value={t('barns.runningRatio', { runningCount: figures.runningFanCount, totalCount: figures.totalFanCount })}
          muted={figures.areFansStale}
          onPress={() => openDevices({ type: 'fan' })}
        />
        <MetricCard
          large
          icon="flash"
          label={t('dashboard.currentPower')}
          value={formatter.formatKilowatts(figures.totalPowerKw)}
          muted={figures.areFansStale}
          onPress={() => openDevices({ type: 'fan', status: 'running' })}
        />
      </View>
      <View className="flex-row gap-3">
        <MetricCard
          large
          icon="stats-chart"
          label={t('dashboard.energyToday')}
          value={formatter.formatEnergy(energyTodayKwh)}
          muted={!isOnline}
          onPress={() => openDevices({ type: 'fan' })}
        />
        <MetricCard
          large
          icon="notifications"
          label={t('dashboard.activeAlarms')}
          value={formatter.formatNumber(activeAlarmCount)}
          tone={activeAlarmCount ? 'danger' : undefined}
          muted={!isOnline}
          onPress={() => navigation.navigate('Tabs', { screen: 'Alarms', params: { barnId } })}
        />
      </View>
    </View>
  );
}
