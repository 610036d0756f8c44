import { RELAY_START_INTERVAL_MS } from '@fanstead/domain/commands/issueCommand';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';

interface RelayStart {
  deviceId: string;
  scheduledAtMs: number;
  startAtMs: number;
}

/** The recent and the waiting relay starts of each barn. */
interface RelayStartSchedule {
  getNextStartMs(barnId: string, nowMs: number): number;
  addStart(device: DeviceSnapshot, startAtMs: number, nowMs: number): void;
  cancelWaitingStart(device: DeviceSnapshot, nowMs: number): void;
}

export function createRelayStartSchedule(): RelayStartSchedule {
  const startsByBarnId = new Map<string, RelayStart[]>();
  return {
    getNextStartMs(barnId, nowMs) {
      const lastStart = startsByBarnId.get(barnId)?.at(-1);
      // A start from before a backward clock step would delay every later one by the size of the step.
      if (lastStart === undefined || lastStart.scheduledAtMs > nowMs) return nowMs;
      return Math.max(nowMs, lastStart.startAtMs + RELAY_START_INTERVAL_MS);
    },
    addStart({ id, barnId }, startAtMs, nowMs) {
      const otherStarts = startsByBarnId.get(barnId)?.filter(({ deviceId }) => deviceId !== id) ?? [];
      startsByBarnId.set(barnId, [...otherStarts, { deviceId: id, scheduledAtMs: nowMs, startAtMs }]);
    },
    cancelWaitingStart({ id, barnId }, nowMs) {
      const starts = startsByBarnId.get(barnId) ?? [];
      startsByBarnId.set(
        barnId,
        starts.filter(({ deviceId, startAtMs }) => deviceId !== id || startAtMs <= nowMs),
      );
    },
  };
}
