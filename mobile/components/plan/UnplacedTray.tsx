import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { DeviceSymbol } from '@/components/devices/DeviceSymbol';
import { sizes } from '@/theme/tokens';

const CONTENT_STYLE = { gap: 8, paddingHorizontal: sizes.gutter };

interface UnplacedTrayProps {
  devices: Device[];
  selectedIds?: string[];
  onPress: (deviceId: string) => void;
  /** Makes the devices draggable. */
  createGesture?: (deviceId: string) => PanGesture;
}

export function UnplacedTray({
  devices,
  selectedIds = [],
  onPress,
  createGesture,
}: UnplacedTrayProps): ReactElement | null {
  const { t } = useTranslation();
  if (devices.length === 0) return null;

  function renderDevice({ item: device }: { item: Device }): ReactElement {
    const isSelected = selectedIds.includes(device.id);
    const chip = (
      <View>
        <Touchable
          accessibilityLabel={t('plan.unplacedDevice', { name: device.name })}
          aria-selected={isSelected}
          onPress={() => onPress(device.id)}
          className={`min-h-touch flex-row items-center gap-2.5 rounded-control border pe-4 ps-2.5 ${isSelected ? 'border-accent bg-accentSoft' : 'border-divider bg-page'}`}
        >
          <DeviceSymbol device={device} size={28} />
          <AppText variant="label">{device.name}</AppText>
        </Touchable>
      </View>
    );
    return createGesture ? <GestureDetector gesture={createGesture(device.id)}>{chip}</GestureDetector> : chip;
  }

  return (
    <View className="gap-1.5">
      <AppText role="heading" variant="label" color="muted">
        {t('plan.unplaced', { deviceCount: devices.length })}
      </AppText>
      <View className="-mx-gutter">
        <FlatList
          horizontal
          data={devices}
          renderItem={renderDevice}
          showsHorizontalScrollIndicator={false}
          windowSize={5}
          contentContainerStyle={CONTENT_STYLE}
        />
      </View>
    </View>
  );
}
