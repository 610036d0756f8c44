import { COMMAND_TIMEOUT_MS } from '@fanstead/domain/commands/commandLifecycle';
import { runMinSchema } from '@fanstead/domain/schemas/command';
import type { CommandMessage } from '@fanstead/domain/schemas/nativeProtocol';
import { z } from 'zod';
import type { Clock } from '../../../time/clock';
import type { Fields } from './messages';
import type { Output } from './outputs';

/** Above 111, `PulseTime` is the duration in seconds plus 100. */
const PULSE_TIME_OFFSET = 100;

const pulseTimeReplySchema = z.object({ Set: z.number() });

interface ValveOpening {
  commandId: string;
  pulseTime: number;
  expiresAtMs: number;
  isPowerSent: boolean;
}

export interface OutputControl {
  applyCommand(output: Output, message: CommandMessage): void;
  /** Opens each waiting valve whose timer the result confirms. */
  handleResult(result: Fields): void;
  /** Returns, once, the id of the `sprinklerRun` that this state of the output answers. */
  takeCommandId(output: Output): string | undefined;
}

/**
 * Valves use `PulseTime`, not `TimedPower`: after a firmware restart Tasmota restores an open relay regardless of
 * `PowerOnState`, and starts the stored `PulseTime` again, but discards a `TimedPower`.
 */
export function createOutputControl(
  clock: Clock,
  publishCommand: (name: string, value: number) => void,
): OutputControl {
  const openingsByIndex = new Map<number, ValveOpening>();

  function prepareValve({ index }: Output, { id, value }: CommandMessage): void {
    const pulseTime = runMinSchema.parse(value) * 60 + PULSE_TIME_OFFSET;
    const expiresAtMs = clock.getTimeMs() + COMMAND_TIMEOUT_MS;
    openingsByIndex.set(index, { commandId: id, pulseTime, expiresAtMs, isPowerSent: false });
    publishCommand('PowerOnState', 0);
    publishCommand(`PulseTime${index}`, pulseTime);
  }

  function startFan({ index, level }: Output, speedPct: number): void {
    // The timer remains from any earlier use of this output as a valve.
    publishCommand(`PulseTime${index}`, 0);
    if (level !== null) {
      // The gamma correction for lamps would turn 50 % into a much lower voltage.
      publishCommand('LedTable', 0);
      publishCommand(level.commandName, speedPct);
    }
    publishCommand(`Power${index}`, 1);
  }

  return {
    applyCommand(output, message) {
      openingsByIndex.delete(output.index);
      if (message.action === 'off') publishCommand(`Power${output.index}`, 0);
      else if (message.action === 'sprinklerRun') prepareValve(output, message);
      else startFan(output, message.value ?? 100);
    },
    handleResult(result) {
      for (const [index, opening] of openingsByIndex) {
        const isTimerSet = pulseTimeReplySchema.safeParse(result[`PulseTime${index}`]).data?.Set === opening.pulseTime;
        if (!isTimerSet || opening.isPowerSent || clock.getTimeMs() >= opening.expiresAtMs) continue;
        opening.isPowerSent = true;
        publishCommand(`Power${index}`, 1);
      }
    },
    takeCommandId({ index, on }) {
      const opening = openingsByIndex.get(index);
      if (!on || !opening?.isPowerSent) return undefined;
      openingsByIndex.delete(index);
      return opening.commandId;
    },
  };
}
