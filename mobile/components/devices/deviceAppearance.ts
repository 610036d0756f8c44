import type { DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/theme/tones';

export const TYPE_ICONS: Record<DeviceType, IconName> = { fan: 'fan', sprinkler: 'water', sensor: 'thermometer' };

export const DEVICE_STATUSES: DeviceStatus[] = ['running', 'stopped', 'fault', 'offline'];

/** Each status has a symbol, so that it never depends on color alone. */
export const STATUS_APPEARANCES: Record<DeviceStatus, { tone: Tone; icon: IconName }> = {
  running: { tone: 'success', icon: 'checkmark-circle' },
  stopped: { tone: 'neutral', icon: 'stop' },
  fault: { tone: 'danger', icon: 'warning' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
};

export const LOCK_APPEARANCE = { tone: 'info', icon: 'lock-closed' } as const;
