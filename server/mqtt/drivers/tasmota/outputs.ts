import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { z } from 'zod';
import { parsePayloadValue } from '../parseJsonPayload';
import type { Fields } from './messages';

const POWER_KEY_PATTERN = /^POWER(\d{0,2})$/;

const powerSchema = z.enum(['ON', 'OFF'], 'must be ON or OFF; reset StateText1 and StateText2');
const levelSchema = z.number().optional();

export interface Output {
  /** Counts from 1, as in `Power1`. */
  index: number;
  on: boolean;
  /** null for a relay, and in the reply to a `Power` command. */
  level: { commandName: string; valuePct: number } | null;
}

export function formatOutputName(index: number): string {
  return `power${index}`;
}

export function parseOutputs(fields: Fields): Output[] {
  const matches = Object.keys(fields)
    .map((key) => POWER_KEY_PATTERN.exec(key))
    .filter((match) => match !== null);
  return matches.map((match) => {
    const [key, digits] = match;
    const index = Number(digits || 1);
    // A module lists its dimmer after its relays. With `SetOption68 1` each PWM output has a `Channel` instead.
    const levelKey = match === matches.at(-1) && 'Dimmer' in fields ? 'Dimmer' : `Channel${index}`;
    const valuePct = parsePayloadValue(levelSchema, fields[levelKey], [levelKey]);
    return {
      index,
      on: parsePayloadValue(powerSchema, fields[key], [key]) === 'ON',
      level: valuePct === undefined ? null : { commandName: levelKey, valuePct },
    };
  });
}

/** A dimmer keeps its level while it is off. */
export function createSwitchReport({ on, level }: Output): Report {
  return level === null ? { on } : { on, speedPct: on ? level.valuePct : 0 };
}

/** Only the state of all outputs distinguishes a relay from a dimmer. A relay has no type: the admin chooses it. */
export function createDiscoveryReport(output: Output): Report {
  const identity: Report = output.level === null ? { speedControl: false } : { type: 'fan', speedControl: true };
  return { ...identity, ...createSwitchReport(output) };
}
