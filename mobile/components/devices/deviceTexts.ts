import type { Device, DeviceState } from '@fanstead/domain/schemas/device';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/i18n/formatter';

export function markEstimate(valueText: string, isEstimated = false): string {
  return isEstimated ? `≈\u00A0${valueText}` : valueText;
}

/** Returns a sensor's temperature, a valve's position or a fan's speed; a dash when it is unknown. */
export function formatMainValue(device: Device, state: DeviceState | null, t: TFunction, formatter: Formatter): string {
  if (device.type === 'sensor') return formatter.formatTemperature(state?.tempC ?? null);
  if (state === null || state.on === null) return formatter.formatNumber(null);
  if (device.type === 'sprinkler') return state.on ? t('devices.open') : t('devices.closed');
  if (!state.on) return t('devices.off');
  return device.speedControl && state.speedPct !== null ? formatter.formatPercent(state.speedPct) : t('devices.on');
}
