import type { MinimumVentilation } from '../schemas/program';
import { MINUTE_MS, SECOND_MS } from '../time';

// Timer jitter must not lengthen a phase by a whole cycle.
const CYCLE_JITTER_MS = 5 * SECOND_MS;

interface VentilationPhase {
  speedPct: number;
  intervalStartedAtMs: number;
}

function hasElapsed(sinceMs: number, durationMin: number, nowMs: number): boolean {
  // The absolute value restarts the interval after the server's clock was set back.
  return Math.abs(nowMs - sinceMs) >= durationMin * MINUTE_MS - CYCLE_JITTER_MS;
}

/** Every interval begins with its run, so neither a restart nor a missed control cycle skips one. */
export function getVentilationPhase(
  { speedPct, runMin, intervalMin }: MinimumVentilation,
  intervalStartedAtMs: number | null,
  nowMs: number,
): VentilationPhase {
  if (intervalStartedAtMs === null || hasElapsed(intervalStartedAtMs, intervalMin, nowMs)) {
    return { speedPct, intervalStartedAtMs: nowMs };
  }
  return { speedPct: hasElapsed(intervalStartedAtMs, runMin, nowMs) ? 0 : speedPct, intervalStartedAtMs };
}
