import type { Clock } from '../clock';
import { createUnit } from './modbusEmulator';

/** An ebm-papst fan with a maximum of 1,500 RPM that reaches its setpoint at once. */
export function createEcFan() {
  const unit = createUnit({
    holding: { 0xd001: 0, 0xd101: 1, 0xd112: 1, 0xd119: 1500 },
    input: { 0xd010: 0, 0xd011: 0, 0xd027: 0 },
    onRegisterWrite(_address, value) {
      unit.input[0xd010] = value;
      unit.input[0xd027] = value / 64;
    },
  });
  return unit;
}

/** After a stop, the status word says "decelerating". */
export function createDeltaDrive() {
  const unit = createUnit({
    holding: { 0x2000: 0, 0x2001: 0, 0x2100: 0, 0x2101: 0x0500, 0x210c: 0 },
    onRegisterWrite(address, value) {
      if (address === 0x2000) unit.holding[0x2101] = value === 0x0012 ? 0x0503 : 0x0501;
    },
  });
  return unit;
}

/** Starts in "switch-on inhibited", where the drive ignores the run word until it has received 0x0476. */
export function createAbbDrive() {
  const [inhibited, ready, operating] = [0x0240, 0x0231, 0x0237];
  const unit = createUnit({
    holding: { 0: 0, 1: 0, 3: inhibited },
    onRegisterWrite(address, value) {
      if (address === 0 && value === 0x0476) unit.holding[3] = ready;
      if (address === 0 && value === 0x047f && unit.holding[3] === ready) unit.holding[3] = operating;
    },
  });
  return unit;
}

/** The running bit stays set after a stop, as during a long ramp down. A tripped drive does not start. */
export function createDanfossDrive() {
  const unit = createUnit({
    holding: { 49_999: 0, 50_009: 0, 50_199: 0x0607, 16_099: 0 },
    onRegisterWrite(address, value) {
      if (address === 49_999 && value === 0x047c && unit.holding[50_199] === 0x0607) unit.holding[50_199] = 0x0e07;
    },
  });
  return unit;
}

/** An XY-MD02 that reads 30.5 °C and 54.6 %. */
export function createClimateSensor() {
  return createUnit({ input: { 1: 0x0131, 2: 0x0222 } });
}

/** A Waveshare relay board. With `holdsTimedRelay`, it ignores a plain write while the channel's timer runs. */
export function createRelayBoard(clock: Clock, { holdsTimedRelay = false } = {}) {
  const offTimesMs = new Map<number, number>();

  function readCoil(address: number) {
    return clock.getUptimeMs() < (offTimesMs.get(address) ?? 0);
  }

  function writeCoil(address: number, value: number) {
    const isHeld = holdsTimedRelay && readCoil(address) && offTimesMs.get(address) !== Infinity;
    if (address >= 0x0200) offTimesMs.set(address - 0x0200, clock.getUptimeMs() + value * 100);
    else if (!isHeld) offTimesMs.set(address, value === 0xff00 ? Infinity : 0);
  }

  return { ...createUnit({}), readCoil, writeCoil, cutPower: () => offTimesMs.clear() };
}
