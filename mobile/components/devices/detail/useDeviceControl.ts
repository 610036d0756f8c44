import type { CommandAction, CommandRequest } from '@fanstead/domain/schemas/command';
import type { Device, DeviceState } from '@fanstead/domain/schemas/device';
import { usePendingCommand } from '@/hooks/useCommands';
import { useDeviceFreshness, useDeviceState } from '@/hooks/useDeviceState';
import { useCanControl } from '@/hooks/usePermission';
import { useSendCommand } from '@/hooks/useSendCommand';

interface Setpoint {
  isOn: boolean;
  speedPct: number;
}

export interface DeviceControl extends Setpoint {
  isPending: boolean;
  isDisabled: boolean;
  sendCommand: (request: CommandRequest) => void;
}

function getConfirmedSetpoint(state: DeviceState | null): Setpoint {
  return { isOn: state?.on === true, speedPct: state?.speedPct ?? 0 };
}

function applyCommand(
  setpoint: Setpoint,
  { action, value }: { action: CommandAction; value?: number | null },
): Setpoint {
  if (action === 'off' || value === 0) return { isOn: false, speedPct: 0 };
  if (action === 'sprinklerRun') return { ...setpoint, isOn: true };
  return { isOn: true, speedPct: value ?? setpoint.speedPct };
}

/** The controls show the requested state while a command is pending, and the confirmed state at all other times. */
export function useDeviceControl(device: Device): DeviceControl {
  const confirmedSetpoint = getConfirmedSetpoint(useDeviceState(device));
  const isDeviceOffline = useDeviceFreshness(device) === 'offline';
  const canControl = useCanControl();
  const pendingCommand = usePendingCommand(device.id);
  const mutation = useSendCommand(device.id);
  const unconfirmedCommand = mutation.isPending ? mutation.variables : pendingCommand;
  return {
    ...(unconfirmedCommand ? applyCommand(confirmedSetpoint, unconfirmedCommand) : confirmedSetpoint),
    isPending: unconfirmedCommand !== null,
    isDisabled: !canControl || isDeviceOffline || device.maintenanceLock !== null,
    sendCommand: mutation.mutate,
  };
}
