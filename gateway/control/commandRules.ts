import { runMinSchema } from '@fanstead/domain/schemas/command';
import type { CommandMessage, Report } from '@fanstead/domain/schemas/nativeProtocol';

/** Returns a fan's speed in percent or a valve's run time in minutes; 0 stops either. Throws for a wrong command. */
export function resolveOutputValue(type: 'fan' | 'sprinkler', { action, value }: CommandMessage): number {
  if (action === 'off') return 0;
  if ((action === 'sprinklerRun') !== (type === 'sprinkler')) {
    throw new Error(`The gateway has this device as a ${type}, which does not accept ${action}`);
  }
  if (type === 'sprinkler') {
    const { data: runMin, error } = runMinSchema.safeParse(value);
    if (error) throw new Error(error.issues[0]?.message);
    return runMin;
  }
  // Not only multiples of 5: `on` restores the last reported speed, which may have been set elsewhere.
  if (typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= 100) return value;
  throw new Error(`value must be an integer in the range 0..100, received ${value}`);
}

/** A program's stop keeps a person's stop in force, because that may be a maintenance lock. Any start ends it. */
export function isManuallyStopped(wasStopped: boolean, source: CommandMessage['source'], speedPct: number): boolean {
  return speedPct === 0 && (wasStopped || source !== 'program');
}

export function isOutputConfirmed({ on, speedPct }: Report, value: number): boolean {
  return on === value > 0 && (speedPct ?? value) === value;
}

/** The fallback only raises. A running relay fan has no speed and counts as 100 %. */
export function isBelowFallbackSpeed({ on, speedPct }: Report, fallbackSpeedPct: number): boolean {
  return (on ? (speedPct ?? 100) : 0) < fallbackSpeedPct;
}
