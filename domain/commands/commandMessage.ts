import type { Command } from '../schemas/command';
import type { Device } from '../schemas/device';
import type { CommandMessage } from '../schemas/nativeProtocol';

export function isStopCommand({ action, value }: { action: Command['action']; value?: number | null }): boolean {
  return action === 'off' || (action === 'setSpeed' && value === 0);
}

/** Returns what a controller receives: every stop is `off`, and a valve opens only with `sprinklerRun`. */
export function createCommandMessage(device: Pick<Device, 'type' | 'speedControl'>, command: Command): CommandMessage {
  const { id, source, action, value } = command;
  if (isStopCommand(command)) return { id, source, action: 'off' };
  if (device.type === 'sprinkler') return { id, source, action: 'sprinklerRun', value };
  return device.speedControl ? { id, source, action, value } : { id, source, action: 'on', value: 100 };
}
