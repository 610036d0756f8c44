import type { DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import type { Device, DeviceType } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Rotation } from '@/components/common/Rotation';
import { useDeviceStatus } from '@/hooks/useDeviceState';
import { colors, shadows } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';
import { LOCK_APPEARANCE, STATUS_APPEARANCES, TYPE_ICONS } from './deviceAppearance';

interface SymbolOptions {
  size?: number;
  /** false keeps a running fan still, for a view with too many symbols to animate. */
  animated?: boolean;
}

interface StatusSymbolProps extends SymbolOptions {
  type: DeviceType;
  status: DeviceStatus;
  locked?: boolean;
}

/** The type's icon on a disc in the status color. A corner symbol marks a lock and every status but `running`. */
export function StatusSymbol({
  type,
  status,
  locked = false,
  size = 36,
  animated = true,
}: StatusSymbolProps): ReactElement {
  const statusAppearance = STATUS_APPEARANCES[status];
  const cornerAppearance = locked ? LOCK_APPEARANCE : statusAppearance;
  const backgroundColor = colors[TONE_COLORS[statusAppearance.tone].foreground];
  const icon = <Icon name={TYPE_ICONS[type]} size={Math.round(size * 0.6)} color="inverse" />;
  return (
    <View
      className="items-center justify-center rounded-full border-2 border-page"
      style={[shadows.card, { width: size, height: size, backgroundColor }]}
    >
      {animated && type === 'fan' ? <Rotation active={status === 'running'}>{icon}</Rotation> : icon}
      {(locked || status !== 'running') && (
        <View
          className="absolute -end-1.5 -top-1.5 items-center justify-center rounded-full bg-page"
          style={[shadows.card, { width: size / 2, height: size / 2 }]}
        >
          <Icon
            name={cornerAppearance.icon}
            size={Math.round(size / 3)}
            color={TONE_COLORS[cornerAppearance.tone].foreground}
          />
        </View>
      )}
    </View>
  );
}

export function DeviceSymbol({ device, ...options }: SymbolOptions & { device: Device }): ReactElement {
  const status = useDeviceStatus(device);
  return <StatusSymbol type={device.type} status={status} locked={device.maintenanceLock !== null} {...options} />;
}
