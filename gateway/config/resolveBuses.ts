import { BUILT_IN_PROFILES } from '../profiles/builtInProfiles';
import type { ConfigIssue } from './configIssues';
import { formatBusName, type BusEntry, type ConfigFile } from './configSchema';
import { resolveDevice, type RegisterMap } from './resolveDevice';

interface DeviceConfig {
  hardwareId: string;
  unitId: number;
  registerMap: RegisterMap;
}

export interface BusConfig {
  entry: BusEntry;
  devices: DeviceConfig[];
}

/** Two entries with the same unit and main register are the same physical device. */
function formatMainRegister(registerMap: RegisterMap): string {
  switch (registerMap.kind) {
    case 'drive':
      return `holding ${registerMap.setpoint.address}`;
    case 'sensor':
      return `${registerMap.tempC.table} ${registerMap.tempC.address}`;
    default:
      return `coil ${registerMap.coilAddress}`;
  }
}

/** Applies the profiles and checks the rules that span several entries. */
export function resolveBuses(file: ConfigFile): { buses: BusConfig[]; issues: ConfigIssue[] } {
  const profiles = new Map(Object.entries({ ...BUILT_IN_PROFILES, ...file.profiles }));
  const issues: ConfigIssue[] = [];
  const usedKeys = new Set<string>();

  function checkUnique(key: string, path: PropertyKey[], message: string): void {
    if (usedKeys.has(key)) issues.push({ path, message });
    usedKeys.add(key);
  }

  const buses = file.buses.map((entry, busIndex) => {
    const busName = formatBusName(entry);
    checkUnique(`bus ${busName}`, ['buses', busIndex], `${busName} is already used by another bus`);
    const devices = entry.devices.flatMap((deviceEntry, deviceIndex) => {
      const { hardwareId, unitId } = deviceEntry;
      const path = ['buses', busIndex, 'devices', deviceIndex];
      checkUnique(`device ${hardwareId}`, [...path, 'hardwareId'], 'is already used by another device');
      const result = resolveDevice(deviceEntry, profiles);
      if ('message' in result) {
        issues.push({ path: [...path, ...result.path], message: result.message });
        return [];
      }
      const key = deviceEntry.channel === undefined ? 'unitId' : 'channel';
      const address = `address ${busIndex} ${unitId} ${formatMainRegister(result)}`;
      checkUnique(address, [...path, key], 'is already used by another device on this bus');
      return [{ hardwareId, unitId, registerMap: result }];
    });
    return { entry, devices };
  });
  return { buses, issues };
}
