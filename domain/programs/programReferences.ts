import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { DomainError } from '../errors';
import { sortByName } from '../names';
import type { DeviceType } from '../schemas/device';
import type { ProgramDefinition } from '../schemas/program';
import type { ProgramError } from '../schemas/programTest';
import { getValveIds } from './programDevices';
import type { ProgramDevices } from './programDevices';

/** A device id in a program, with the type that the program needs. `device` is undefined if it does not exist. */
export interface DeviceReference {
  id: string;
  type: DeviceType;
  device: DeviceSnapshot | undefined;
}

/** `fanIds` are the members of the target group, or `targetFanIds`. */
export function resolveReferences(
  program: ProgramDefinition,
  fanIds: string[],
  devicesById: Map<string, DeviceSnapshot>,
): DeviceReference[] {
  function resolveIds(ids: string[], type: DeviceType): DeviceReference[] {
    return ids.map((id) => ({ id, type, device: devicesById.get(id) }));
  }

  return [
    ...resolveIds(fanIds, 'fan'),
    ...resolveIds(program.sensorIds, 'sensor'),
    ...resolveIds(getValveIds(program), 'sprinkler'),
  ];
}

export function getProgramDevices(references: DeviceReference[]): ProgramDevices {
  function getDevices(type: DeviceType): DeviceSnapshot[] {
    return references.filter((reference) => reference.type === type).flatMap(({ device }) => device ?? []);
  }

  return { fans: sortByName(getDevices('fan')), sensors: getDevices('sensor'), valves: getDevices('sprinkler') };
}

function findReferenceError({ id: deviceId, type, device }: DeviceReference, barnId: string): ProgramError[] {
  if (device?.type !== type)
    return [{ code: `${type}Missing`, message: `${type} ${deviceId} does not exist`, deviceId }];
  if (device.barnId === barnId) return [];
  const message = `${type} "${device.name}" was moved to another barn`;
  return [{ code: 'deviceMoved', message, deviceId, deviceName: device.name }];
}

/** Finds the devices and the group that were deleted or moved since the program was saved. */
export function findReferenceErrors(references: DeviceReference[], barnId: string): ProgramError[] {
  const errors = references.flatMap((reference) => findReferenceError(reference, barnId));
  if (references.some(({ type }) => type === 'fan')) return errors;
  return [{ code: 'noTargets', message: 'the target group does not exist or has no fans' }, ...errors];
}

/** Returns the fans and valves. Throws `programConflict` if one of them has another active program. */
export function requireUnclaimedDevices(programId: string, references: DeviceReference[]): DeviceSnapshot[] {
  const { fans, valves } = getProgramDevices(references);
  const devices = [...fans, ...valves];
  for (const { name: deviceName, activeProgram } of devices) {
    if (activeProgram === null || activeProgram.id === programId) continue;
    const message = `device "${deviceName}" is controlled by the active program "${activeProgram.name}"`;
    throw new DomainError('programConflict', message, { programName: activeProgram.name, deviceName });
  }
  return devices;
}
