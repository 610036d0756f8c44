import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { Clock } from '../clock';
import type { ModbusUnit } from '../modbus/connection';
import { createRegisterReader, type RegisterReader } from '../modbus/registerReader';
import type { DriveProfile } from '../profiles/profileSchema';
import type { Fan } from './device';

/** An ABB drive needs this long between the `prepare` and the `run` control word. */
const PREPARE_DELAY_MS = 100;

async function readFault(reader: RegisterReader, { fault }: DriveProfile): Promise<string | null> {
  if (fault === undefined) return null;
  const code = await reader.readValue(fault);
  if (code === 0) return null;
  const activeBits = Object.entries(fault.bitNames).filter(([bitIndex]) => (code >> Number(bitIndex)) & 1);
  return activeBits.map(([, name]) => name).join(', ') || `Fault code ${code}`;
}

async function findUnmetRequirement(reader: RegisterReader, { requirements }: DriveProfile): Promise<string | null> {
  for (const requirement of requirements) {
    if ((await reader.readValue(requirement)) !== requirement.expected) return requirement.message;
  }
  return null;
}

async function readRunning(reader: RegisterReader, { running }: DriveProfile): Promise<boolean | null> {
  return running ? (await reader.readValue(running)) !== 0 : null;
}

/** An EC fan or an inverter. */
export function createDrive(profile: DriveProfile, clock: Clock): Fan {
  const { setpoint, control } = profile;

  async function readOutput(unit: ModbusUnit): Promise<Report> {
    const reader = createRegisterReader(unit);
    const isRunning = await readRunning(reader, profile);
    const fault = await readFault(reader, profile);
    const unmetRequirement = await findUnmetRequirement(reader, profile);
    // A drive that is not in remote control ignores the setpoint register.
    if (unmetRequirement !== null) return { on: isRunning, fault: fault ?? unmetRequirement };
    const [setpointValue = 0] = await unit.readRegisters('holding', setpoint.address, 1);
    const speedPct = isRunning === false ? 0 : Math.min(Math.round((setpointValue * 100) / setpoint.fullScale), 100);
    return { on: speedPct > 0, speedPct, fault };
  }

  async function startDrive(unit: ModbusUnit, speedPct: number): Promise<void> {
    const reader = createRegisterReader(unit);
    // A drive in local control would keep the run word, and start on its return to remote control.
    const unmetRequirement = await findUnmetRequirement(reader, profile);
    if (unmetRequirement !== null) throw new Error(unmetRequirement);
    await unit.writeRegister(setpoint.address, Math.round((speedPct * setpoint.fullScale) / 100));
    if (control === undefined) return;
    if (control.prepare !== undefined && !(await readRunning(reader, profile))) {
      await unit.writeRegister(control.address, control.prepare);
      await clock.waitFor(PREPARE_DELAY_MS);
    }
    await unit.writeRegister(control.address, control.run);
  }

  async function stopDrive(unit: ModbusUnit): Promise<void> {
    if (control) await unit.writeRegister(control.address, control.stop);
    // The running bit can stay set during a long ramp down, so the zero setpoint confirms the stop.
    await unit.writeRegister(setpoint.address, 0);
  }

  return {
    type: 'fan',
    readOutput,
    writeOutput: (unit, speedPct) => (speedPct > 0 ? startDrive(unit, speedPct) : stopDrive(unit)),
    async readReport(unit) {
      const reader = createRegisterReader(unit);
      return {
        speedControl: true,
        ...(await readOutput(unit)),
        rpm: await reader.readOptionalMeasurement(profile.rpm),
        powerW: await reader.readOptionalMeasurement(profile.powerW),
      };
    },
  };
}
