import { join } from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';
import type { DeviceEntry, ServerConfig } from '../config/configSchema';
import { parseConfig } from '../config/parseConfig';
import { startGateway } from '../startGateway';
import { startModbusEmulator, type EmulatedUnit } from './modbusEmulator';
import { createTemporaryDirectory } from './temporaryDirectory';
import { startTestBroker } from './testBroker';
import { createTestClock, type TestClock } from './testClock';

interface Installation {
  units: Record<number, EmulatedUnit>;
  devices: DeviceEntry[];
  profiles?: object;
  timeoutMs?: number;
  clock?: TestClock;
}

/** Starts a gateway with `fallbackSpeedPct: 80` on one emulated Modbus TCP bus, and waits for its first reports. */
export async function startEmulatedGateway(server: ServerConfig, installation: Installation) {
  const { units, devices, profiles, timeoutMs = 5000, clock = createTestClock() } = installation;
  const bus = await startModbusEmulator(units);
  const buses = [{ protocol: 'tcp', host: '127.0.0.1', port: bus.port, timeoutMs, devices }];
  const filePath = join(createTemporaryDirectory(), 'gateway.yaml');
  const config = parseConfig(stringify({ server, fallbackSpeedPct: 80, buses, profiles }), filePath);
  const logger = pino({ level: 'silent' });
  let gateway = startGateway(config, clock, logger);
  onTestFinished(() => gateway.stop());
  await clock.advanceTime(0);

  async function restartGateway() {
    await gateway.stop();
    gateway = startGateway(config, clock, logger);
    await clock.advanceTime(0);
  }

  return { clock, bus, dataDirectory: config.dataDirectory, restartGateway, stopGateway: () => gateway.stop() };
}

export async function startTestGateway(installation: Installation) {
  const broker = await startTestBroker();
  const server = { url: `mqtt://127.0.0.1:${broker.port}`, username: 'gateway', password: 'secret' };
  return { broker, ...(await startEmulatedGateway(server, installation)) };
}
