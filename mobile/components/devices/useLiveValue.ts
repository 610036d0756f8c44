import type { Device } from '@fanstead/domain/schemas/device';
import { useTranslation } from 'react-i18next';
import { useDeviceFreshness, useDeviceState } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import { formatMainValue, markEstimate } from './deviceTexts';

interface LiveValue {
  /** A fan's RPM (without one, its speed), a valve's position or a sensor's temperature. */
  text: string;
  /** The speed that goes with an RPM, the end of a valve's run, or a sensor's humidity. */
  detail: string | null;
  /** Also true for an offline device. */
  isStale: boolean;
}

export function useLiveValue(device: Device): LiveValue {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const state = useDeviceState(device);
  const isStale = useDeviceFreshness(device) !== 'fresh';
  const mainText = formatMainValue(device, state, t, formatter);

  if (device.type === 'fan' && state !== null && state.rpm !== null) {
    const text = markEstimate(formatter.formatRpm(state.rpm), state.rpmEstimated);
    return { text, detail: state.on && device.speedControl ? mainText : null, isStale };
  }
  if (device.type === 'sensor' && state !== null && state.humidityPct !== null) {
    return { text: mainText, detail: formatter.formatPercent(state.humidityPct), isStale };
  }
  if (device.type === 'sprinkler' && state?.on && device.valveCloseAt !== null) {
    return {
      text: mainText,
      detail: t('devices.openUntil', { time: formatter.formatTime(device.valveCloseAt) }),
      isStale,
    };
  }
  return { text: mainText, detail: null, isStale };
}
