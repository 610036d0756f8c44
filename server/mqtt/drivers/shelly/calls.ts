import { runMinSchema } from '@fanstead/domain/schemas/command';
import type { CommandMessage } from '@fanstead/domain/schemas/nativeProtocol';
import type { Component } from './components';

export interface Call {
  method: string;
  params?: object;
}

export const STATUS_CALL: Call = { method: 'Shelly.GetStatus' };

const NAMESPACES_BY_TYPE: Record<string, string> = { switch: 'Switch', light: 'Light' };

/** A valve opens neither after a power cut nor by the module's "auto on" timer. */
const VALVE_CONFIG = { initial_state: 'off', auto_on: false };

/**
 * Returns the calls that apply a command, none for a component without an output. Each is sent when the one
 * before it has succeeded. The reply to `Set` has only the previous state, so the last call reads the new one.
 */
export function createCalls(
  { type, id }: Component,
  { action, value }: CommandMessage,
  hasValveConfig: boolean,
): Call[] {
  const namespace = NAMESPACES_BY_TYPE[type];
  if (namespace === undefined) return [];
  const method = `${namespace}.Set`;
  switch (action) {
    case 'off':
      return [{ method, params: { id, on: false } }, STATUS_CALL];
    case 'sprinklerRun': {
      const configCall = { method: `${namespace}.SetConfig`, params: { id, config: VALVE_CONFIG } };
      const openCall = { method, params: { id, on: true, toggle_after: runMinSchema.parse(value) * 60 } };
      return hasValveConfig ? [openCall, STATUS_CALL] : [configCall, openCall, STATUS_CALL];
    }
    default:
      return [{ method, params: { id, on: true, brightness: type === 'light' ? value : undefined } }, STATUS_CALL];
  }
}
