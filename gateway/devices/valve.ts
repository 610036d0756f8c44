import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import { MINUTE_MS } from '@fanstead/domain/time';
import type { Clock } from '../clock';
import type { ValveRegisterMap } from '../config/resolveDevice';
import { COIL_OFF, type ModbusUnit } from '../modbus/connection';
import type { Valve } from './device';

/**
 * A valve opens only through the relay board's timer, which never outlasts the run, so it closes without the
 * gateway too. The run is not stored: after a restart the gateway closes a valve that it finds open.
 */
export function createValve({ coilAddress, timer }: ValveRegisterMap, clock: Clock): Valve {
  const maxTimerMs = timer.maxValue * timer.unitMs;
  let run: { endsAtMs: number; supervisionDueAtMs: number } | null = null;

  async function writeTimer(unit: ModbusUnit, durationMs: number): Promise<void> {
    const value = Math.max(Math.round(durationMs / timer.unitMs), 1);
    await (timer.table === 'coil' ? unit.writeCoil(timer.address, value) : unit.writeRegister(timer.address, value));
  }

  async function openUntil(unit: ModbusUnit, endsAtMs: number): Promise<void> {
    const nowMs = clock.getUptimeMs();
    const remainingMs = endsAtMs - nowMs;
    await writeTimer(unit, Math.min(remainingMs, maxTimerMs));
    run = { endsAtMs, supervisionDueAtMs: remainingMs > maxTimerMs ? nowMs + maxTimerMs / 2 : endsAtMs };
  }

  async function closeValve(unit: ModbusUnit): Promise<void> {
    await unit.writeCoil(coilAddress, COIL_OFF);
    // A board may hold its relay while the timer runs. The shortest duration replaces that timer.
    if (await unit.readCoil(coilAddress)) await writeTimer(unit, timer.unitMs);
  }

  async function readOutput(unit: ModbusUnit): Promise<Report> {
    return { on: await unit.readCoil(coilAddress) };
  }

  function isSupervisionDue(): boolean {
    return run !== null && clock.getUptimeMs() >= run.supervisionDueAtMs;
  }

  return {
    type: 'sprinkler',
    readOutput,
    readReport: readOutput,
    isSupervisionDue,
    async writeOutput(unit, runMin) {
      run = null;
      await (runMin > 0 ? openUntil(unit, clock.getUptimeMs() + runMin * MINUTE_MS) : closeValve(unit));
    },
    async superviseRun(unit) {
      if (run !== null && clock.getUptimeMs() >= run.endsAtMs) run = null;
      // A valve that closed early, as after a power cut, stays closed.
      if (!(await unit.readCoil(coilAddress))) run = null;
      else if (run === null) await closeValve(unit);
      else if (isSupervisionDue()) await openUntil(unit, run.endsAtMs);
    },
  };
}
