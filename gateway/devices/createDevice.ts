import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { Clock } from '../clock';
import type { RegisterMap } from '../config/resolveDevice';
import { COIL_OFF, COIL_ON, type ModbusUnit } from '../modbus/connection';
import { createRegisterReader } from '../modbus/registerReader';
import type { SensorProfile } from '../profiles/profileSchema';
import type { Device, Fan, Sensor } from './device';
import { createDrive } from './drive';
import { createValve } from './valve';

function createRelayFan(coilAddress: number): Fan {
  async function readOutput(unit: ModbusUnit): Promise<Report> {
    return { speedControl: false, on: await unit.readCoil(coilAddress) };
  }

  return {
    type: 'fan',
    readOutput,
    readReport: readOutput,
    writeOutput: (unit, speedPct) => unit.writeCoil(coilAddress, speedPct > 0 ? COIL_ON : COIL_OFF),
  };
}

function createSensor(profile: SensorProfile): Sensor {
  return {
    type: 'sensor',
    async readReport(unit) {
      const reader = createRegisterReader(unit);
      return {
        tempC: await reader.readMeasurement(profile.tempC),
        humidityPct: await reader.readOptionalMeasurement(profile.humidityPct),
      };
    },
  };
}

export function createDevice(registerMap: RegisterMap, clock: Clock): Device {
  switch (registerMap.kind) {
    case 'drive':
      return createDrive(registerMap, clock);
    case 'relayFan':
      return createRelayFan(registerMap.coilAddress);
    case 'valve':
      return createValve(registerMap, clock);
    case 'sensor':
      return createSensor(registerMap);
  }
}
